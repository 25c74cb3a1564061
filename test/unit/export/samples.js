import {newDiver} from '../../../models/diver';
import {exportFile} from '../../../services/export-service';
import {asDived, withLog} from '../../support/dived';
import {
  AIR,
  cylinder,
  diveOf,
  EAN50,
  finish,
  kitOf,
  loop,
  OXYGEN,
  tripDivesOf,
} from '../../support/planning';
import {
  EXTREME,
  ORDINARY,
  randomTrip,
  withLoopsAndFeet,
} from '../../support/random-trips';

export const diverOf = (id, name) => ({...newDiver(name, []), id});

/** The second id starts as no `xs:ID` may. */
export const DIVERS = [diverOf('me', 'Me'), diverOf('-9', 'Buddy')];

export const tripOf = (dives, fields) => {
  const tripDives = tripDivesOf(dives, {name: 'Reef', ...fields});
  return {trip: tripDives[0].site.trip, tripDives};
};

export const fileOf = (format, trips, divers = DIVERS, diverId = null) =>
  finish(exportFile(format, trips, divers, diverId));

export const wreck = fields =>
  diveOf('45/25', {
    gases: [
      [21, 35, cylinder(18, 232, 50, {rig: 'twin', startPressureBar: 220})],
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

export const loopDive = fields =>
  diveOf('48/30', {
    gases: [
      [21, 35, cylinder(3)],
      [21, 35, cylinder(11.1)],
      [...EAN50, cylinder(11.1)],
    ],
    ...loop({deco: {setpoint: 1.5, fromDepthM: 6}}),
    ...fields,
  });

/** Dived as planned, typed, logged with a bailout, and only planned. */
export const partlyDived = () =>
  tripOf([
    asDived(wreck()),
    asDived(diveOf('18/30'), {levels: '21/35', runTimeMin: 42, laterMin: 300}),
    withLog(
      loopDive(),
      '3:40:21/35@0.7 17:40@1.25 3:21:21/35 5:6:50/0 45:6 2:0',
      {laterMin: 1500},
    ),
    diveOf('12/30', {status: 'planned'}),
  ]);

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
      id: 'lake',
      name: 'Lake',
      startDate: '2027-12-31',
      dayStartMin: 22 * 60 + 30,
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
    const plain = seed % 2 ? EXTREME : ORDINARY;
    const style = seed % 3 ? plain : withLoopsAndFeet(plain);
    const most = {dives: 3, levels: 3, divers: 2};
    const {dives, site} = randomTrip(seed, style, most);
    return tripOf(dives, {...site, id: `trip${seed}`});
  });
