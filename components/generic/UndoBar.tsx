import {View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {IconButton, TextButton} from './Button';
import {useLocale} from './locale';
import {ArrivalShield} from './TapGuard';
import {Text} from './Text';
import {useAnnounce} from './useAnnounce';

export interface UndoBarProps {
  /** What was done: “Red Sea” deleted. */
  label: string;
  onUndo(): void;
  onDismiss(): void;
}

/** Offers to take the last change back. It waits, for hands that are busy or wet. */
export const UndoBar = ({label, onUndo, onDismiss}: UndoBarProps) => {
  const styles = useStyles();
  const {t} = useLocale();
  useAnnounce(label);
  return (
    <View role="status" style={[layout.row, styles.bar]}>
      <Text kind="small" numberOfLines={3} style={layout.fill}>
        {label}
      </Text>
      <TextButton label={t('common.undo')} onPress={onUndo} />
      <IconButton
        icon="close"
        tone="muted"
        label={t('common.keepChange')}
        onPress={onDismiss}
      />
      <ArrivalShield key={label} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {paddingLeft: GUTTER, paddingRight: 4, backgroundColor: colors.badge},
}));
