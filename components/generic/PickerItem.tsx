import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import {layout} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {TapShield} from './TapGuard';
import {Text} from './Text';

/** A line of a picker's list, whose modal takes no children but these. */
export const PickerItem = ({
  label,
  isChosen,
}: {
  label: string;
  isChosen?: boolean;
}) => (
  <>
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
    <TapShield />
  </>
);

const styles = StyleSheet.create({
  item: {minHeight: 48, paddingHorizontal: GUTTER, paddingVertical: 8},
});
