import type {PropsWithChildren} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, useRules} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Buttons, TextButton} from './Button';
import {useKeyboard} from './keyboard';
import {useLocale} from './locale';
import {type Message, Note} from './Note';

/**
 * What stays in view at the bottom: the last action's outcome, the actions, and
 * while typing a way to put the keyboard away, which iOS number pads lack.
 */
export const Footer = ({
  notice,
  children,
}: PropsWithChildren<{notice?: Message}>) => {
  const styles = useStyles();
  const rules = useRules();
  const {t} = useLocale();
  const {bottom} = useSafeAreaInsets();
  const {isTyping, isCramped} = useKeyboard();
  return (
    <View
      style={[
        isCramped && styles.oneLine,
        !isTyping && {paddingBottom: bottom},
      ]}>
      {(notice || children) && (
        <View style={[rules.above, styles.actions, isCramped && layout.fill]}>
          {notice && <Note announce {...notice} />}
          {children && <Buttons>{children}</Buttons>}
        </View>
      )}
      {isTyping && (
        <View style={styles.done}>
          <TextButton label={t('common.done')} onPress={Keyboard.dismiss} />
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  oneLine: {flexDirection: 'row'},
  actions: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8},
  done: {
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    backgroundColor: colors.badge,
  },
}));
