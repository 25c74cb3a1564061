import {useMemo, useState} from 'react';
import {chainOf, planGradually, type TripDive} from '../../engine';
import {isoDate} from '../../models/clock';
import {NO_PROFILE_ID} from '../../models/diver';
import {freeName} from '../../models/free-name';
import {LIMITS} from '../../models/limits';
import {
  ALTITUDE_FROM_M,
  newTrip,
  type Trip,
  tripSchema,
} from '../../models/trip';
import {
  candidatesOf,
  likeliestTrip,
  loggedElevationM,
} from '../../services/log/candidates';
import {isAnswered} from '../../services/log/gas-answer';
import {isSkipped, type Log} from '../../services/log/logged-dive';
import {
  type Decision,
  type Decisions,
  importRows,
} from '../../services/log/rows';
import {useLibrary} from '../../state/library';
import {useWork} from '../../state/work';
import {useLocale} from '../generic/locale';

/** What is left out follows from the file. */
interface Choices extends Partial<Decisions> {
  /** Null for a new trip. */
  tripId?: string | null;
  shiftMin: number;
  newTrip?: Partial<Trip>;
}

const NO_DIVES: TripDive[] = [];

/** The user's choices about a log, and what follows from them. */
export const useImport = (log: Log, tripId?: string) => {
  const {f} = useLocale();
  const library = useLibrary();
  const [choices, setChoices] = useState<Choices>({tripId, shiftMin: 0});
  const [blank] = useState(() => newTrip('', ''));
  const {shiftMin, byNumber, ticks, mix} = choices;

  const candidates = useMemo(
    () =>
      candidatesOf(
        log.dives.flatMap(dive => (isSkipped(dive) ? [] : dive)),
        shiftMin,
        library,
      ),
    [log, shiftMin, library],
  );
  const saved =
    choices.tripId === undefined
      ? likeliestTrip(candidates, library)
      : library.trips.find(each => each.id === choices.tripId);
  const planned = useWork(
    useMemo(
      () => (saved ? () => planGradually(chainOf(saved, library)) : null),
      [saved, library],
    ),
  );
  const tripDives = saved ? planned : NO_DIVES;
  const diverId =
    choices.diverId ??
    tripDives?.at(0)?.dive?.team[0].diverId ??
    library.divers.at(0)?.id ??
    NO_PROFILE_ID;
  const rows = useMemo(
    () =>
      tripDives &&
      importRows(candidates, tripDives, {
        diverId,
        byNumber: byNumber ?? {},
        ticks,
        mix,
      }),
    [candidates, tripDives, diverId, byNumber, ticks, mix],
  );

  const ticked = rows?.filter(row => row.isTicked) ?? [];
  const {startMin} = ticked.at(-1) ?? candidates[candidates.length - 1];
  const elevationM = loggedElevationM(ticked);
  const trip = saved ?? {
    ...blank,
    name: freeName(f.month(startMin), library.trips),
    startDate: isoDate(startMin),
    // Under that, the weather explains the pressure as well as any hill.
    elevationM: elevationM && elevationM > ALTITUDE_FROM_M ? elevationM : 0,
    ...choices.newTrip,
  };
  const unanswered = ticked.filter(row => !isAnswered(row.logged, row.gas));
  const added = ticked.filter(row => !row.target);
  const tooMany = trip.diveIds.length + added.length - LIMITS.divesInTrip;

  const choose = (change: Partial<Choices>) =>
    setChoices(current => ({...current, ...change}));
  return {
    choices,
    candidates,
    trip,
    isNewTrip: !saved,
    startMin,
    elevationM,
    tripDives: tripDives ?? NO_DIVES,
    diverId,
    rows,
    ticked,
    unanswered: unanswered.length,
    tooMany,
    canAdd:
      ticked.length > 0 &&
      unanswered.length === 0 &&
      tooMany <= 0 &&
      (saved !== undefined || tripSchema.safeParse(trip).success),
    choose,
    /** For a choice that changes what each log matches. Answers about gases still hold. */
    rematch: (change: Partial<Choices>) =>
      choose({
        ...change,
        byNumber: Object.fromEntries(
          Object.entries(byNumber ?? {}).map(([key, each]) => [
            key,
            {gas: each?.gas},
          ]),
        ),
      }),
    decide: (number: number, decision: Decision) =>
      setChoices(current => ({
        ...current,
        byNumber: {
          ...current.byNumber,
          [number]: {...current.byNumber?.[number], ...decision},
        },
      })),
  };
};

export type Import = ReturnType<typeof useImport>;
