import {type ReactNode, useState} from 'react';
import {capacityL} from '../../engine';
import type {Cylinder} from '../../models/gas';
import {isInRange, RANGES} from '../../models/limits';
import {cylinderProblems} from '../../models/rules';
import {STANDARD_CYLINDERS, standardCylinder} from '../../models/standards';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {Picker} from '../generic/Picker';
import {errorsOf} from '../generic/problems';
import {cylinderName} from '../plan/gas-names';

interface Props {
  value: Cylinder;
  onChange(cylinder: Cylinder): void;
  /** A field to go beside the reserve. */
  children?: ReactNode;
}

/**
 * In imperial the size is the gas held at working pressure. It stays put while
 * that pressure is typed, so the order of entry cannot change the cylinder.
 */
const SizeFields = ({value, onChange}: Props) => {
  const {t, f} = useLocale();
  const {volumeL, workingPressureBar: bar} = value;
  const [typed, setTyped] = useState<{
    litres: number;
    volumeL: number;
    bar: number;
  }>();
  const isCurrent =
    typed && Object.is(typed.volumeL, volumeL) && Object.is(typed.bar, bar);
  const heldL = isCurrent ? typed.litres : capacityL(volumeL, bar);
  const hold = (litres: number, atBar: number) => {
    const size = {
      volumeL: litres / capacityL(1, atBar),
      workingPressureBar: atBar,
    };
    const next = (standardCylinder(size) ?? size).volumeL;
    setTyped({litres, volumeL: next, bar: atBar});
    onChange({...value, volumeL: next, workingPressureBar: atBar});
  };
  const hasPressure = isInRange(bar, RANGES.pressureBar);
  const isMetric = f.units === 'metric';
  return (
    <Fields>
      {isMetric ? (
        <NumberField
          label={t('cylinder.volume')}
          range={RANGES.volumeL}
          value={volumeL}
          onChange={litres => onChange({...value, volumeL: litres})}
        />
      ) : (
        <NumberField
          label={t('cylinder.capacity')}
          range={{
            quantity: 'capacity',
            min: capacityL(
              RANGES.volumeL.min,
              hasPressure ? bar : RANGES.pressureBar.min,
            ),
            max: capacityL(
              RANGES.volumeL.max,
              hasPressure ? bar : RANGES.pressureBar.max,
            ),
          }}
          value={heldL}
          onChange={litres => hold(litres, bar)}
        />
      )}
      <NumberField
        label={t('cylinder.workingPressure')}
        range={RANGES.pressureBar}
        value={bar}
        onChange={next =>
          isMetric
            ? onChange({...value, workingPressureBar: next})
            : hold(heldL, next)
        }
      />
    </Fields>
  );
};

export const CylinderFields = ({value, onChange, children}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const pick = (name: string) =>
    STANDARD_CYLINDERS.filter(
      each => cylinderName(locale, each) === name,
    ).forEach(({volumeL, workingPressureBar}) =>
      onChange({...value, volumeL, workingPressureBar}),
    );
  return (
    <>
      <Picker
        label={t('cylinder.title')}
        options={STANDARD_CYLINDERS.map(each => ({
          value: cylinderName(locale, each),
          label: cylinderName(locale, each),
        }))}
        value={cylinderName(locale, value)}
        placeholder={t('cylinder.other')}
        onChange={pick}
      />
      <SizeFields value={value} onChange={onChange} />
      <Fields>
        <NumberField
          label={t('cylinder.reserve')}
          range={RANGES.reserveBar}
          value={value.reserveBar}
          error={errorsOf(locale, cylinderProblems(value))('reserveBar')}
          onChange={reserveBar => onChange({...value, reserveBar})}
        />
        {children}
      </Fields>
    </>
  );
};
