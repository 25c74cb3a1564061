import type {Dive} from '../../models/dive';
import {isDived} from '../../models/dived';
import {type DiverProfile, mixesOf, NO_PROFILE_ID} from '../../models/diver';
import type {GasMix} from '../../models/gas';
import {type Library, upsert} from '../../models/library';
import {kitFromProfile} from '../../models/profile-fill';
import {withEntriesOf} from '../../models/refill';
import {withMixesOf} from '../../models/same-mixes';
import {
  isOnTeam,
  memberOf,
  mentions,
  withDiverId,
  withKit,
  withoutDiver,
} from '../../models/team';
import type {Edit} from '../library';

/** The mixes that remain once this diver's own are taken out. */
const othersGases = ({divers, gases}: Library, diverId: string) =>
  gases.filter(gas => {
    const owners = divers.filter(diver => diver.gasIds.includes(gas.id));
    return owners.length !== 1 || owners[0].id !== diverId;
  });

/**
 * A new profile takes over what was planned under `formerId`. The first one is
 * the user's own, and so takes over what they planned without one.
 */
export const saveDiver =
  (diver: DiverProfile, mixes: GasMix[], formerId?: string): Edit =>
  library => {
    const {divers, dives} = library;
    const fromId = formerId ?? (divers.length ? null : NO_PROFILE_ID);
    return {
      divers: upsert(divers, [
        {...diver, name: diver.name.trim(), gasIds: mixes.map(mix => mix.id)},
      ]),
      gases: upsert(othersGases(library, diver.id), mixes),
      ...(fromId !== null &&
        dives.some(dive => mentions(dive, fromId)) && {
          dives: dives.map(dive => withDiverId(dive, fromId, diver.id)),
        }),
    };
  };

export interface Heir {
  diver: DiverProfile;
  /** Dives the planned mixes with their own cylinders, SAC and GFs. */
  bringsOwnKit: boolean;
}

/** Their record as dived stays if a buddy has no other. */
const leftBy = (dive: Dive, diverId: string): Dive => {
  const left = withoutDiver(dive, diverId);
  return isDived(left) ? left : {...left, dived: dive.dived};
};

/** An heir who is on the dive already keeps their own place. What was dived stays as it was. */
const handedOver = (
  dive: Dive,
  diverId: string,
  {diver, bringsOwnKit}: Heir,
  gases: GasMix[],
) => {
  if (isOnTeam(dive, diver.id)) {
    return leftBy(dive, diverId);
  }
  const handed = withDiverId(dive, diverId, diver.id);
  if (!bringsOwnKit || isDived(dive)) {
    return handed;
  }
  const member = memberOf(handed, diver.id);
  const planned = handed.team[member];
  const own = withMixesOf(
    kitFromProfile(diver, gases),
    planned,
    mixesOf(diver, gases),
    dive.options.units,
  );
  return withKit(handed, member, withEntriesOf(own, planned));
};

/** A diver who is on any dive needs an heir to take those dives over. */
export const deleteDiver =
  (diverId: string, heir?: Heir): Edit =>
  library => ({
    divers: library.divers.filter(diver => diver.id !== diverId),
    gases: othersGases(library, diverId),
    dives: library.dives.map(dive => {
      if (!isOnTeam(dive, diverId)) {
        return mentions(dive, diverId) ? leftBy(dive, diverId) : dive;
      }
      if (!heir) {
        throw new Error('The diver is in use');
      }
      return handedOver(dive, diverId, heir, library.gases);
    }),
  });
