import {useState} from 'react';
import {DAY_MIN, midnightOf} from '../../models/clock';
import {isInRange, RANGES} from '../../models/limits';
import {Aside} from '../generic/Aside';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {useForm} from '../generic/useForm';
import {StartFields} from '../trips/StartFields';
import {dateAndTime} from './log-text';

interface Props {
  /** The latest dive's start, by the computer. */
  loggedMin: number;
  shiftMin: number;
  onChange(shiftMin: number): void;
}

const ClockSheet = ({
  loggedMin,
  shiftMin,
  onChange,
  onClose,
}: Props & {onClose(): void}) => {
  const locale = useLocale();
  const {t} = locale;
  const dayMin = midnightOf(loggedMin + shiftMin);
  const {value, change, isEdited} = useForm({
    dayMin,
    timeOfDayMin: loggedMin + shiftMin - dayMin,
  });
  return (
    <EditorSheet
      title={t('logs.correct')}
      isEdited={isEdited}
      canSave={isInRange(value.timeOfDayMin, RANGES.timeOfDayMin)}
      saveLabel={t('common.done')}
      onSave={() => {
        onChange(value.dayMin + value.timeOfDayMin - loggedMin);
        onClose();
      }}
      onClose={onClose}>
      <Text kind="small">
        {t('logs.correctText', {logged: dateAndTime(locale, loggedMin)})}
      </Text>
      <StartFields
        timeLabel={t('dived.started')}
        value={value}
        onChange={change}
      />
    </EditorSheet>
  );
};

/** Says which clock the times are on, and lets a wrong one be put right. */
export const Clock = ({isUtc, ...props}: Props & {isUtc: boolean}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const [isOpen, setOpen] = useState(false);
  const {shiftMin, loggedMin} = props;
  const shifted =
    Math.abs(shiftMin) > DAY_MIN
      ? t('logs.shiftedFrom', {logged: dateAndTime(locale, loggedMin)})
      : t('logs.shifted', {
          shift: (shiftMin < 0 ? '−' : '+') + f.duration(Math.abs(shiftMin)),
        });
  return (
    <>
      {isUtc && shiftMin === 0 && <Note kind="caution" text={t('logs.utc')} />}
      <Aside
        text={shiftMin ? shifted : t('logs.clock')}
        label={t('logs.correct')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ClockSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
};
