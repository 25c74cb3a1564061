import {type Place, startMinOf} from '../../engine';
import {midnightOf, tripStartMin} from '../../models/clock';
import {atClock, type DiveStart} from '../../models/dive';
import {isInRange, RANGES} from '../../models/limits';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {useForm} from '../generic/useForm';
import {StartFields} from '../trips/StartFields';

export interface StartProps {
  place: Place;
  start: DiveStart;
  onChange(start: DiveStart): void;
}

export const surfacedMinAt = ({site, previous}: Place) =>
  previous?.endMin ?? tripStartMin(site.trip);

/** Gives a dive a day and a time, which it then keeps. */
export const StartSheet = ({
  place,
  start,
  onChange,
  onClose,
}: StartProps & {onClose(): void}) => {
  const {t} = useLocale();
  const afterMin = surfacedMinAt(place);
  const startMin = startMinOf(start, afterMin) || afterMin;
  const form = useForm({
    dayMin: midnightOf(startMin),
    timeOfDayMin: Math.floor(startMin) - midnightOf(startMin),
  });
  const {dayMin, timeOfDayMin} = form.value;
  return (
    <EditorSheet
      title={t('dive.startsAt')}
      isEdited={form.isEdited}
      canSave={isInRange(timeOfDayMin, RANGES.timeOfDayMin)}
      onSave={() => {
        onClose();
        onChange(atClock(dayMin + timeOfDayMin));
      }}
      onClose={onClose}>
      <StartFields
        timeLabel={t('dive.time')}
        value={form.value}
        onChange={form.change}
      />
    </EditorSheet>
  );
};
