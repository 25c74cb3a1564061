import {DateField} from '../generic/DateField';
import {useLocale} from '../generic/locale';
import {TimeField} from '../generic/TimeField';

interface Start {
  dayMin: number;
  timeOfDayMin: number;
}

interface Props {
  value: Start;
  onChange(change: Partial<Start>): void;
}

/** When a dive really started. */
export const StartFields = ({value, onChange}: Props) => {
  const {t} = useLocale();
  return (
    <>
      <DateField
        label={t('dived.day')}
        value={value.dayMin}
        onChange={dayMin => onChange({dayMin})}
      />
      <TimeField
        label={t('dived.started')}
        kind="clock"
        value={value.timeOfDayMin}
        onChange={timeOfDayMin => onChange({timeOfDayMin})}
      />
    </>
  );
};
