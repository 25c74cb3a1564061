import {useMemo, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../../assets/icons';
import {layout} from '../../stylesheets/layout';
import {GAP, GUTTER, RADIUS} from '../../stylesheets/metrics';
import {themedStyles, useTheme} from '../../stylesheets/theme';
import type {Option} from './Choice';
import {Field, type FieldProps, useFieldStyles} from './Field';
import {TapShield, useAreTapsPaused, usePauseTaps} from './TapGuard';
import {Text} from './Text';

interface Props extends FieldProps {
  options: Option<string>[];
  value?: string;
  /** Shown while no option has `value`. */
  placeholder?: string;
  onChange(value: string): void;
}

const Arrow = () => {
  const styles = useStyles();
  return (
    <View style={styles.arrow}>
      <Icon name="down" tone="text" size={16} />
    </View>
  );
};

const Item = ({label, isChosen}: {label: string; isChosen?: boolean}) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="radio"
      aria-checked={isChosen}
      style={[layout.row, styles.item]}>
      <Text bold={isChosen} style={layout.fill}>
        {label}
      </Text>
      {isChosen && <Icon name="check" size={18} />}
    </View>
  );
};

const renderArrow = () => <Arrow />;
const renderItem = ({label}: Option<string>, isChosen?: boolean) => (
  <>
    <Item label={label} isChosen={isChosen} />
    <TapShield />
  </>
);

/**
 * One of many options. The list opens in the middle of the screen: anchored to
 * its field, it sits a status bar too low on edge-to-edge Android.
 */
export const Picker = ({
  options,
  value,
  placeholder = '',
  onChange,
  ...field
}: Props) => {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const {colors} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  const dropdown = useRef<IDropdownRef>(null);
  const pauseTaps = usePauseTaps();
  const areTapsPaused = useAreTapsPaused();
  const wasOpen = useRef(false);
  // The dropdown also reports closing when it is removed unopened.
  const onToggle = (isOpen: boolean) => {
    if (isOpen !== wasOpen.current) {
      wasOpen.current = isOpen;
      Keyboard.dismiss();
      pauseTaps();
    }
  };
  // The dropdown writes an index into each item that it is given.
  const data = useMemo(() => options.map(option => ({...option})), [options]);
  const shown =
    options.find(option => option.value === value)?.label ?? placeholder;
  return (
    <Field {...field}>
      <View style={fieldStyles.box}>
        <Dropdown
          ref={dropdown}
          mode="modal"
          data={data}
          labelField="label"
          valueField="value"
          value={value}
          placeholder={shown}
          // Confirming leaves it to `value` to say what is chosen.
          confirmSelectItem
          onConfirmSelectItem={(option: Option<string>) => {
            dropdown.current?.close();
            if (option.value !== value) {
              onChange(option.value);
            }
          }}
          onChange={Keyboard.dismiss}
          onFocus={() => onToggle(true)}
          onBlur={() => onToggle(false)}
          // No shield can be put over its backdrop.
          disable={areTapsPaused}
          autoScroll={false}
          inverted={false}
          style={layout.fill}
          selectedTextStyle={styles.text}
          placeholderStyle={styles.text}
          selectedTextProps={{
            role: 'button',
            'aria-label': `${field.label}, ${shown}`,
            numberOfLines: 1,
            maxFontSizeMultiplier: 2,
          }}
          containerStyle={[
            styles.list,
            {marginTop: top, marginBottom: bottom + GUTTER},
          ]}
          flatListProps={{
            role: 'radiogroup',
            accessibilityLabel: field.label,
            initialNumToRender: 20,
          }}
          backgroundColor={colors.scrim}
          activeColor={colors.badge}
          renderRightIcon={renderArrow}
          renderItem={renderItem}
        />
      </View>
    </Field>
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
  list: {
    width: 288,
    // In a wide window the dropdown ignores its mode and would start at the field.
    left: 0,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  item: {minHeight: 48, paddingHorizontal: GUTTER, paddingVertical: 8},
}));
