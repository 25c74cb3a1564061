import {surfacingMin} from '../../models/clock';
import {planFollowed} from './followed';
import {divesBefore, type TripDive} from './trip-dive';

export interface ScrubberUse {
  diverId: string;
  /** What is left of the fill would not last for this dive. */
  needsRepack: boolean;
  /** Of the fill, at the end of this dive. */
  usedMin: number;
  scrubberMin: number;
}

const scrubberAfter = (
  before: ScrubberUse | null,
  tripDive: TripDive,
  diverId: string,
): ScrubberUse | null => {
  const {team = [], offTeam = []} = tripDive.dive ?? {};
  const kit =
    team.find(each => each.diverId === diverId) ??
    offTeam.find(each => each.diverId === diverId && each.part === 'ownGases')
      ?.kit;
  const followed = planFollowed(tripDive, diverId);
  if (!kit?.rebreather || !followed) {
    return before;
  }
  const {scrubberMin} = kit.rebreather;
  const diveMin = surfacingMin(0, followed.totalRunTimeMin);
  const sumMin = (before?.usedMin ?? 0) + diveMin;
  const needsRepack = before !== null && sumMin > scrubberMin;
  const usedMin = needsRepack ? diveMin : sumMin;
  return {diverId, needsRepack, usedMin, scrubberMin};
};

/** For each diver on a loop. A trip starts on a fresh fill, and no dive starts on one that would run out. */
export const scrubbersOn = (tripDive: TripDive): ScrubberUse[] =>
  (tripDive.dive?.team ?? [])
    .filter(kit => kit.rebreather && planFollowed(tripDive, kit.diverId))
    .flatMap(
      ({diverId}) =>
        [...divesBefore(tripDive), tripDive].reduce<ScrubberUse | null>(
          (before, each) => scrubberAfter(before, each, diverId),
          null,
        ) ?? [],
    );
