import {useState} from 'react';
import {planAtOnce} from '../../engine';
import {isInRange, LIMITS, RANGES} from '../../models/limits';
import {divesOfDay, repeatDay} from '../../state/edits/dives';
import type {OpenTrip} from '../../state/open-trip';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';

interface Props extends OpenTrip {
  midnightMin: number;
  onClose(): void;
}

export const RepeatDaySheet = ({trip, chain, midnightMin, onClose}: Props) => {
  const {t, f} = useLocale();
  const {save, notice} = useSave();
  const [times, setTimes] = useState(1);
  const tripDives = planAtOnce(chain);
  const added = times * divesOfDay(tripDives, midnightMin).length;
  const fits = tripDives.length + added <= LIMITS.divesInTrip;
  return (
    <EditorSheet
      title={t('trip.repeatNamed', {day: f.day(midnightMin)})}
      isEdited={false}
      canSave={fits && isInRange(times, RANGES.repeats)}
      saveLabel={t('trip.repeat')}
      notice={notice}
      onSave={() =>
        save(
          repeatDay(trip.id, midnightMin, times),
          onClose,
          t('trip.repeated', {day: f.shortDay(midnightMin)}),
        )
      }
      onClose={onClose}>
      <Text>{t('trip.repeatText')}</Text>
      <NumberField
        label={t('trip.daysToAdd')}
        hint={t('dive.count', {count: added || 0})}
        error={
          fits
            ? undefined
            : t('errors.tooManyDives', {most: LIMITS.divesInTrip})
        }
        range={RANGES.repeats}
        value={times}
        onChange={setTimes}
      />
    </EditorSheet>
  );
};
