import {View} from 'react-native';
import {Icon} from '../../assets/icons';
import {GAP, RADIUS} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {DropdownList, type ListProps} from './DropdownList';
import {
  Field,
  type GroupedFieldProps,
  spokenLabel,
  useFieldStyles,
} from './Field';

/** One of many options. */
export const Picker = ({
  label,
  group,
  hint,
  error,
  ...list
}: GroupedFieldProps & ListProps) => {
  const {box} = useFieldStyles();
  const styles = useStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={box}>
        <DropdownList
          label={spokenLabel(label, group)}
          textStyle={styles.text}
          arrow={
            <View style={styles.arrow}>
              <Icon name="down" tone="text" size={16} />
            </View>
          }
          {...list}
        />
      </View>
    </Field>
  );
};

/** The same as a chip, whose label only screen readers say. */
export const ChipPicker = (props: ListProps & {label: string}) => {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <DropdownList
        textStyle={styles.chipText}
        arrow={
          <View style={styles.chipArrow}>
            <Icon name="down" size={14} />
          </View>
        }
        {...props}
      />
    </View>
  );
};

const useStyles = themedStyles((colors, fonts) => ({
  text: {
    paddingLeft: GAP,
    paddingVertical: 11,
    lineHeight: 22,
    textAlign: 'left',
    fontFamily: fonts.regular,
    color: colors.text,
  },
  arrow: {paddingHorizontal: 8},
  chip: {borderWidth: 1, borderRadius: RADIUS, borderColor: colors.label},
  chipText: {
    // Undoes the dropdown's own `flex: 1`, so that the text sets the width.
    flex: -1,
    maxWidth: 132,
    paddingLeft: 10,
    paddingRight: 26,
    paddingVertical: 12,
    fontSize: 14,
    lineHeight: 20,
    fontFamily: fonts.medium,
    color: colors.label,
  },
  chipArrow: {position: 'absolute', right: 8},
}));
