import {StyleSheet} from 'react-native';
import {Icon} from '../../assets/icons';
import type {Tone} from '../../stylesheets/colors';
import {layout, useRules} from '../../stylesheets/layout';
import {TARGET} from '../../stylesheets/metrics';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** What is set there now. */
  value?: string;
  /** The value's colour. */
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
}

/** A few words in a line, which open a sheet or a screen: Team solo › */
export const Opener = ({label, value, tone, disabled, onPress}: Props) => (
  <Touchable style={styles.words} disabled={disabled} onPress={onPress}>
    <Text kind="small" tone="label" style={layout.shrink}>
      {label}
      {value !== undefined && (
        <Text kind="small" tone={tone}>{` ${value}`}</Text>
      )}
    </Text>
    <Icon name="forward" tone="muted" size={12} />
  </Touchable>
);

/** The same as a whole row, under a hairline. */
export const OpenerRow = ({
  label,
  value,
  tone = 'muted',
  disabled,
  onPress,
}: Props) => {
  const rules = useRules();
  return (
    <Touchable
      style={[layout.row, styles.row, rules.above]}
      disabled={disabled}
      onPress={onPress}>
      <Text bold tone="label" style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text kind="small" tone={tone} style={[layout.shrink, layout.right]}>
          {value}
        </Text>
      )}
      <Icon name="forward" tone="muted" size={14} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  words: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: TARGET,
    minHeight: TARGET,
  },
  row: {minHeight: TARGET + 1, paddingVertical: 4},
  label: {flexGrow: 1, flexShrink: 1},
});
