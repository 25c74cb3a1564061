import {
  type CarriedCylinder,
  resized,
  RIGS,
  startBarOf,
} from '../../models/gas';
import {RANGES} from '../../models/limits';
import {cylinderProblems, fillProblems} from '../../models/rules';
import {Choice} from '../generic/Choice';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {errorsOf} from '../generic/problems';
import {SizeFields} from './SizeFields';

interface Props {
  value: CarriedCylinder;
  /** Tells these fields from another cylinder's, for screen readers. */
  group?: string;
  asksRig?: boolean;
  /** A profile's cylinders have no start pressure. */
  asksFill: boolean;
  isStage?: boolean;
  onChange(cylinder: CarriedCylinder): void;
}

export const CylinderFields = ({
  value,
  group,
  asksRig,
  asksFill,
  isStage,
  onChange,
}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const problems = [...cylinderProblems(value), ...fillProblems(value)];
  const errorOf = (field: string) =>
    isStage &&
    problems.some(each => each.field === field && each.code !== 'overfilled')
      ? t('errors.dropTooHigh')
      : errorsOf(locale, problems)(field);
  return (
    <>
      <SizeFields
        value={value}
        group={group}
        onChange={size => onChange({...value, ...size})}
        onPick={size => onChange(resized(value, size))}
      />
      <Fields>
        {asksFill && (
          <NumberField
            label={t('cylinder.startPressure')}
            group={group}
            range={RANGES.pressureBar}
            value={startBarOf(value)}
            error={errorOf('startPressureBar')}
            onChange={startPressureBar =>
              onChange({...value, startPressureBar})
            }
          />
        )}
        <NumberField
          label={t(isStage ? 'cylinder.drop' : 'cylinder.reserve')}
          group={group}
          range={RANGES.reserveBar}
          value={value.reserveBar}
          error={errorOf('reserveBar')}
          onChange={reserveBar => onChange({...value, reserveBar})}
        />
      </Fields>
      {asksRig && (
        <Choice
          label={t('cylinder.rig')}
          options={RIGS.map(rig => ({value: rig, label: t(`cylinder.${rig}`)}))}
          value={value.rig}
          onChange={rig => onChange({...value, rig})}
        />
      )}
    </>
  );
};
