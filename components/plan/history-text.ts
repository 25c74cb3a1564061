import {
  type AnyResult,
  countedDives,
  divesBefore,
  earlierDivesOf,
  planFollowed,
  type PlannedDive,
  type ResidualCost,
  type TripDive,
} from '../../engine';
import {tripStartMin} from '../../models/clock';
import type {Dive, OffTeam} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import type {Kit} from '../../models/kit';
import {isQuickPlan} from '../../models/quick-plan';
import {partIn} from '../../models/team';
import type {Trip} from '../../models/trip';
import type {Locale} from '../generic/locale';
import {breathingName} from '../sidebyside/text';
import {fractionsName} from './gas-names';
import {diverName} from './names';
import {limitText} from './plan-text';

export const costText = (
  locale: Locale,
  dive: Dive,
  cost: ResidualCost,
): string => {
  const {t, f} = locale;
  if (cost.kind === 'longer') {
    return t('plan.costLonger', {time: f.time(cost.extraMin)});
  }
  const value = t('plan.costLimit', {
    limit: limitText(locale, cost.limitMin),
    rested: limitText(locale, cost.restedLimitMin),
  });
  // The limit is the last level's, and must not pass for the max depth's.
  const last = dive.levels.slice(1).at(-1);
  return last
    ? t('common.labelled', {label: f.depth(last.depthM), value})
    : value;
};

export const dayAndTime = ({f}: Locale, clockMin: number): string =>
  f.shortDay(clockMin) + f.dot + f.clock(clockMin);

/** What is taken for granted about earlier dives that do not list a diver. */
export interface Assumption {
  /** Everyone of whom it is the same. */
  kits: Kit[];
  part: OffTeam['part'];
  diveIds: string[];
  text: string;
}

const gasesTaken = (
  locale: Locale,
  tripDive: TripDive<AnyResult>,
  diverId: string,
) => {
  const own = tripDive.dive?.offTeam.find(each => each.diverId === diverId);
  return own?.part === 'ownGases' && own.kit
    ? own.kit.gases.map(gas => fractionsName(locale, gas))
    : (planFollowed(tripDive, diverId)?.segments ?? []).map(segment =>
        breathingName(locale, segment),
      );
};

const PARTS = ['assumed', 'ownGases', 'satOut'] as const;

export const assumptionsAbout = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive,
): Assumption[] => {
  const {t, f} = locale;
  const alike = new Map<string, Omit<Assumption, 'text'> & {gases: string}>();
  for (const kit of tripDive.dive.team) {
    const {diverId} = kit;
    const earlier = earlierDivesOf(tripDive, diverId);
    for (const part of PARTS) {
      const dives = (
        part === 'satOut' ? divesBefore(tripDive) : earlier
      ).filter(({dive}) => dive && partIn(dive, diverId) === part);
      const diveIds = dives.map(each => each.id);
      const gases = [
        ...new Set(dives.flatMap(each => gasesTaken(locale, each, diverId))),
      ].join(f.dot);
      const key = [part, gases, ...diveIds].join();
      const kits = [...(alike.get(key)?.kits ?? []), kit];
      dives.length && alike.set(key, {kits, part, diveIds, gases});
    }
  }
  return [...alike.values()].map(({gases, ...assumption}) => ({
    ...assumption,
    text: t(`history.${assumption.part}`, {
      name: assumption.kits
        .map(kit => diverName(locale, divers, kit.diverId))
        .join(f.dot),
      count: assumption.diveIds.length,
      gases,
    }),
  }));
};

/** A line for each other trip whose dives count for this one. */
export const countedLines = ({t}: Locale, tripDive: TripDive): string[] => {
  const trips = countedDives(tripDive).map(each => each.site.trip);
  return [...new Set(trips)].map(trip =>
    t('history.counts', {
      name: trip.name,
      count: trips.filter(each => each === trip).length,
    }),
  );
};

/** All that a plan takes for granted about earlier dives, beyond those listed in its trip. */
export const historyLines = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive,
): string[] => [
  ...(isQuickPlan(tripDive.dive) && countedDives(tripDive).length === 0
    ? [locale.t('quickPlan.assumesRested')]
    : countedLines(locale, tripDive)),
  ...assumptionsAbout(locale, divers, tripDive).map(each => each.text),
];

export const acclimatisationText = ({t, f}: Locale, trip: Trip): string =>
  trip.arrival
    ? t('trip.arrived', {
        elevation: f.elevation(trip.arrival.fromElevationM),
        hours: f.amount(
          'hours',
          Math.max(0, tripStartMin(trip) - trip.arrival.clockMin) / 60,
        ),
      })
    : t('trip.acclimatised');
