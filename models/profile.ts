import {type DiverProfile, mixesOf, newAir} from './diver';
import {
  type CarriedGas,
  type Cylinder,
  type GasMix,
  type GasRole,
  isSameMix,
  unfilled,
} from './gas';
import {newId} from './ids';
import type {Kit} from './kit';

/** A diver with their mixes, which are stored apart. */
export interface Profile {
  diver: DiverProfile;
  mixes: GasMix[];
}

export const profileOf = (diver: DiverProfile, gases: GasMix[]): Profile => ({
  diver,
  mixes: mixesOf(diver, gases),
});

/** The bottom gas or diluent of a new dive. */
export const defaultMix = (mixes: GasMix[]) =>
  mixes.find(mix => mix.role === 'bottom');

/** A bottom mix that is first is the default. */
export const withFirst = (mixes: GasMix[], id: string | undefined) => [
  ...mixes.filter(mix => mix.id === id),
  ...mixes.filter(mix => mix.id !== id),
];

/** The back gas, and then its stages. */
export const bottomCylinders = ({diver, mixes}: Profile): Cylinder[] => [
  diver.cylinder,
  ...(defaultMix(mixes)?.cylinders ?? []),
];

export const withBottomCylinders = (
  {diver, mixes}: Profile,
  [cylinder, ...stages]: Cylinder[],
): Profile => ({
  diver: {...diver, cylinder},
  mixes: mixes.map(mix =>
    mix.role === 'bottom'
      ? {...mix, cylinders: mix === defaultMix(mixes) ? stages : []}
      : mix,
  ),
});

/** The stages stay with whichever mix is now the default. */
export const withMixes = (profile: Profile, mixes: GasMix[]): Profile =>
  withBottomCylinders({...profile, mixes}, bottomCylinders(profile));

export const asProfileMix = (gas: CarriedGas, role: GasRole): GasMix =>
  role === 'deco'
    ? {...gas, role, cylinders: gas.cylinders.map(unfilled)}
    : {
        ...newAir(),
        id: gas.id,
        name: gas.name,
        o2Pct: gas.o2Pct,
        hePct: gas.hePct,
      };

/** The profile that would fill in this kit. Its other bottom mixes stay. */
export const profileWithKit = ({diver, mixes}: Profile, kit: Kit): Profile => {
  const {sacBottom, sacDeco, gfLow, gfHigh, maxEndM, rebreather} = kit;
  const unused = new Set(mixes);
  const carried = kit.gases.map((gas, index) => {
    const role = index ? 'deco' : 'bottom';
    const own = [...unused].find(
      mix => mix.role === role && isSameMix(mix, gas),
    );
    own && unused.delete(own);
    return asProfileMix({...gas, id: own?.id ?? newId()}, role);
  });
  return withBottomCylinders(
    {
      diver: {
        ...diver,
        sacBottom,
        sacDeco,
        gfLow,
        gfHigh,
        maxEndM,
        rebreather: rebreather && {
          ...rebreather,
          oxygenCylinder: {
            ...rebreather.oxygenCylinder,
            startPressureBar: null,
          },
        },
      },
      mixes: [...carried, ...[...unused].filter(mix => mix.role === 'bottom')],
    },
    kit.gases[0].cylinders.map(unfilled),
  );
};

/** Whether a kit has a switch depth, a travel gas or a name that its profile lacks. */
export const hasMoreThanProfile = ({gases}: Kit, {mixes}: Profile): boolean =>
  gases.some(gas =>
    mixes.every(
      mix =>
        !isSameMix(mix, gas) ||
        mix.name !== gas.name ||
        mix.switchDepthM !== gas.switchDepthM ||
        mix.isTravel !== gas.isTravel,
    ),
  );
