import {dequal} from 'dequal';
import {originOf} from '../../models/copies';
import type {Dive} from '../../models/dive';
import {isSameButForNumber} from '../../models/free-name';
import {groupedBy} from '../../models/library';
import type {Trip} from '../../models/trip';

type DivesById = Map<string, Dive>;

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
  details: ('name' | 'date' | 'site' | 'order')[];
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

const detailsOf = (here: Trip, sent: Trip, sharedIds: Set<string>) => {
  const differ = (...keys: (keyof Trip)[]) =>
    keys.some(key => !dequal(here[key], sent[key]));
  const hereOrder = here.diveIds.filter(id => sharedIds.has(id));
  const details: (TripComparison['details'][number] | false)[] = [
    // A name that was taken is numbered on arrival.
    !isSameButForNumber(here.name, sent.name) && 'name',
    differ('startDate', 'dayStartMin') && 'date',
    differ('elevationM', 'arrival', 'highestPointM') && 'site',
    !dequal(hereOrder, [...sharedIds]) && 'order',
  ];
  return details.filter(detail => detail !== false);
};

export const compareTrips = (
  [here, hereDives]: [Trip, DivesById],
  [sent, sentDives]: [Trip, DivesById],
): TripComparison => {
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
    return dequal(pair.here, {...pair.sent, id: hereId, tripId: here.id})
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
    details: detailsOf(here, sent, sharedIds),
    dives: [...inFile, ...onlyHere],
  };
};

export const disagreements = ({details, dives}: TripComparison): number =>
  details.length + dives.filter(dive => dive.kind !== 'lostHere').length;
