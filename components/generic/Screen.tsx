import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Logo} from '../../assets/Logo';
import {layout} from '../../stylesheets/layout';
import {MAX_WIDTH, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {IconButton} from './Button';
import {Footer} from './Footer';
import {KeyboardFrame, useKeyboard} from './keyboard';
import {LibraryUndo} from './LibraryUndo';
import {useLocale} from './locale';
import type {Message} from './Note';
import {useTapGuard} from './TapGuard';
import {UndoBar, type UndoBarProps} from './UndoBar';

interface Props {
  /** A back button unless given. */
  left?: ReactNode;
  right?: ReactNode;
  footer?: ReactNode;
  notice?: Message;
  /** The screen's own change to undo, or null for none. Left out, the library's. */
  undo?: UndoBarProps | null;
  /** It opens together with an edit, such as an import, and so offers to undo that too. */
  showsLastEdit?: boolean;
}

const BackButton = () => {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="back"
      tone="onBrand"
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
};

/** The blue header, the content, and a footer that stays above the keyboard. */
export const Screen = ({
  left,
  right,
  footer,
  notice,
  undo,
  showsLastEdit,
  children,
}: PropsWithChildren<Props>) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isTyping, isCramped} = useKeyboard();
  useTapGuard();
  const sides = {paddingLeft: insets.left, paddingRight: insets.right};
  return (
    <KeyboardFrame>
      <View
        role="banner"
        style={[
          styles.header,
          sides,
          {paddingTop: insets.top},
          isCramped && layout.hidden,
        ]}>
        <View style={styles.corner}>
          {left === undefined ? <BackButton /> : left}
        </View>
        <Logo />
        <View style={styles.corner}>{right}</View>
      </View>
      <View role="main" style={[styles.page, sides]}>
        <View style={styles.content}>
          <View style={styles.page}>{children}</View>
          <View style={isTyping && layout.hidden}>
            {undo === undefined && (
              <LibraryUndo showsLastEdit={showsLastEdit} />
            )}
            {undo && <UndoBar {...undo} />}
          </View>
          <Footer notice={notice}>{footer}</Footer>
        </View>
      </View>
    </KeyboardFrame>
  );
};

const useStyles = themedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.brand,
  },
  corner: {
    width: TARGET,
    height: TARGET,
    marginHorizontal: 5,
    marginVertical: 2,
  },
  page: {flex: 1, backgroundColor: colors.page},
  content: {flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center'},
}));
