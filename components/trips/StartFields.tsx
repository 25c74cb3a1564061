import {DateField} from '../generic/DateField';
import {useLocale} from '../generic/locale';
import {TimeField} from '../generic/TimeField';

interface Start {
  dayMin: number;
  timeOfDayMin: number;
}

interface Props {
  timeLabel: string;
  value: Start;
  onChange(change: Partial<Start>): void;
}

/** A dive's day and time. */
export const StartFields = ({timeLabel, value, onChange}: Props) => {
  const {t} = useLocale();
  return (
    <>
      <DateField
        label={t('dive.day')}
        value={value.dayMin}
        onChange={dayMin => onChange({dayMin})}
      />
      <TimeField
        label={timeLabel}
        kind="clock"
        value={value.timeOfDayMin}
        onChange={timeOfDayMin => onChange({timeOfDayMin})}
      />
    </>
  );
};
