import {dequal} from 'dequal';
import {chainOf, type TripDive} from '../../engine';
import {originOf} from '../../models/copies';
import type {Dive, DiveStart} from '../../models/dive';
import {isSameButForNumber} from '../../models/free-name';
import {byId, groupedBy, type Records} from '../../models/library';
import type {Trip} from '../../models/trip';
import {countingIn} from './alternatives';

/** What a comparison looks up on this phone, or in the file. */
export const sideOf = ({trips, dives}: Records) => ({
  dives: byId(dives),
  counting: countingIn(trips),
  chainOf: (trip: Trip) => chainOf(trip, {trips, dives}),
});

type Compared = [Trip, ReturnType<typeof sideOf>];

export interface DiveDifference {
  /** `lostHere` is no disagreement: the trip lists it, and storage has lost it. */
  kind: 'changed' | 'onlySent' | 'onlyHere' | 'lostHere';
  here?: Dive;
  sent?: Dive;
  /** Its place in the file's trip, or in this phone's if it is only here. */
  index: number;
}

export interface TripComparison {
  here: Trip;
  /** This phone's id for each of the file's dives that both trips list. */
  hereIds: Map<string, string>;
  details: ('name' | 'date' | 'site' | 'order' | 'alternatives')[];
  dives: DiveDifference[];
}

const pairIds = (here: Trip, sent: Trip) => {
  const free = groupedBy(here.diveIds, originOf);
  return new Map(
    sent.diveIds.flatMap(id => {
      const hereId = free.get(originOf(id))?.shift();
      return hereId ? [[id, hereId]] : [];
    }),
  );
};

const detailsOf = (
  [here, onPhone]: Compared,
  [sent, inFile]: Compared,
  sharedIds: Set<string>,
) => {
  const differ = (...keys: (keyof Trip)[]) =>
    keys.some(key => !dequal(here[key], sent[key]));
  const hereOrder = here.diveIds.filter(id => sharedIds.has(id));
  const details: (TripComparison['details'][number] | false)[] = [
    // A name that was taken is numbered on arrival.
    !isSameButForNumber(here.name, sent.name) && 'name',
    differ('startDate', 'dayStartMin') && 'date',
    differ('elevationM', 'arrival', 'highestPointM') && 'site',
    !dequal(hereOrder, [...sharedIds]) && 'order',
    // Of two alternatives, only the one that lists the other was changed for it.
    (here.alternativeIds.some(inFile.counting(sent)) ||
      sent.alternativeIds.some(onPhone.counting(here))) &&
      'alternatives',
  ];
  return details.filter(detail => detail !== false);
};

/** As much as today's rules add to a run time of format 1, with the longest safety stop. */
const UPGRADE_SLACK_MIN = 10;

/** The upgrade found no time for a morning whose trip, or an earlier dive, was lost. */
const isSameMorning = (here: DiveStart, {startMin, previous}: TripDive) =>
  here.kind === 'interval' &&
  (!previous ||
    Math.abs(startMin - previous.endMin - here.intervalMin) <=
      UPGRADE_SLACK_MIN);

export const compareTrips = (
  mine: Compared,
  theirs: Compared,
): TripComparison => {
  const [here, {dives: hereDives}] = mine;
  const [sent, {dives: sentDives, chainOf: chainInFile}] = theirs;
  const hereIds = pairIds(here, sent);
  const sharedIds = new Set(hereIds.values());

  const inFile = sent.diveIds.flatMap((id, index): DiveDifference[] => {
    const hereId = hereIds.get(id);
    const pair = {here: hereDives.get(hereId ?? ''), sent: sentDives.get(id)};
    if (hereId && !pair.sent) {
      return [];
    }
    if (!pair.here) {
      return [{kind: hereId ? 'lostHere' : 'onlySent', ...pair, index}];
    }
    const {start} = pair.here;
    const hasSameTime =
      sent.changedAt === null &&
      start.kind !== pair.sent?.start.kind &&
      isSameMorning(start, chainInFile(sent).diveAt(index));
    const asHere = {id: hereId, tripId: here.id, ...(hasSameTime && {start})};
    return dequal(pair.here, {...pair.sent, ...asHere})
      ? []
      : [{kind: 'changed', ...pair, index}];
  });
  const onlyHere = here.diveIds.flatMap((id, index): DiveDifference[] =>
    sharedIds.has(id)
      ? []
      : [{kind: 'onlyHere', here: hereDives.get(id), index}],
  );
  return {
    here,
    hereIds,
    details: detailsOf(mine, theirs, sharedIds),
    dives: [...inFile, ...onlyHere],
  };
};

export const disagreements = ({details, dives}: TripComparison): number =>
  details.length + dives.filter(dive => dive.kind !== 'lostHere').length;
