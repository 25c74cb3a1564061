import fs from 'node:fs';
import path from 'node:path';
import {readTrips} from '../../../dev/replay/read-trips';
import {replay} from '../../../dev/replay/replay';
import {roundUp} from '../../../format/rounding';
import peers from '../../fixtures/peers.json';
import loopsAndFeet from '../../fixtures/peers-loop-feet.json';
import {nameOf} from '../../support/planning';

const shownRunTimes = trip =>
  replay(readTrips([trip])[0]).map(row => roundUp(row.runTimeMin));

const page = fs.readFileSync(
  path.join(__dirname, '../../../docs/comparison.md'),
  'utf8',
);

const tableUnder = heading =>
  page
    .split('\n## ')
    .find(section => section.toLowerCase().startsWith(heading))
    .split('\n')
    .filter(line => line.startsWith('|'))
    .slice(2)
    .map(line =>
      line
        .split('|')
        .slice(1, -1)
        .map(cell => cell.trim()),
    );

/** Names only what sets a trip apart from the `usual` one of its table. */
const inputCells = (trip, dive, usual) => [
  [
    [[dive.depthM, dive.bottomTimeMin], ...(dive.levels ?? [])]
      .map(([depthM, timeMin]) => `${depthM} m for ${timeMin}`)
      .join(', '),
    dive.surfaceIntervalMin &&
      `${dive.surfaceIntervalMin} min after the row above`,
    trip.elevationM && `${trip.elevationM} m up`,
    trip.water !== usual.water && `${trip.water} water`,
    trip.lastStopM !== usual.lastStopM && `last stop ${trip.lastStopM} m`,
  ]
    .filter(Boolean)
    .join(', '),
  [dive.bottomGas, ...dive.decoGases]
    .map(
      ([o2Pct, hePct, fromM]) =>
        nameOf({o2Pct, hePct}) + (fromM ? ` from ${fromM} m` : ''),
    )
    .join(', '),
  dive.gf.join('/'),
];

describe.each([
  ['measured', 1],
  ['published', 2],
])('%s run times', (set, slackMin) => {
  test.each(peers[set])(
    `ours is within ${slackMin} min of their range: $id`,
    trip =>
      shownRunTimes(trip).forEach((ours, i) => {
        const theirs = Object.values(trip.runTimeMin[i]);
        expect(ours).toBeGreaterThanOrEqual(Math.min(...theirs) - slackMin);
        expect(ours).toBeLessThanOrEqual(Math.max(...theirs) + slackMin);
      }),
  );

  test('docs/comparison.md shows the present figures', () => {
    const [usual] = peers[set];
    const planners = Object.keys(usual.runTimeMin[0]);
    const rows = peers[set].flatMap(trip =>
      shownRunTimes(trip).map((ours, i) => [
        ...inputCells(trip, trip.dives[i], usual),
        `${ours}`,
        ...planners.map(planner => `${trip.runTimeMin[i][planner] ?? ''}`),
      ]),
    );
    expect(tableUnder(set)).toEqual(rows);
  });
});

describe('loops and stops in feet', () => {
  const oursOf = trip => {
    const [row] = replay(readTrips([trip])[0]);
    return (trip.of === 'plan' ? row : row.bailout).runTimeMin;
  };

  test.each(loopsAndFeet)(
    'ours is within 2 min or 3 % of their range: $id',
    trip => {
      const theirs = Object.values(trip.runTimeMin);
      const slack = minutes => Math.max(2, 0.03 * minutes);
      expect(oursOf(trip)).toBeGreaterThanOrEqual(
        Math.min(...theirs.map(minutes => minutes - slack(minutes))),
      );
      expect(oursOf(trip)).toBeLessThanOrEqual(
        Math.max(...theirs.map(minutes => minutes + slack(minutes))),
      );
    },
  );

  const rowOf = trip => {
    const [dive] = trip.dives;
    const depth = metres =>
      trip.stopsInFeet
        ? `${Math.round(metres / 3.048) * 10} ft`
        : `${metres} m`;
    return [
      [
        `${depth(dive.depthM)} for ${dive.bottomTimeMin}`,
        trip.elevationM && `${trip.elevationM} m up`,
        trip.water === 'fresh' && 'fresh water',
        trip.lastStopM === 6 && `last stop ${depth(6)}`,
        trip.of !== 'plan' && 'bailout',
      ]
        .filter(Boolean)
        .join(', '),
      ...inputCells(trip, dive, trip).slice(1),
      [
        ...(dive.setpoints ?? []),
        ...(dive.decoSetpoint?.slice(0, 1) ?? []),
      ].join(', '),
      `${roundUp(oursOf(trip))}`,
      ...['subsurface', 'gasplanner'].map(
        planner => `${trip.runTimeMin[planner] ?? ''}`,
      ),
    ];
  };

  test('docs/comparison.md shows the present figures', () => {
    expect(tableUnder('loops')).toEqual(loopsAndFeet.map(rowOf));
  });
});
