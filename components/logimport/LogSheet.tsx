import type {PlannedDive} from '../../engine';
import {isInRange, RANGES} from '../../models/limits';
import {DEFAULT_REBREATHER} from '../../models/rebreather';
import {mixProblems} from '../../models/rules';
import {AIR} from '../../models/standards';
import {
  isAnswered,
  mixesNamed,
  takesMix,
  takesSetpoint,
} from '../../services/log/gas-answer';
import type {Log} from '../../services/log/logged-dive';
import type {Decision, ImportRow} from '../../services/log/rows';
import {LinkButton} from '../generic/Button';
import {Check} from '../generic/Choice';
import {EditorSheet} from '../generic/EditorSheet';
import {Field} from '../generic/Field';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {NumberFields} from '../generic/NumberFields';
import {Picker} from '../generic/Picker';
import {useForm} from '../generic/useForm';
import {dayAndTime} from '../plan/history-text';
import {diveName} from '../plan/names';
import {GasQuestion} from './GasQuestion';
import {dateAndTime, gasesText} from './log-text';

/** No dive's id has a space. */
const NEW_DIVE = 'new dive';

interface Props {
  row: ImportRow;
  /** The dives that no other log has taken. */
  targets: PlannedDive[];
  mixes: Log['mixes'];
  onSave(decision: Decision): void;
  onClose(): void;
}

/** Which dive a log is of, and what was breathed where it does not say. */
export const LogSheet = ({row, targets, mixes, onSave, onClose}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const {logged} = row;
  const {highSetpoint} = DEFAULT_REBREATHER;
  const {value, change, isEdited} = useForm({
    diveId: row.target?.id ?? null,
    mix: row.gas.mix,
    setpoint:
      row.gas.setpoint ?? (logged.lacksSetpoint ? highSetpoint : undefined),
  });
  const {diveId, ...gas} = value;
  const {setpoint} = gas;
  const mix = gas.mix ?? (logged.lacksGas ? undefined : mixesNamed(logged)[0]);
  const isValid =
    isAnswered(logged, gas) &&
    (!gas.mix ||
      (isInRange(gas.mix.o2Pct, RANGES.o2Pct) &&
        isInRange(gas.mix.hePct, RANGES.hePct) &&
        mixProblems(gas.mix).length === 0)) &&
    (setpoint === undefined || isInRange(setpoint, RANGES.setpoint));
  return (
    <EditorSheet
      title={dateAndTime(locale, row.startMin)}
      isEdited={isEdited}
      canSave={isValid}
      saveLabel={t('common.done')}
      onSave={() => onSave({diveId, gas, isTicked: row.isTicked || isEdited})}
      onClose={onClose}>
      {targets.length > 0 && (
        <Picker
          label={t('logs.target')}
          options={[
            {value: NEW_DIVE, label: t('logs.extra')},
            ...targets.map(each => ({
              value: each.id,
              label:
                dayAndTime(locale, each.startMin) +
                f.dot +
                diveName(locale, each),
            })),
          ]}
          value={diveId ?? NEW_DIVE}
          onChange={id => change({diveId: id === NEW_DIVE ? null : id})}
        />
      )}
      {takesMix(logged) ? (
        <>
          <Field isGroup label={t('logs.gas')}>
            <GasQuestion
              mixes={mixes}
              value={mix}
              onChange={chosen => change({mix: chosen})}
            />
          </Field>
          {!mix && (
            <LinkButton
              icon="edit"
              label={t('logs.otherMix')}
              onPress={() => change({mix: AIR})}
            />
          )}
          {mix && (
            <NumberFields
              ranges={{o2Pct: RANGES.o2Pct, hePct: RANGES.hePct}}
              value={mix}
              problems={mixProblems(mix)}
              onChange={patch => change({mix: {...mix, ...patch}})}
            />
          )}
        </>
      ) : (
        <Pair
          label={t('dived.gases')}
          value={gasesText(locale, {...row, gas}) ?? ''}
        />
      )}
      {takesSetpoint(logged) && !logged.lacksSetpoint && (
        <Check
          label={t('logs.wasLoop')}
          value={setpoint !== undefined}
          onChange={isLoop =>
            change({setpoint: isLoop ? highSetpoint : undefined})
          }
        />
      )}
      {setpoint !== undefined && (
        <NumberField
          label={t('logs.setpoint')}
          range={RANGES.setpoint}
          value={setpoint}
          onChange={bar => change({setpoint: bar})}
        />
      )}
    </EditorSheet>
  );
};
