import {View} from 'react-native';
import {Icon} from '../../assets/icons';
import {layout} from '../../stylesheets/layout';
import {RADIUS, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Field, type FieldProps, useFieldStyles} from './Field';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
}

interface Props<T> extends FieldProps {
  options: Option<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
}

/** One of a few options, all in view. */
export const Choice = <T extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<T>) => {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Field isGroup {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[fieldStyles.box, styles.group]}>
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              // VoiceOver does not read the group's label.
              accessibilityHint={field.label}
              style={[styles.option, isChosen && styles.chosen]}
              onPress={() => onChange(option.value)}>
              <Text
                bold={isChosen}
                tone={isChosen ? 'onBrand' : 'text'}
                style={layout.centred}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

interface CheckProps {
  label: string;
  /** Must name the box if its label is empty. */
  spoken?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export const Check = ({label, spoken, value, onChange}: CheckProps) => {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={spoken}
      style={styles.check}
      onPress={() => onChange(!value)}>
      <View style={[styles.tickBox, value && styles.chosen]}>
        {value && <Icon name="check" tone="onBrand" size={18} />}
      </View>
      {label !== '' && <Text style={layout.fill}>{label}</Text>}
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  group: {flexWrap: 'wrap'},
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  chosen: {backgroundColor: colors.brand},
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minWidth: TARGET,
    minHeight: TARGET,
  },
  tickBox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
  },
}));
