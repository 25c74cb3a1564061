import {useState} from 'react';
import {planOf, startMinOf, type TripDive} from '../../engine';
import {midnightOf} from '../../models/clock';
import {afterInterval, atClock, type DiveStart} from '../../models/dive';
import {isInRange, RANGES} from '../../models/limits';
import {DateField, OpenerField} from '../generic/DateField';
import {EditorSheet} from '../generic/EditorSheet';
import {Fields} from '../generic/Field';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {TimeField} from '../generic/TimeField';
import {useForm} from '../generic/useForm';

interface Props {
  previous: TripDive;
  value: number;
  onChange(intervalMin: number): void;
}

const StartSheet = ({
  previous: {endMin},
  value,
  onChange,
  onClose,
}: Props & {onClose(): void}) => {
  const {t, f} = useLocale();
  const startMin = endMin + (isInRange(value, RANGES.intervalMin) ? value : 0);
  const form = useForm({
    dayMin: midnightOf(startMin),
    timeMin: startMin - midnightOf(startMin),
  });
  const {dayMin, timeMin} = form.value;
  const intervalMin = dayMin + timeMin - endMin;
  const fits = isInRange(intervalMin, RANGES.intervalMin);
  const error =
    intervalMin < 0
      ? t('errors.beforePrevious', {
          time: `${f.shortDay(endMin)} ${f.clock(endMin)}`,
        })
      : t('errors.intervalTooLong', {most: f.duration(RANGES.intervalMin.max)});
  return (
    <EditorSheet
      title={t('dive.startsAt')}
      isEdited={form.isEdited}
      canSave={fits && isInRange(timeMin, RANGES.timeOfDayMin)}
      onSave={() => {
        onClose();
        onChange(intervalMin);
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
        error={fits ? undefined : error}
        value={timeMin}
        onChange={time => form.change({timeMin: time})}
      />
      {fits && (
        <Pair label={t('dive.interval')} value={f.interval(intervalMin)} />
      )}
    </EditorSheet>
  );
};

/** The surface interval, and the start time as a second way to enter it. */
export const IntervalFields = ({
  previous,
  start,
  onChange: onStart,
}: {
  previous: TripDive;
  start: DiveStart;
  onChange(start: DiveStart): void;
}) => {
  const value = startMinOf(start, previous.endMin) - previous.endMin;
  const onChange = (minutes: number) =>
    onStart(
      start.kind === 'clock'
        ? atClock(previous.endMin + minutes)
        : afterInterval(minutes),
    );
  const props = {previous, value, onChange};
  const {t, f} = useLocale();
  const [isOpen, setOpen] = useState(false);
  const startMin = previous.endMin + value;
  const isValid = isInRange(value, RANGES.intervalMin);
  return (
    <>
      <Fields>
        <TimeField
          kind="duration"
          label={t('dive.interval')}
          value={value}
          onChange={onChange}
        />
        {planOf(previous) && (
          <OpenerField
            label={t('dive.startsAt')}
            text={isValid ? f.clock(startMin) : '–'}
            hint={isValid ? f.shortDay(startMin) : undefined}
            onPress={() => setOpen(true)}
          />
        )}
      </Fields>
      {isOpen && <StartSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
};
