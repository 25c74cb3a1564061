import {originOf} from '../../models/copies';
import {
  type DiverProfile,
  newAir,
  newDiver,
  NO_PROFILE_ID,
} from '../../models/diver';
import {byId, type Library} from '../../models/library';
import {withDiverId} from '../../models/team';
import type {Choices} from './choices';
import {diverIdsOn} from './some-trips';

const unnamedKits = ({dives}: Library) =>
  dives.flatMap(({tripId, team}) =>
    team
      .filter(kit => kit.diverId === NO_PROFILE_ID)
      .map(kit => ({tripId, kit})),
  );

/**
 * A sender with no profile gets one, so that they can be asked about like any
 * diver. Its ids come from their trips, since all such senders share their own.
 */
export const withSenderNamed = (sent: Library, name: string): Library => {
  const unnamed = unnamedKits(sent);
  if (unnamed.length === 0) {
    return sent;
  }
  const [id, ...aliasIds] = new Set(
    unnamed.map(({tripId}) => `${NO_PROFILE_ID}-${originOf(tripId)}`),
  );
  const {sacBottom, sacDeco, gfLow, gfHigh} = unnamed[0].kit;
  const air = {...newAir(), id};
  const diver = {
    ...newDiver(name, [air], sent.settings.units),
    id,
    aliasIds,
    sacBottom,
    sacDeco,
    gfLow,
    gfHigh,
  };
  return {
    ...sent,
    dives: sent.dives.map(dive => withDiverId(dive, NO_PROFILE_ID, id)),
    divers: [diver, ...sent.divers],
    gases: [air, ...sent.gases],
  };
};

/**
 * The first profile is taken for the user's own. So before a file's divers arrive,
 * one who has planned without gets theirs, and those dives go on counting for them.
 */
export const withOwnerNamed = (here: Library, sent: Library, name: string) =>
  here.divers.length === 0 &&
  sent.divers.length > 0 &&
  unnamedKits(sent).length === 0
    ? withSenderNamed(here, name)
    : here;

export interface DiverMatches {
  /** This phone's diver for an id in the file. No two ids have the same one. */
  matches: Map<string, DiverProfile>;
  /** The file's ids that were recognised without asking. */
  knownIds: Set<string>;
  /** This phone's divers who are nobody in the file. */
  unmatched: DiverProfile[];
}

/** By id, then by what either phone was once told, and then by the user's answers. */
export const matchDivers = (
  here: DiverProfile[],
  sent: Library,
  {sameAs}: Choices,
): DiverMatches => {
  const unmatched = byId(here);
  const matches = new Map<string, DiverProfile>();
  const match = (sentId: string, hereId?: string | null) => {
    const diver = hereId && !matches.has(sentId) && unmatched.get(hereId);
    if (diver) {
      matches.set(sentId, diver);
      unmatched.delete(diver.id);
    }
  };
  const ownerIds = new Map(
    here.flatMap(({id, aliasIds}) => aliasIds.map(alias => [alias, id])),
  );
  const sentIds = new Set([
    ...sent.divers.map(diver => diver.id),
    ...sent.dives.flatMap(diverIdsOn),
  ]);

  sentIds.forEach(id => match(id, id));
  sentIds.forEach(id => match(id, ownerIds.get(id)));
  for (const {id, aliasIds} of sent.divers) {
    aliasIds.forEach(alias => match(id, ownerIds.get(alias) ?? alias));
  }
  const knownIds = new Set(matches.keys());
  sent.divers.forEach(({id}) => match(id, sameAs.get(id)));
  return {matches, knownIds, unmatched: [...unmatched.values()]};
};
