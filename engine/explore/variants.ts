import {dequal} from 'dequal';
import type {Dive} from '../../models/dive';
import {withTeam} from '../../models/team';

/** What a variant may change. Its start is always the dive's, so all begin on the same tissues. */
export type Variant = Pick<Dive, 'levels' | 'team' | 'options'>;

/** A comparison's columns: pinned variants, and one null for the dive as it is now. */
export type Lineup = (Variant | null)[];

export const MAX_VARIANTS = 3;

const variantOf = ({levels, team, options}: Variant): Variant => ({
  levels,
  team,
  options,
});

export const withVariant = (dive: Dive, variant: Variant): Dive =>
  withTeam({...dive, ...variantOf(variant)}, variant.team);

/** The dive takes the column of a pinned variant that it equals, so that no plan stands twice. */
export const distinctLineup = (lineup: Lineup, dive: Dive): Lineup => {
  const same = lineup.find(each => dequal(each, variantOf(dive)));
  return same
    ? lineup.filter(Boolean).map(each => (each === same ? null : each))
    : lineup;
};

/** Keeps the dive in its column, and opens another for what it is changed into. */
export const pinning = (lineup: Lineup, dive: Dive): Lineup => [
  ...lineup.map(each => each ?? variantOf(dive)),
  null,
];

/** The dive becomes this column's variant, and what it was stays pinned. */
export const adopting = (lineup: Lineup, dive: Dive, column: number): Lineup =>
  lineup.map((each, index) =>
    index === column ? null : each ?? variantOf(dive),
  );

/** One diver's GFs would hardly show on a shared schedule, so there all get them. */
export const gradientVariant = (
  dive: Dive,
  member: number,
  {gfLow, gfHigh}: {gfLow: number; gfHigh: number},
): Variant => ({
  ...variantOf(dive),
  team: dive.team.map((kit, index) =>
    dive.options.sharedSchedule || index === member
      ? {...kit, gfLow, gfHigh}
      : kit,
  ),
});

export const isInLineup = (lineup: Lineup, dive: Dive, variant: Variant) =>
  lineup.some(each => dequal(each ?? variantOf(dive), variant));
