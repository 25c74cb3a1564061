import {useState} from 'react';
import {startMinOf} from '../../engine';
import {afterInterval, atClock} from '../../models/dive';
import {RANGES} from '../../models/limits';
import {OpenerField} from '../generic/DateField';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {TimeField} from '../generic/TimeField';
import {type StartProps, StartSheet, surfacedMinAt} from './StartSheet';

/** The surface interval, and the start time as a second way to enter it. A trip's first dive has neither. */
export const IntervalFields = (props: StartProps) => {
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
