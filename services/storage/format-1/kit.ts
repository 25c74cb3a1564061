import type {UnitSystem} from '../../../format/units';
import type {DiverProfile} from '../../../models/diver';
import {
  type CarriedGas,
  type Cylinder,
  type GasMix,
  isSameMix,
} from '../../../models/gas';
import type {Kit} from '../../../models/kit';
import {smallStage} from '../../../models/standards';
import type {OldCylinder, OldDiver, OldGasMix, OldKit} from './schemas';

/** Format 1 stored "2 × 12 L" as one cylinder of this size. */
const TWINSET_L = 24;

const cylinderFrom = (old: OldCylinder): Cylinder =>
  old.volumeL === TWINSET_L
    ? {...old, volumeL: TWINSET_L / 2, rig: 'twin'}
    : {...old, rig: 'single'};

export const diverFrom = (old: OldDiver): DiverProfile => ({
  ...old,
  cylinder: cylinderFrom(old.cylinder),
  maxEndM: null,
  rebreather: null,
  aliasIds: [],
});

export const gasMixFrom = (
  {cylinder, ...mix}: OldGasMix,
  units: UnitSystem,
): GasMix => ({
  ...mix,
  switchDepthM: null,
  isTravel: false,
  cylinders:
    mix.role === 'deco'
      ? [cylinder ? cylinderFrom(cylinder) : smallStage(units)]
      : [],
});

/**
 * A further cylinder of a deco mix joins the one before, unless it has
 * something of its own: a name, a switch depth, a use or a place in a profile.
 */
const joinCylinders = (gases: CarriedGas[], profileMixIds: Set<string>) =>
  gases.reduce<CarriedGas[]>((joined, gas) => {
    const before = joined.filter(each => isSameMix(each, gas)).at(-1);
    const isMoreOfIt =
      before?.name === gas.name &&
      before.switchDepthM === gas.switchDepthM &&
      !gas.isTravel &&
      !profileMixIds.has(gas.id);
    return isMoreOfIt
      ? joined.map(each =>
          each === before
            ? {...each, cylinders: [...each.cylinders, ...gas.cylinders]}
            : each,
        )
      : [...joined, gas];
  }, []);

export const kitFrom = (old: OldKit, profileMixIds: Set<string>): Kit => {
  const {diverId, sacBottom, sacDeco, gfLow, gfHigh} = old;
  const [bottom, ...deco] = old.gases.map(
    ({cylinder, startPressureBar, ...gas}): CarriedGas => ({
      ...gas,
      isTravel: gas.id === old.travelGasId,
      cylinders: [{...cylinderFrom(cylinder), startPressureBar}],
    }),
  );
  return {
    diverId,
    sacBottom,
    sacDeco,
    gfLow,
    gfHigh,
    maxEndM: null,
    rebreather: null,
    gases: [bottom, ...joinCylinders(deco, profileMixIds)],
  };
};
