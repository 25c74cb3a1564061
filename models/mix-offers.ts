import type {UnitSystem} from '../format/units';
import {newAir} from './diver';
import {
  type CarriedGas,
  type GasMix,
  isSameMix,
  type Mix,
  type NamedMix,
  unfilled,
} from './gas';
import {distinctMixes} from './same-mixes';
import {largeStage, smallStage, STANDARD_MIXES} from './standards';

/** A standard mix, or one from the diver's profile. */
export type MixOffer = NamedMix & Pick<GasMix, 'role'> & Partial<GasMix>;

/** The standard mixes keep their places, under the diver's own names and roles. */
export const mixOffers = (ownMixes: GasMix[]): MixOffer[] => [
  ...STANDARD_MIXES.map(
    mix =>
      ownMixes.find(own => own.role === mix.role && isSameMix(own, mix)) ?? {
        ...mix,
        name: '',
      },
  ),
  ...ownMixes,
];

export const bottomOffers = (ownMixes: GasMix[]): MixOffer[] =>
  distinctMixes(mixOffers(ownMixes).filter(mix => mix.role === 'bottom'));

/** A deco mix in the diver's own cylinders for it, or else in a small stage. */
const newDecoMix = (
  offer: Mix & Partial<GasMix>,
  units: UnitSystem,
  stage = smallStage(units),
): GasMix => {
  const blank = newAir();
  const own = offer.role === 'deco' ? offer.cylinders : undefined;
  return {
    ...blank,
    ...offer,
    id: blank.id,
    role: 'deco',
    cylinders: own?.length ? own : [stage],
  };
};

/** Where a gas of the user's own starts: the first usual deco mix that they lack. */
export const nextDecoMix = (had: Mix[], units: UnitSystem): GasMix => {
  const o2Pct = [50, 100, 80].find(pct => had.every(mix => mix.o2Pct !== pct));
  return newDecoMix({o2Pct: o2Pct ?? 50, hePct: 0}, units);
};

/**
 * What can be added beside `bottom`. Over trimix a richer bottom mix serves for
 * deco or travel, and on the loop any serves as deep bailout. A mix that is in
 * `had` comes as one more cylinder like its last.
 */
export const decoOffers = (
  {
    bottom,
    had,
    isLoop,
  }: {bottom: Mix; had: (CarriedGas | GasMix)[]; isLoop: boolean},
  ownMixes: GasMix[],
  units: UnitSystem,
): GasMix[] => {
  const deco = mixOffers(ownMixes)
    .filter(mix => mix.role === 'deco')
    .map(mix => newDecoMix(mix, units));
  const deep = bottomOffers(ownMixes)
    .filter(mix => isLoop || (bottom.hePct > 0 && mix.o2Pct > bottom.o2Pct))
    .map(mix => newDecoMix(mix, units, isLoop ? largeStage(units) : undefined));
  const hasTravel = had.some(gas => gas.isTravel);
  const again = had.map(({o2Pct, hePct, cylinders}) =>
    newDecoMix(
      {o2Pct, hePct},
      units,
      unfilled(cylinders[cylinders.length - 1] ?? smallStage(units)),
    ),
  );
  return distinctMixes([...deco, ...deep, ...again]).map(
    mix =>
      again.find(each => isSameMix(each, mix)) ?? {
        ...mix,
        isTravel: mix.isTravel && !hasTravel,
      },
  );
};
