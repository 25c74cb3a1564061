import {dequal} from 'dequal';
import {midnightOfDate, wallClockMin} from '../../models/clock';
import type {Dive} from '../../models/dive';
import {deepestM, totalBottomMin} from '../../models/levels';
import type {Trip} from '../../models/trip';
import type {DiveDifference, TripOutcome} from '../../services/backup-service';
import type {Locale} from '../generic/locale';
import {diveName} from '../plan/names';
import {optionPairs} from '../plan/option-pairs';

/** A moment, on this phone's clock. */
export const momentText = ({f}: Locale, isoTime: string) => {
  const clockMin = wallClockMin(new Date(isoTime));
  return `${f.date(clockMin)} ${f.clock(clockMin)}`;
};

/** Gives both values, unless they read alike. */
export const insteadText = (
  {t}: Locale,
  label: string,
  sent: string,
  here: string,
) =>
  sent === here
    ? t('handOver.differs', {label})
    : t('handOver.instead', {label, sent, here});

const DIVE_PARTS = {
  levels: ['levels'],
  start: ['start'],
  team: ['team', 'offTeam'],
  options: ['options'],
  notes: ['name', 'notes', 'status'],
  dived: ['dived'],
} as const;

/** Empty if they differ only in what the planner does not list. */
const optionsText = (locale: Locale, sent: Dive, here: Dive) => {
  const [sentValues, hereValues] = [sent, here].map(
    dive => new Map(optionPairs(locale, dive, here.team[0])),
  );
  const none = locale.t('handOver.notSet');
  return [...new Set([...sentValues.keys(), ...hereValues.keys()])]
    .filter(label => sentValues.get(label) !== hereValues.get(label))
    .map(label =>
      insteadText(
        locale,
        label,
        sentValues.get(label) ?? none,
        hereValues.get(label) ?? none,
      ),
    )
    .join(locale.f.dot);
};

const changesText = (locale: Locale, sent: Dive, here: Dive) => {
  const {t, f} = locale;
  const [sentSize, hereSize] = [sent, here].map(
    dive => `${f.depth(deepestM(dive))} / ${f.minutes(totalBottomMin(dive))}`,
  );
  return (Object.keys(DIVE_PARTS) as (keyof typeof DIVE_PARTS)[])
    .filter(part => DIVE_PARTS[part].some(key => !dequal(sent[key], here[key])))
    .map(part =>
      part === 'levels' && sentSize !== hereSize
        ? t('handOver.insteadOf', {sent: sentSize, here: hereSize})
        : (part === 'options' && optionsText(locale, sent, here)) ||
          t(`handOver.dive.${part}`),
    )
    .join(f.dot);
};

const diveLine = (locale: Locale, {kind, here, sent, index}: DiveDifference) =>
  locale.t('common.labelled', {
    label: diveName(locale, {dive: sent ?? here ?? null, index}),
    value:
      kind === 'changed'
        ? sent && here && changesText(locale, sent, here)
        : locale.t(`handOver.${kind}`),
  });

/** A line for each thing in which the file's trip is not this phone's. */
export const differenceLines = (
  locale: Locale,
  {sent, comparison}: TripOutcome,
): string[] => {
  const {t, f} = locale;
  if (!comparison) {
    return [];
  }
  const values = {
    name: (trip: Trip) => trip.name,
    date: (trip: Trip) => f.date(midnightOfDate(trip.startDate)),
    site: (trip: Trip) => f.elevation(trip.elevationM),
    order: () => '',
    alternatives: () => '',
  };
  return [
    ...comparison.details.map(detail =>
      insteadText(
        locale,
        t(`handOver.trip.${detail}`),
        values[detail](sent),
        values[detail](comparison.here),
      ),
    ),
    ...comparison.dives.map(difference => diveLine(locale, difference)),
  ];
};
