import {useState} from 'react';
import {planAtOnce} from '../../engine/trip/chain';
import {isInRange, MOST, RANGES} from '../../models/limits';
import {legsOfDay, repeatDay} from '../../state/edits/dives';
import type {OpenTrip} from '../../state/open-trip';
import {EditorSheet} from '../generic/EditorSheet';
import {NumberField} from '../generic/NumberField';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';
import {useWords} from '../generic/words';

interface Props extends OpenTrip {
  midnightMin: number;
  onClose(): void;
}

export const RepeatDaySheet = ({trip, chain, midnightMin, onClose}: Props) => {
  const {t, f} = useWords();
  const {save, notice} = useSave();
  const [times, setTimes] = useState(1);
  const legs = planAtOnce(chain);
  const added = times * legsOfDay(legs, midnightMin).length;
  const fits = legs.length + added <= MOST.divesInTrip;
  return (
    <EditorSheet
      title={t('trip.repeatNamed', {day: f.day(midnightMin)})}
      isEdited={false}
      canSave={fits && isInRange(times, RANGES.repeats)}
      saveLabel={t('trip.repeat')}
      notice={notice}
      onSave={() => save(repeatDay(trip.id, midnightMin, times), onClose)}
      onClose={onClose}>
      <Text>{t('trip.repeatText')}</Text>
      <NumberField
        label={t('trip.daysToAdd')}
        hint={t('dive.count', {count: added || 0})}
        error={
          fits ? undefined : t('errors.tooManyDives', {most: MOST.divesInTrip})
        }
        range={RANGES.repeats}
        value={times}
        onChange={setTimes}
      />
    </EditorSheet>
  );
};
