import type {Dive, Kit} from './dive';
import type {CarriedGas} from './gas';

/** The lead diver, then the buddies. Results come in the same order. */
export const teamOf = (dive: Dive): Kit[] => [dive, ...dive.buddies];

export const withKit = (
  dive: Dive,
  member: number,
  change: Partial<Kit>,
): Dive =>
  member === 0
    ? {...dive, ...change}
    : {
        ...dive,
        buddies: dive.buddies.map((kit, index) =>
          index === member - 1 ? {...kit, ...change} : kit,
        ),
      };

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
