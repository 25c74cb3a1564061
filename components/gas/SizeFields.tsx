import {useState} from 'react';
import {capacityL} from '../../engine';
import type {Cylinder} from '../../models/gas';
import {isInRange, RANGES} from '../../models/limits';
import {
  type CylinderSize,
  STANDARD_CYLINDERS,
  standardCylinder,
} from '../../models/standards';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {Picker} from '../generic/Picker';
import {cylinderName} from '../plan/gas-names';

interface Props {
  value: CylinderSize & Partial<Pick<Cylinder, 'rig'>>;
  /** Tells these fields from another cylinder's, for screen readers. */
  group?: string;
  onChange(size: CylinderSize): void;
  /** For a size from the list, where that differs from typing one. */
  onPick?(size: CylinderSize): void;
}

/** The air held at working pressure. Typing it sets the water volume, which is what is stored. */
const CapacityField = ({
  label,
  group,
  value: {volumeL, workingPressureBar},
  onChange,
}: Props & {label: string}) => {
  const {t, f} = useLocale();
  const [bar, setBar] = useState(workingPressureBar);
  if (
    bar !== workingPressureBar &&
    isInRange(workingPressureBar, RANGES.pressureBar)
  ) {
    // The last pressure that could be read stands in while another is typed.
    setBar(workingPressureBar);
  }
  const [typed, setTyped] = useState<{litres: number; heldL: number}>();
  const heldL = capacityL(volumeL, bar);
  return (
    <NumberField
      label={label}
      group={group}
      hint={t('cylinder.water', {volume: f.amount('waterVolume', volumeL)})}
      range={{
        quantity: 'capacity',
        min: capacityL(RANGES.volumeL.min, bar),
        max: capacityL(RANGES.volumeL.max, bar),
      }}
      value={typed && Object.is(typed.heldL, heldL) ? typed.litres : heldL}
      onChange={litres => {
        const size = {volumeL: litres / capacityL(1, bar), workingPressureBar};
        const nextL = (standardCylinder(size) ?? size).volumeL;
        setTyped({litres, heldL: capacityL(nextL, bar)});
        onChange({volumeL: nextL, workingPressureBar});
      }}
    />
  );
};

/** A standard size, or one's own by volume and working pressure. */
export const SizeFields = ({value, group, onChange, onPick}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const {volumeL, workingPressureBar, rig = 'single'} = value;
  const isMetric = f.units === 'metric';
  const sizes = [
    ...STANDARD_CYLINDERS.filter(({model}) => !model === isMetric),
    ...STANDARD_CYLINDERS.filter(({model}) => !model !== isMetric),
  ];
  const standard = standardCylinder(value);
  const measure = t(isMetric ? 'cylinder.volume' : 'cylinder.capacity');
  const isPair = rig !== 'single';
  const label = isPair ? t('cylinder.each', {measure}) : measure;
  return (
    <>
      <Picker
        label={t('cylinder.title')}
        group={group}
        options={sizes.map((size, index) => ({
          value: String(index),
          label: cylinderName(locale, {...size, rig: isPair ? 'twin' : rig}),
        }))}
        value={standard && String(sizes.indexOf(standard))}
        placeholder={t('cylinder.other')}
        onChange={index => {
          const size = sizes[Number(index)];
          (onPick ?? onChange)({
            volumeL: size.volumeL,
            workingPressureBar: size.workingPressureBar,
          });
        }}
      />
      <Fields>
        {isMetric && (
          <NumberField
            label={label}
            group={group}
            range={RANGES.volumeL}
            value={volumeL}
            onChange={litres => onChange({volumeL: litres, workingPressureBar})}
          />
        )}
        <NumberField
          label={t('cylinder.workingPressure')}
          group={group}
          range={RANGES.pressureBar}
          value={workingPressureBar}
          onChange={bar => onChange({volumeL, workingPressureBar: bar})}
        />
        {!isMetric && (
          <CapacityField
            label={label}
            group={group}
            value={value}
            onChange={onChange}
          />
        )}
      </Fields>
    </>
  );
};
