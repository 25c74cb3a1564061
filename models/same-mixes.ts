import type {UnitSystem} from '../format/units';
import {
  type CarriedGas,
  filled,
  type GasMix,
  isSameMix,
  type Mix,
  withMix,
} from './gas';
import {newId} from './ids';
import type {Kit} from './kit';
import {LIMITS} from './limits';
import {smallStage} from './standards';

const fractionsOf = ({o2Pct, hePct}: Mix): Mix => ({o2Pct, hePct});

export const distinctMixes = <M extends Mix>(mixes: M[]): M[] =>
  mixes.filter(
    (mix, index) => mixes.findIndex(each => isSameMix(each, mix)) === index,
  );

/** What a diver would breathe on open circuit, the bottom gas first. */
const openCircuitGases = ({gases, rebreather}: Kit) =>
  rebreather && !rebreather.isDiluentBailout && gases.length > 1
    ? gases.slice(1).sort((a, b) => a.o2Pct - b.o2Pct)
    : gases;

/** A loop's bailout and an open-circuit diver's gases stand for one another. */
const gasesToMatch = ({rebreather}: Kit, lead: Kit) => {
  const open = openCircuitGases(lead);
  if (!rebreather) {
    return distinctMixes(open);
  }
  const gases = rebreather.isDiluentBailout
    ? distinctMixes([lead.gases[0], ...open])
    : [lead.gases[0], ...distinctMixes(open)];
  return gases.slice(0, 1 + LIMITS.decoGases);
};

export const hasMixesOf = (kit: Kit, lead: Kit): boolean => {
  const [bottom, ...deco] = gasesToMatch(kit, lead);
  const own = distinctMixes(kit.gases.slice(1));
  return (
    isSameMix(kit.gases[0], bottom) &&
    own.length === deco.length &&
    deco.every(gas => own.some(each => isSameMix(each, gas)))
  );
};

/**
 * The lead's mixes, and none of the lead's cylinders. A deco mix goes in what the
 * diver has for it on this dive or in `ownMixes`, else in a cylinder that the
 * change frees, else in a small stage.
 */
export const withMixesOf = (
  kit: Kit,
  lead: Kit,
  ownMixes: GasMix[],
  units: UnitSystem,
): Kit => {
  const [bottom, ...wanted] = gasesToMatch(kit, lead);
  const [back, ...carried] = kit.gases;
  const freed = carried.filter(gas => !wanted.some(mix => isSameMix(mix, gas)));
  const hasTravel = carried.some(gas => gas.isTravel && !freed.includes(gas));
  const cylindersFor = (mix: Mix) =>
    ownMixes
      .find(
        own =>
          own.role === 'deco' && own.cylinders.length && isSameMix(own, mix),
      )
      ?.cylinders.map(filled) ??
    freed.shift()?.cylinders ?? [filled(smallStage(units))];

  const deco = wanted.flatMap((gas): CarriedGas[] => {
    const isTravel = gas.isTravel && !hasTravel;
    const [own, ...more] = carried.filter(each => isSameMix(each, gas));
    return own
      ? [{...own, isTravel: own.isTravel || isTravel}, ...more]
      : [
          {
            ...gas,
            id: newId(),
            name: '',
            isTravel,
            cylinders: cylindersFor(gas),
          },
        ];
  });
  return {
    ...kit,
    gases: [
      withMix(back, fractionsOf(bottom)),
      ...deco.slice(0, LIMITS.decoGases),
    ],
  };
};
