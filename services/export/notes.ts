import {
  bailoutGases,
  countedDives,
  isDanger,
  namedStopM,
  type Warning,
} from '../../engine';
import {isoDateTime} from '../../models/clock';
import type {DivedEntry} from '../../models/dived';
import {arrivalOf} from '../../models/trip';
import type {Entry} from './entries';
import {asGiven, tanksOf} from './figures';
import {nameOr, writable} from './text';
import {WARNING_NAMES} from './warning-names';
import {
  breathingName,
  gasesText,
  gasName,
  listed,
  metres,
  minutes,
  PLANNED_MARK,
  setpointsText,
  stopsText,
} from './wording';

const warningText = (warning: Warning) =>
  WARNING_NAMES[warning.code] +
  ('gas' in warning ? ` (${gasName(warning.gas)})` : '');

const labelled = (label: string, text: string) => text && `${label}: ${text}`;

const DIVED_MARKS: Record<DivedEntry['source'], string> = {
  plan: 'DIVED - as planned.',
  typed: 'DIVED - from typed depths and times.',
  log: "DIVED - from a dive computer's log, simplified.",
};

const status = ({profile, tripDive}: Entry) => {
  if (profile.kind === 'dived') {
    return [DIVED_MARKS[profile.source]];
  }
  const isDraft = tripDive.dive.status === 'draft';
  return [PLANNED_MARK, isDraft ? 'DRAFT - not a finished plan.' : ''];
};

const dangers = ({profile}: Entry) =>
  listed(profile.warnings.filter(isDanger).map(warningText));

const conditions = ({trip, kit, tripDive: {dive, site}}: Entry) =>
  `ZHL-16C GF ${kit.gfLow}/${kit.gfHigh}, ${dive.options.waterType} water, ` +
  `${metres(trip.elevationM)}, ${asGiven(site.surfaceBar)} bar.`;

const limits = ({tripDive}: Entry) => {
  const {units, lastStopM, ppO2Bottom, ppO2Deco} = tripDive.dive.options;
  return (
    `Last stop ${metres(namedStopM(units, lastStopM))}` +
    (units === 'imperial' ? ', in steps of 10 ft' : '') +
    `. ppO2 limits ${ppO2Bottom} and ${ppO2Deco} bar.`
  );
};

const arrival = ({trip}: Entry) => {
  const from = arrivalOf(trip);
  const time =
    from && isoDateTime(from.clockMin).slice(0, 16).replace('T', ' ');
  return from ? `${time}, from ${metres(from.fromElevationM)}.` : '';
};

const interval = ({tripDive, intervalMin}: Entry) =>
  intervalMin === null
    ? ''
    : `Dive ${tripDive.index + 1} of the trip, ` +
      `after ${minutes(intervalMin)} at the surface.`;

const otherTrips = ({tripDive}: Entry) => {
  const trips = new Set(countedDives(tripDive).map(each => each.site.trip));
  return listed([...trips].map(trip => nameOr(trip.name, 'Unnamed trip')));
};

const buddies = ({tripDive, team}: Entry) =>
  labelled(
    tripDive.dive.options.sharedSchedule
      ? 'Shared team schedule with'
      : 'Buddies',
    listed(team.slice(1).map(person => person.name)),
  );

const levelsText = ({levels, profile, tripDive}: Entry) => {
  const held = profile.segments.filter(segment => segment.kind === 'level');
  const remark = (index: number) =>
    ` ${breathingName(held[index])}` +
    (tripDive.dive.levels[index].isResting ? ' (resting)' : '');
  return listed(
    (levels.length > 1 ? levels : []).map(
      ({depthM, timeMin}, index) =>
        `${metres(depthM)} ${minutes(timeMin)}` +
        (profile.kind === 'dived' ? '' : remark(index)),
    ),
  );
};

const cylinders = (entry: Entry) => {
  const tanks = tanksOf(entry);
  return listed(
    (tanks.length > 1 ? tanks : []).map(
      ({gas, role, volumeL, startBar, endBar}) =>
        `${gasName(gas)} ${volumeL} L ${startBar} to ${endBar} bar` +
        (role === 'stage' ? ' (stage)' : ''),
    ),
  );
};

const bailout = ({kit}: Entry) =>
  kit.rebreather ? listed(bailoutGases(kit).map(gasName)) : '';

/** Says what the formats have no field for, or Subsurface does not read. */
export const notesOf = (entry: Entry): string => {
  const {trip, tripDive, profile, team} = entry;
  const isPlan = profile.kind !== 'dived';
  return [
    ...status(entry),
    labelled('DANGER', dangers(entry)),
    labelled('Name', nameOr(tripDive.dive.name, '')),
    `Trip: ${trip.name}. Diver: ${team[0].name}.`,
    conditions(entry),
    isPlan && limits(entry),
    labelled('Arrival', arrival(entry)),
    interval(entry),
    labelled('Counts earlier dives of', otherTrips(entry)),
    buddies(entry),
    labelled('Levels', levelsText(entry)),
    labelled('Gases', gasesText(entry)),
    labelled('Setpoints', setpointsText(entry)),
    isPlan && labelled('Bailout gases', bailout(entry)),
    isPlan && labelled('Cylinders', cylinders(entry)),
    labelled('Stops', stopsText(entry)),
    writable(tripDive.dive.notes).trim(),
  ]
    .filter(Boolean)
    .join('\n');
};
