import type {Kit} from './dive';
import {mixesOf, newAir, type DiverProfile} from './diver';
import type {CarriedGas, Cylinder, GasMix} from './gas';
import {MOST} from './limits';
import {carrying} from './team';

export const carry = (
  {id, name, o2Pct, hePct}: Omit<GasMix, 'role' | 'cylinder'>,
  cylinder: Cylinder,
): CarriedGas => ({
  id,
  name,
  o2Pct,
  hePct,
  cylinder,
  startPressureBar: null,
  switchDepthM: null,
});

/** What choosing a diver fills in: their first bottom mix and their deco mixes. */
export const kitFromProfile = (diver: DiverProfile, gases: GasMix[]): Kit => {
  const mixes = mixesOf(diver, gases);
  const bottom = mixes.find(mix => mix.role === 'bottom') ?? newAir();
  const deco = mixes
    .filter(mix => mix.role === 'deco')
    .slice(0, MOST.decoGases)
    .map(mix => carry(mix, mix.cylinder ?? diver.cylinder));
  return {
    diverId: diver.id,
    sacBottom: diver.sacBottom,
    sacDeco: diver.sacDeco,
    gfLow: diver.gfLow,
    gfHigh: diver.gfHigh,
    ...carrying([carry(bottom, diver.cylinder), ...deco], null),
  };
};

const filledFigures = (kit: Kit) =>
  [
    kit.sacBottom,
    kit.sacDeco,
    kit.gfLow,
    kit.gfHigh,
    ...kit.gases.flatMap(({o2Pct, hePct, cylinder}) => [
      o2Pct,
      hePct,
      cylinder.volumeL,
      cylinder.workingPressureBar,
      cylinder.reserveBar,
    ]),
  ].join();

export const differsFromProfile = (
  kit: Kit,
  diver: DiverProfile,
  gases: GasMix[],
): boolean =>
  filledFigures(kit) !== filledFigures(kitFromProfile(diver, gases));
