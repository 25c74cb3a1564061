import {isDanger, type Warning} from '../../engine';
import {tripStartMin} from '../../models/clock';
import {arrivalOf} from '../../models/trip';
import type {Entry} from './entries';
import {asGiven} from './figures';
import {nameOr, writable} from './text';
import {
  gasesText,
  gasName,
  listed,
  metres,
  minutes,
  stopsText,
} from './wording';

/** Has every code, so that none goes unnamed if the engine ranks it a danger. */
const WARNING_NAMES: Record<Warning['code'], string> = {
  outOfRange: 'outside the supported range',
  ppO2High: 'ppO2 over the limit',
  hypoxic: 'hypoxic gas',
  hypoxicAtSurface: 'hypoxic at the surface',
  gasShort: 'not enough gas',
  underReserve: 'ends under the reserve',
  minimumGas: 'too little gas to share',
  cns: 'CNS over the limit',
  otu: 'OTU over the daily limit',
  density: 'gas too dense',
  narcosis: 'narcosis',
  counterDiffusion: 'counterdiffusion',
  unusedGas: 'gas never used',
  fastAscent: 'fast ascent',
  noDirectAscent: 'no direct ascent',
  startsOverLine: 'over GF high before the dive',
  noBreakGas: 'no gas for an oxygen break',
  overlap: 'starts before the previous dive ends',
  overfill: 'overfilled cylinder',
  pastTurn: 'too long for the turn rule',
  setpointHigh: 'setpoint over the ppO2 limit',
  diluentRich: 'diluent richer than the setpoint',
  noBailout: 'no bailout gas',
  bailoutShort: 'not enough bailout gas',
  bailoutUnderReserve: 'bailout ends under the reserve',
  bailoutUnbreathable: 'a depth with no breathable bailout gas',
  bailoutOutOfRange: 'no bailout plan',
  bailoutStops: 'stops on bailout',
  bailoutCns: 'high CNS on bailout',
  scrubber: 'longer than the scrubber lasts',
  crossedLine: 'GF line crossed',
  overMValue: 'over GF 100',
  afterOverMValue: 'within 48 h of going over GF 100',
  zeroInterval: 'no surface interval',
};

const warningText = (warning: Warning) =>
  WARNING_NAMES[warning.code] +
  ('gas' in warning ? ` (${gasName(warning.gas)})` : '');

const labelled = (label: string, text: string) => text && `${label}: ${text}`;

const dangers = ({plan}: Entry) =>
  listed(plan.warnings.filter(isDanger).map(warningText));

const conditions = ({trip, tripDive: {dive, site}}: Entry) =>
  `ZHL-16C GF ${dive.team[0].gfLow}/${dive.team[0].gfHigh}, ${dive.options.waterType} water, ` +
  `${metres(trip.elevationM)}, ${asGiven(site.surfaceBar)} bar.`;

const arrival = ({trip}: Entry) => {
  const from = arrivalOf(trip);
  return from
    ? `from ${metres(from.fromElevationM)}, ` +
        `${asGiven(
          (tripStartMin(trip) - from.clockMin) / 60,
        )} h before the trip's first dive.`
    : '';
};

const interval = ({tripDive}: Entry) => {
  const {intervalMin} = tripDive.starts[0];
  return intervalMin === null
    ? ''
    : `Dive ${tripDive.index + 1} of the trip, ` +
        `after ${minutes(intervalMin)} at the surface.`;
};

const buddies = ({tripDive, team}: Entry) =>
  labelled(
    tripDive.dive.options.sharedSchedule
      ? 'Shared team schedule with'
      : 'Buddies',
    listed(team.slice(1).map(person => person.name)),
  );

const levels = ({tripDive: {dive}}: Entry) =>
  listed(
    (dive.levels.length > 1 ? dive.levels : []).map(
      level => `${metres(level.depthM)} ${minutes(level.timeMin)}`,
    ),
  );

/** Says what the formats have no field for, or Subsurface does not read. */
export const notesOf = (entry: Entry): string => {
  const {trip, tripDive, plan, team} = entry;
  return [
    'PLANNED DIVE - not dived.',
    tripDive.dive.status === 'draft' ? 'DRAFT - not a finished plan.' : '',
    labelled('DANGER', dangers(entry)),
    labelled('Name', nameOr(tripDive.dive.name, '')),
    `Trip: ${trip.name}. Diver: ${team[0].name}.`,
    conditions(entry),
    labelled('Arrival', arrival(entry)),
    interval(entry),
    buddies(entry),
    labelled('Levels', levels(entry)),
    labelled('Gases', gasesText(entry)),
    labelled('Stops', stopsText(plan)),
    writable(tripDive.dive.notes).trim(),
  ]
    .filter(Boolean)
    .join('\n');
};
