import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {IconButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {Today} from '../trips/Today';

interface Props {
  midnightMin: number;
  isToday: boolean;
  onMenu(midnightMin: number): void;
}

export const DayHeading = ({midnightMin, isToday, onMenu}: Props) => {
  const {t, f} = useLocale();
  const day = f.day(midnightMin);
  return (
    <View style={[layout.row, styles.day]}>
      <View style={[layout.fill, layout.pairs, layout.middle]}>
        <Text kind="heading" style={layout.shrink}>
          {day}
        </Text>
        {isToday && <Today />}
      </View>
      <IconButton
        icon="more"
        label={t('common.actionsFor', {name: day})}
        onPress={() => onMenu(midnightMin)}
      />
    </View>
  );
};

const styles = StyleSheet.create({day: {paddingLeft: GUTTER}});
