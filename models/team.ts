import type {Dive, OffTeam} from './dive';
import type {Kit} from './kit';
import type {Level} from './levels';

/** A diver's place in the team, or -1. */
export const memberOf = (dive: Dive, diverId: string): number =>
  dive.team.findIndex(kit => kit.diverId === diverId);

export const isOnTeam = (dive: Dive, diverId: string): boolean =>
  memberOf(dive, diverId) >= 0;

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

/** Without the lead, the first buddy leads. */
export const withoutMember = (dive: Dive, member: number): Dive =>
  withTeam(
    dive,
    dive.team.filter((_, index) => index !== member),
  );

/** The dive with each diver's id replaced wherever it occurs. No two may get the same. */
export const withDiverIds = (
  dive: Dive,
  idFor: (diverId: string) => string,
): Dive => {
  const rekeyed = <T extends {diverId: string | null}>(record: T): T => ({
    ...record,
    diverId: record.diverId && idFor(record.diverId),
  });
  const withLevelIds = <T extends {levels: Level[]}>(record: T): T => ({
    ...record,
    levels: record.levels.map(level => ({
      ...level,
      gasIds: Object.fromEntries(
        Object.entries(level.gasIds).map(([id, gasId]) => [idFor(id), gasId]),
      ),
    })),
  });
  return {
    ...withLevelIds(dive),
    team: dive.team.map(rekeyed),
    offTeam: dive.offTeam.map(each => ({
      ...rekeyed(each),
      kit: each.kit && rekeyed(each.kit),
    })),
    dived: dive.dived.map(entry =>
      rekeyed('levels' in entry ? withLevelIds(entry) : entry),
    ),
  };
};

/** The same for one diver. `toId` must not be on the dive. */
export const withDiverId = (dive: Dive, fromId: string, toId: string): Dive =>
  withDiverIds(dive, id => (id === fromId ? toId : id));
