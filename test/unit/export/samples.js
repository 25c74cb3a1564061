import {newDiver} from '../../../models/diver';
import {newTrip} from '../../../models/trip';
import {exportFile} from '../../../services/export-service';
import {
  AIR,
  cylinder,
  diveOf,
  EAN50,
  finish,
  kitOf,
  OXYGEN,
  tripDivesOf,
} from '../../support/planning';
import {EXTREME, ORDINARY, randomTrip} from '../../support/random-trips';

export const diverOf = (id, name) => ({...newDiver(name, []), id});

/** The second id starts as no `xs:ID` may. */
export const DIVERS = [diverOf('me', 'Me'), diverOf('-9', 'Buddy')];

export const tripOf = (dives, {settings, ...fields} = {}) => {
  const trip = {...newTrip('Reef', '2027-06-12'), ...fields};
  return {trip, tripDives: tripDivesOf(dives, {...trip, settings})};
};

export const fileOf = (format, trips, divers = DIVERS) =>
  finish(exportFile(format, trips, divers));

export const wreck = fields =>
  diveOf('45/25', {
    gases: [
      [21, 35, {...cylinder(36, 232), startPressureBar: 220}],
      [...EAN50, cylinder(11.1)],
      [...OXYGEN, cylinder(7)],
    ],
    ...fields,
  });

/** Goes down on the second of two cylinders of 21/35, and up on the first. */
export const deepDive = () =>
  diveOf('90/18', {
    gases: [[10, 70], [21, 35], [21, 35, cylinder(7)], EAN50, OXYGEN],
    travel: 2,
    oxygenBreaks: {onMin: 12, offMin: 6},
  });

export const outOfRange = () => diveOf('100/200', {gases: [AIR]});

/** Two trips, of which the second has two lead divers and two kinds of water. */
export const season = () => [
  tripOf([wreck(), diveOf('15/30', {surfaceIntervalMin: 180})]),
  tripOf(
    [
      diveOf('18/25', {waterType: 'fresh'}),
      diveOf('18/25', {diverId: '-9', satOutIds: ['me']}),
      diveOf('9/20', {buddies: [kitOf('-9')], sharedSchedule: true}),
    ],
    {
      name: 'Lake',
      startDate: '2027-12-31',
      startTimeMin: 22 * 60 + 30,
      elevationM: 500,
      arrival: {fromElevationM: 0, hours: 2.5},
    },
  ),
];

const unchanged = name => [name, name];

/** Each as typed, and as a reader of UDDF should get it. */
export const AWKWARD_NAMES = [
  unchanged('A & B <c> "d", e; f\'s ]]> &amp;'),
  unchanged('本栖湖 🐙👩‍🔬'),
  unchanged('../../etc'),
  unchanged('=1+1'),
  ['one\r\ntwo\u2028three', 'one two three'],
  ['be\x07ll\0\x1b\x7f\uffff', 'bell'],
  ['half a\udc00 pair\ud83d', 'half a pair'],
];

/** The arguments for an export that has `name` wherever text can be typed. */
export const namedEverywhere = name => [
  [tripOf([diveOf('18/20', {name, notes: name})], {name})],
  [diverOf('me', name)],
];

export const randomTrips = () =>
  Array.from({length: 200}, (_, seed) => {
    const style = seed % 2 ? EXTREME : ORDINARY;
    const most = {dives: 3, levels: 3, divers: 2};
    const {dives, site} = randomTrip(seed, style, most);
    return tripOf(dives, site);
  });
