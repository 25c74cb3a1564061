import {roundDepthM} from '../../format/units';
import {isInRange, RANGES} from '../../models/limits';
import type {Rebreather} from '../../models/rebreather';
import {setpointProblems} from '../../models/rules';
import {Fold} from '../generic/Fold';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {OptionalNumbers} from '../generic/OptionalNumbers';
import {CylinderFields} from './CylinderFields';
import {CylinderFold} from './CylinderFold';

interface Props {
  value: Rebreather;
  onChange(change: Partial<Rebreather>): void;
}

// A profile and a dive edit these in the same way.

export const SetpointFields = ({value, onChange}: Props) => {
  const {t, f} = useLocale();
  return (
    <>
      <NumberFields
        ranges={{lowSetpoint: RANGES.setpoint, highSetpoint: RANGES.setpoint}}
        value={value}
        problems={setpointProblems(value)}
        onChange={onChange}
      />
      <OptionalNumbers
        label={t('loop.hasDecoSetpoint')}
        ranges={{setpoint: RANGES.setpoint, fromDepthM: RANGES.depthM}}
        initial={{setpoint: 1.4, fromDepthM: roundDepthM(f.units, 6, 20)}}
        value={value.deco}
        onChange={deco => onChange({deco})}
      />
      <NumberFields
        ranges={{scrubberMin: RANGES.scrubberMin}}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

/** The oxygen cylinder, and what the loop uses. */
export const LoopSupplyFolds = ({
  value,
  asksFill,
  onChange,
}: Props & {asksFill: boolean}) => {
  const {t, f} = useLocale();
  const {oxygenCylinder, oxygenRate, loopVolumeL} = value;
  const hasError =
    !isInRange(oxygenRate, RANGES.oxygenRate) ||
    !isInRange(loopVolumeL, RANGES.loopVolumeL);
  return (
    <>
      <CylinderFold
        title={t('loop.oxygenCylinder')}
        cylinders={[oxygenCylinder]}>
        <CylinderFields
          value={oxygenCylinder}
          group={t('gas.oxygen')}
          asksFill={asksFill}
          onChange={cylinder => onChange({oxygenCylinder: cylinder})}
        />
      </CylinderFold>
      <Fold
        title={t('loop.gasUse')}
        summary={[
          [t('fields.oxygenRate'), f.amount('oxygenRate', oxygenRate)],
          [t('fields.loopVolumeL'), f.amount('waterVolume', loopVolumeL)],
        ]}
        startsOpen={hasError}
        locked={hasError}>
        <NumberFields
          ranges={{
            oxygenRate: RANGES.oxygenRate,
            loopVolumeL: RANGES.loopVolumeL,
          }}
          value={value}
          onChange={onChange}
        />
      </Fold>
    </>
  );
};
