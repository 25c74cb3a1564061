import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import type {GasMix} from '../../models/gas';
import {type Library, upsert} from '../../models/library';
import {isOnTeam, withKit, withoutMember} from '../../models/team';
import type {Edit} from '../library';

/** The mixes that remain once this diver's own are taken out. */
const othersGases = ({divers, gases}: Library, diverId: string) =>
  gases.filter(gas => {
    const owners = divers.filter(diver => diver.gasIds.includes(gas.id));
    return owners.length !== 1 || owners[0].id !== diverId;
  });

export const saveDiver =
  (diver: DiverProfile, mixes: GasMix[]): Edit =>
  library => ({
    divers: upsert(library.divers, [
      {...diver, name: diver.name.trim(), gasIds: mixes.map(mix => mix.id)},
    ]),
    gases: upsert(othersGases(library, diver.id), mixes),
  });

/** The dive keeps its gases and GFs, unless the heir already has their own on it. */
const handedOver = (dive: Dive, diverId: string, heirId: string) => {
  const member = dive.team.findIndex(kit => kit.diverId === diverId);
  return isOnTeam(dive, heirId)
    ? withoutMember(dive, member)
    : withKit(dive, member, {diverId: heirId});
};

/** A diver who is on any dive needs an heir to take those dives over. */
export const deleteDiver =
  (diverId: string, heirId?: string): Edit =>
  library => ({
    divers: library.divers.filter(diver => diver.id !== diverId),
    gases: othersGases(library, diverId),
    dives: library.dives.map(dive => {
      if (dive.offTeam.some(each => each.diverId === diverId)) {
        return {
          ...dive,
          offTeam: dive.offTeam.filter(each => each.diverId !== diverId),
        };
      }
      if (!isOnTeam(dive, diverId)) {
        return dive;
      }
      if (!heirId) {
        throw new Error('The diver is in use');
      }
      return handedOver(dive, diverId, heirId);
    }),
  });
