import {StyleSheet, View} from 'react-native';
import type {Dive} from '../../models/dive';
import {placeIn} from '../../models/trip';
import type {OpenTrip} from '../../state/open-trip';
import {layout} from '../../stylesheets/layout';
import {IconButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';

interface Props {
  open: OpenTrip;
  diveId: string;
  onStep(dive: Dive): void;
}

export const DiveStepper = ({open, diveId, onStep}: Props) => {
  const {t} = useLocale();
  const {slots} = open.chain;
  const index = placeIn(open.trip, diveId);
  const total = Math.max(slots.length, index + 1);
  const step = (by: number) => {
    const dive = slots[index + by]?.dive;
    return {disabled: !dive, onPress: () => dive && onStep(dive)};
  };
  return (
    <View style={[layout.row, styles.stepper]}>
      <IconButton icon="back" label={t('dive.previous')} {...step(-1)} />
      <Text
        bold
        tone="label"
        role="heading"
        style={[layout.fill, layout.centred]}>
        {t('dive.position', {number: index + 1, total})}
      </Text>
      <IconButton icon="forward" label={t('dive.next')} {...step(1)} />
    </View>
  );
};

const styles = StyleSheet.create({stepper: {margin: -11}});
