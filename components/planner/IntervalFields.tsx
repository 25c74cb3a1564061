import {useState} from 'react';
import {type Place, startMinOf} from '../../engine';
import {midnightOf, tripStartMin} from '../../models/clock';
import {afterInterval, atClock, type DiveStart} from '../../models/dive';
import {isInRange, RANGES} from '../../models/limits';
import {DateField, OpenerField} from '../generic/DateField';
import {EditorSheet} from '../generic/EditorSheet';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {TimeField} from '../generic/TimeField';
import {useForm} from '../generic/useForm';

interface Props {
  place: Place;
  start: DiveStart;
  onChange(start: DiveStart): void;
}

const surfacedMinAt = ({site, previous}: Place) =>
  previous?.endMin ?? tripStartMin(site.trip);

/** Gives a dive a day and a time, which it then keeps. */
export const StartSheet = ({
  place,
  start,
  onChange,
  onClose,
}: Props & {onClose(): void}) => {
  const {t} = useLocale();
  const afterMin = surfacedMinAt(place);
  const startMin = startMinOf(start, afterMin) || afterMin;
  const form = useForm({
    dayMin: midnightOf(startMin),
    timeMin: Math.floor(startMin) - midnightOf(startMin),
  });
  const {dayMin, timeMin} = form.value;
  return (
    <EditorSheet
      title={t('dive.startsAt')}
      isEdited={form.isEdited}
      canSave={isInRange(timeMin, RANGES.timeOfDayMin)}
      onSave={() => {
        onClose();
        onChange(atClock(dayMin + timeMin));
      }}
      onClose={onClose}>
      <DateField
        label={t('dive.day')}
        value={dayMin}
        onChange={day => form.change({dayMin: day})}
      />
      <TimeField
        kind="clock"
        label={t('dive.time')}
        value={timeMin}
        onChange={time => form.change({timeMin: time})}
      />
    </EditorSheet>
  );
};

/** The surface interval, and the start time as a second way to enter it. A trip's first dive has neither. */
export const IntervalFields = (props: Props) => {
  const {place, start, onChange} = props;
  const {t, f} = useLocale();
  const [isOpen, setOpen] = useState(false);
  // While the field cannot be read, the dive has no time by which to find its place.
  const [typedAfterMin, setTypedAfterMin] = useState<number>();
  const startMin = startMinOf(start, surfacedMinAt(place));
  const isUnread = Number.isNaN(startMin);
  const afterMin = (isUnread && typedAfterMin) || surfacedMinAt(place);
  const intervalMin = Math.max(0, Math.round(startMin - afterMin));
  const isTypable =
    typedAfterMin !== undefined ||
    start.kind === 'interval' ||
    intervalMin <= RANGES.intervalMin.max;
  const changeInterval = (minutes: number) => {
    setTypedAfterMin(afterMin);
    onChange(
      start.kind === 'clock'
        ? atClock(afterMin + minutes)
        : afterInterval(minutes),
    );
  };
  return (
    place.previous && (
      <>
        <Fields>
          {isTypable && (
            <TimeField
              isCompact
              kind="duration"
              label={t('dive.interval')}
              value={intervalMin}
              onChange={changeInterval}
            />
          )}
          <OpenerField
            label={t('dive.startsAt')}
            text={
              isUnread ? '–' : `${f.weekday(startMin)} ${f.clock(startMin)}`
            }
            onPress={() => setOpen(true)}
          />
        </Fields>
        {isOpen && <StartSheet {...props} onClose={() => setOpen(false)} />}
      </>
    )
  );
};
