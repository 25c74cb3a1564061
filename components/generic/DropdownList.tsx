import {type ReactElement, useMemo, useRef} from 'react';
import {Keyboard, type TextStyle} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, RADIUS} from '../../stylesheets/metrics';
import {themedStyles, useTheme} from '../../stylesheets/theme';
import type {Option} from './Choice';
import {PickerItem} from './PickerItem';
import {useAreTapsPaused, usePauseTaps} from './TapGuard';

export interface ListProps {
  options: Option<string>[];
  value?: string;
  /** Shown while no option has `value`. */
  placeholder?: string;
  onChange(value: string): void;
}

interface Props extends ListProps {
  label: string;
  textStyle: TextStyle;
  arrow: ReactElement;
}

const renderItem = ({label}: Option<string>, isChosen?: boolean) => (
  <PickerItem label={label} isChosen={isChosen} />
);

/**
 * The chosen option, which opens the list. That is in the middle of the screen:
 * anchored to its field, it sits a status bar too low on edge-to-edge Android.
 */
export const DropdownList = ({
  label,
  options,
  value,
  placeholder = '',
  textStyle,
  arrow,
  onChange,
}: Props) => {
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
      style={styles.button}
      selectedTextStyle={textStyle}
      placeholderStyle={textStyle}
      selectedTextProps={{
        role: 'button',
        'aria-label': `${label}, ${shown}`,
        // Names can differ only at their end, as in “Red Sea (2)”.
        numberOfLines: 3,
        maxFontSizeMultiplier: 2,
      }}
      containerStyle={[
        styles.list,
        {marginTop: top, marginBottom: bottom + GUTTER},
      ]}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: label,
        initialNumToRender: 20,
      }}
      backgroundColor={colors.scrim}
      activeColor={colors.badge}
      renderRightIcon={() => arrow}
      renderItem={renderItem}
    />
  );
};

const useStyles = themedStyles(colors => ({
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
  button: {flexGrow: 1, flexShrink: 1},
}));
