import type {Dive, OffTeam} from './dive';
import type {Kit} from './kit';

/** A diver's place in the team, or -1. */
export const memberOf = (dive: Dive, diverId: string): number =>
  dive.team.findIndex(kit => kit.diverId === diverId);

export const isOnTeam = (dive: Dive, diverId: string): boolean =>
  memberOf(dive, diverId) >= 0;

/** On the team, off it, or as dived. */
export const mentions = ({team, offTeam, dived}: Dive, diverId: string) =>
  [...team, ...offTeam, ...dived].some(each => each.diverId === diverId);

export type Part = 'listed' | OffTeam['part'];

/** Someone unlisted is assumed to have dived as the lead did, never to be clean. */
export const partIn = (dive: Dive, diverId: string): Part =>
  isOnTeam(dive, diverId)
    ? 'listed'
    : dive.offTeam.find(each => each.diverId === diverId)?.part ?? 'assumed';

export const withTeam = (dive: Dive, team: Kit[]): Dive => ({
  ...dive,
  team,
  offTeam: dive.offTeam.filter(({diverId}) =>
    team.every(kit => kit.diverId !== diverId),
  ),
});

export const withKit = (dive: Dive, member: number, change: Partial<Kit>) =>
  withTeam(
    dive,
    dive.team.map((kit, i) => (i === member ? {...kit, ...change} : kit)),
  );

export const withBuddy = (dive: Dive, kit: Kit): Dive =>
  withTeam(dive, [...dive.team, kit]);

/** What a diver had entered when they left the team. */
export const kitLeftBy = (dive: Dive, diverId: string): Kit | null =>
  dive.offTeam.find(each => each.diverId === diverId)?.kit ?? null;

/** Says what someone did instead, and keeps their entries. The team must have another diver. */
export const withPart = (
  dive: Dive,
  diverId: string,
  part: OffTeam['part'],
  fallbackKit: Kit | null = null,
): Dive => {
  const isOther = (each: {diverId: string}) => each.diverId !== diverId;
  const kit =
    dive.team[memberOf(dive, diverId)] ??
    kitLeftBy(dive, diverId) ??
    fallbackKit;
  return {
    ...dive,
    team: dive.team.filter(isOther),
    offTeam: [...dive.offTeam.filter(isOther), {diverId, part, kit}],
  };
};

export const withLead = (dive: Dive, member: number): Dive =>
  withTeam(dive, [
    dive.team[member],
    ...dive.team.filter((_, index) => index !== member),
  ]);

/** The dive with each diver's id replaced wherever it occurs. No two may get the same. */
export const withDiverIds = (
  dive: Dive,
  idFor: (diverId: string) => string,
): Dive => {
  const rekeyed = <T extends {diverId: string | null}>(record: T): T => ({
    ...record,
    diverId: record.diverId && idFor(record.diverId),
  });
  return {
    ...dive,
    levels: dive.levels.map(level => ({
      ...level,
      gasIds: Object.fromEntries(
        Object.entries(level.gasIds).map(([id, gasId]) => [idFor(id), gasId]),
      ),
    })),
    team: dive.team.map(rekeyed),
    offTeam: dive.offTeam.map(each => ({
      ...rekeyed(each),
      kit: each.kit && rekeyed(each.kit),
    })),
    dived: dive.dived.map(rekeyed),
  };
};

/** The dive with no trace of a diver. The team must have another. */
export const withoutDiver = (dive: Dive, diverId: string): Dive => {
  const isOther = (each: {diverId: string | null}) => each.diverId !== diverId;
  return {
    ...dive,
    levels: dive.levels.map(level => ({
      ...level,
      gasIds: Object.fromEntries(
        Object.entries(level.gasIds).filter(([id]) => id !== diverId),
      ),
    })),
    team: dive.team.filter(isOther),
    offTeam: dive.offTeam.filter(isOther),
    dived: dive.dived.filter(isOther),
  };
};

/** Hands one diver's place to another who is not on the team. Their own record as dived stays. */
export const withDiverId = (dive: Dive, fromId: string, toId: string): Dive => {
  if (fromId === toId || !mentions(dive, fromId)) {
    return dive;
  }
  const handed = withDiverIds(withoutDiver(dive, toId), id =>
    id === fromId ? toId : id,
  );
  return dive.dived.some(entry => entry.diverId === toId)
    ? {...handed, dived: withoutDiver(dive, fromId).dived}
    : handed;
};
