import {View} from 'react-native';
import {Icon, type IconName} from '../../assets/icons';
import type {Tone} from '../../stylesheets/colors';
import {layout} from '../../stylesheets/layout';
import {RADIUS, TARGET} from '../../stylesheets/metrics';
import {themedStyles, useTheme} from '../../stylesheets/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  tone?: Tone;
}

/** An outlined word that is only read. */
export const Tag = ({label, tone = 'label'}: Props) => {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.tag, {borderColor: colors[tone]}]}>
      <Text kind="caption" bold tone={tone}>
        {label}
      </Text>
    </View>
  );
};

interface ChipProps extends Props {
  onPress(): void;
  /** A second line. */
  detail?: string;
  /** Follows the label. With an empty label, `spoken` must name the chip. */
  icon?: IconName;
  /** Given, the chip is one of a set to choose from. */
  chosen?: boolean;
  /** The name of that set, for screen readers. */
  group?: string;
  disabled?: boolean;
  spoken?: string;
}

export const Chip = ({
  label,
  tone = 'label',
  detail,
  icon,
  chosen,
  group,
  spoken,
  disabled,
  onPress,
}: ChipProps) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const ink = chosen ? 'onBrand' : tone;
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={spoken}
      accessibilityHint={group}
      style={[
        styles.tag,
        styles.chip,
        {borderColor: colors[tone]},
        chosen && styles.chosen,
      ]}
      disabled={disabled}
      onPress={onPress}>
      {label !== '' && (
        <View style={[layout.shrink, layout.middle]}>
          <Text kind="small" bold tone={ink}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text kind="caption" tone={ink}>
              {detail}
            </Text>
          )}
        </View>
      )}
      {icon && <Icon name={icon} tone={ink} size={16} />}
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  chip: {
    flexDirection: 'row',
    gap: 4,
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  chosen: {backgroundColor: colors.brand},
}));
