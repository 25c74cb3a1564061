import type {Dive, OffTeam} from './dive';
import type {Kit} from './kit';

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
