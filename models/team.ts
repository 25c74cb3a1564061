import type {Dive, Kit} from './dive';
import type {CarriedGas, GasMix} from './gas';
import {upsert} from './library';

/** The lead diver, then the buddies. Results come in the same order. */
export const teamOf = (dive: Dive): Kit[] => [dive, ...dive.buddies];

export const isOnTeam = (dive: Dive, diverId: string): boolean =>
  teamOf(dive).some(kit => kit.diverId === diverId);

/** Whoever is on the team did not sit the dive out. */
const withTeam = (dive: Dive, [lead, ...buddies]: Kit[]): Dive => {
  const next = {...dive, ...lead, buddies};
  return {...next, satOutIds: dive.satOutIds.filter(id => !isOnTeam(next, id))};
};

export const withKit = (dive: Dive, member: number, change: Partial<Kit>) =>
  withTeam(
    dive,
    teamOf(dive).map((kit, i) => (i === member ? {...kit, ...change} : kit)),
  );

export const withBuddy = (dive: Dive, kit: Kit): Dive =>
  withTeam(dive, [...teamOf(dive), kit]);

/** Without the lead, the first buddy leads. */
export const withoutMember = (dive: Dive, member: number): Dive =>
  withTeam(
    dive,
    teamOf(dive).filter((_, index) => index !== member),
  );

/** A kit's gas fields for these gases, of which the first is the bottom gas. */
export const carrying = (gases: CarriedGas[], travelGasId: string | null) => {
  const [bottomGasId, ...decoGasIds] = gases.map(gas => gas.id);
  return {
    gases,
    bottomGasId,
    decoGasIds,
    travelGasId: decoGasIds.find(id => id === travelGasId) ?? null,
  };
};

export const withoutGas = (kit: Kit, gasId: string) =>
  carrying(
    kit.gases.filter(gas => gas.id !== gasId),
    kit.travelGasId,
  );

/** Adds or changes a gas. As bottom gas it takes the place of the one there. */
export const withGas = (
  kit: Kit,
  gas: CarriedGas,
  role: GasMix['role'],
  isTravel: boolean,
) => {
  const others = kit.gases.slice(1).filter(each => each.id !== gas.id);
  const otherTravelId = kit.travelGasId === gas.id ? null : kit.travelGasId;
  return role === 'bottom'
    ? carrying([{...gas, switchDepthM: null}, ...others], otherTravelId)
    : carrying(upsert(kit.gases, [gas]), isTravel ? gas.id : otherTravelId);
};
