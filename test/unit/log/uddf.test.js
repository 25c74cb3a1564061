import {logRows} from '../../../dev/replay/log';
import {loadLog, readLog} from '../../../services/log-service';
import {
  diveXml,
  mixXml,
  modeXml,
  square,
  switchTo,
  tankXml,
  uddfOf,
} from '../../support/logs';
import {finish} from '../../support/planning';

const NOON = '2027-06-12T12:04:30Z';
const read = text => finish(readLog(text));
const diveIn = (waypoints, mixes, more) =>
  read(uddfOf([diveXml(NOON, waypoints, more)], mixes)).dives[0];
const rowsOf = text => logRows(Buffer.from(text));
const breathed = ({steps}) =>
  steps
    .map(
      ({mix, isLoop, loopBar}) => `${mix?.o2Pct}${isLoop ? `@${loopBar}` : ''}`,
    )
    .join(' ');

const plain = uddfOf([diveXml(NOON, square(24.5, 40))]);

test('a dive has its local start, whatever zone follows, and the figures of its samples', () => {
  expect(rowsOf(plain)).toEqual([
    {
      start: '2027-06-12T12:04',
      maxDepthM: 24.5,
      gases: [[32, 0]],
      runTimeMin: 40,
      surfacingGfPct: expect.closeTo(69, -1),
      cnsPct: expect.closeTo(14.5, 0),
      otu: expect.closeTo(40, 0),
    },
  ]);
});

test.each([
  [
    'a BOM, CRLF and a blank first line',
    text => `\ufeff\n${text}`.replace(/\n/g, '\r\n'),
  ],
  ['decimal commas', text => text.replace(/>(\d+)\./g, '>$1,')],
  ['spaces around numbers', text => text.replace(/>([\d.]+)</g, '> $1 <')],
  ['percent for fractions', text => text.replace('0.32', '32')],
  ['a zone offset', text => text.replace('30Z', '30.000-05:00')],
  ['a namespace prefix', text => text.replace(/<(\/?)(?=\w)/g, '<$1u:')],
  [
    'a dive in a comment',
    text => text.replace('<dive>', '<!-- <dive></dive> --><dive>'),
  ],
  [
    'a link in the switch',
    text =>
      text.replace(
        switchTo('ean32'),
        '<switchmix><link ref="ean32"/></switchmix>',
      ),
  ],
  [
    'the date of version 2',
    text =>
      text.replace(
        /<informationb.*beforedive>/,
        '<date><year>2027</year><month>6</month><day>12</day></date><time><hour>12</hour><minute>4</minute></time>',
      ),
  ],
])('reads the same with %s', (_, change) => {
  expect(change(plain)).not.toBe(plain);
  expect(rowsOf(change(plain))).toEqual(rowsOf(plain));
});

test('a dive ends at the sample after its last one deeper than 1 m', () => {
  const dive = diveIn([
    [0, 0],
    [2, 12],
    [20, 0.5],
    [22, 6],
    [30, 0.8],
    [31, 0.4],
    [45, 0],
  ]);
  expect(dive.runTimeMin).toBe(30);
  expect(dive.steps.at(-1).toM).toBe(0);
});

describe('gases', () => {
  const mixes = [
    mixXml('air', 0.21),
    mixXml('deco', 0.5),
    mixXml('tx', 0.18, 0.45),
  ];

  test('are those switched to, not the first that is listed', () => {
    const waypoints = [
      [0, 0, switchTo('tx')],
      [3, 50],
      [20, 50],
      [23, 21, switchTo('deco')],
      [50, 0],
    ];
    expect(breathed(diveIn(waypoints, mixes))).toBe('18 18 18 50');
  });

  test('change between two samples if a waypoint has no depth', () => {
    const {steps} = diveIn(
      [
        [0, 0, switchTo('tx')],
        [2, 40],
        [4, '', switchTo('deco')],
        [6, 0],
      ],
      mixes,
    );
    expect(steps.map(step => [step.toM, step.mix.o2Pct])).toEqual([
      [40, 18],
      [20, 18],
      [0, 50],
    ]);
  });

  test('with no switch come from the first tank that can be breathed there', () => {
    const tanks = tankXml('deco') + tankXml('tx');
    expect(diveIn(square(45, 30, ''), mixes, {tanks}).steps[0].mix).toEqual({
      o2Pct: 18,
      hePct: 45,
    });
  });

  test.each([[[]], [mixes], [mixes.slice(0, 1)]])(
    'are never taken to be air (%#)',
    defined => {
      expect(diveIn(square(18, 30, ''), defined)).toMatchObject({
        lacksGas: true,
      });
    },
  );
});

describe('a loop', () => {
  const mixes = [
    mixXml('a', 0.21, 0.35, 'CC1'),
    mixXml('b', 0.5, 0, 'OC1'),
    mixXml('c', 0.18, 0.45),
  ];
  const ppO2 = bar => `<calculatedpo2>${bar}</calculatedpo2>`;
  const setpoint = pascals => `<setpo2 setby="user">${pascals}</setpo2>`;
  const onLoop = switchTo('c') + modeXml('closedcircuit');

  test("is told by Shearwater's names, at a ppO2 in bar that holds until it changes", () => {
    const waypoints = [
      [0, 0, switchTo('a') + ppO2(0.8)],
      [3, 40, ppO2(1.25)],
      [9, 40],
      [20, 21, switchTo('b') + ppO2(1.55)],
      [40, 0],
    ];
    expect(breathed(diveIn(waypoints, mixes))).toBe(
      '21@0.8 21@1.25 21@1.25 50',
    );
  });

  test('is at its middle cell, or else its setpoint, and may bail out on its diluent', () => {
    const cells = [120_000, 124_000, 190_000]
      .map(each => `<measuredpo2>${each}</measuredpo2>`)
      .join('');
    const waypoints = [
      [0, 0, onLoop + setpoint(70_000)],
      [3, 40, setpoint(130_000) + cells],
      [20, 40, modeXml('opencircuit')],
      [40, 0],
    ];
    expect(breathed(diveIn(waypoints, mixes))).toBe('18@0.7 18@1.24 18');
  });

  test('with neither has to be asked about', () => {
    expect(diveIn(square(30, 40, onLoop), mixes)).toMatchObject({
      lacksGas: false,
      lacksSetpoint: true,
    });
  });
});

test.each([
  [80_000, 0.8],
  [1013, null],
  [0, null],
  [250_000, null],
])('a surface pressure of %d Pa is %j', (pascals, bar) => {
  const before = `<surfacepressure>${pascals}</surfacepressure>`;
  expect(diveIn(square(18, 30), undefined, {before}).surfaceBar).toBe(bar);
});

test.each([
  ['noSamples', '', diveXml(NOON, [])],
  ['noSamples', '', '<dive id="empty"/>'],
  ['unknownGas', 'lost', diveXml(NOON, square(18, 30, switchTo('lost')))],
  [
    'unknownGas',
    'lost',
    diveXml(NOON, square(18, 30, ''), {tanks: tankXml('lost')}),
  ],
  ['impossibleGas', 'bad', diveXml(NOON, square(18, 30, switchTo('bad')))],
  ['badSamples', 'deep', diveXml(NOON, square('deep', 30))],
  ['badSamples', '9000 m', diveXml(NOON, square(9000, 30))],
  ['badSamples', '0 s', diveXml(NOON, [...square(18, 30), ...square(18, 30)])],
  ['noStart', '', diveXml('2027-02-30T10:00', square(18, 30))],
  ['noStart', '', diveXml('12/06/2027 10:00', square(18, 30))],
  [
    'tooShallow',
    '',
    diveXml(NOON, [
      [0, 0],
      [5, 0.9],
      [9, 0],
    ]),
  ],
  ['freedive', '', diveXml(NOON, square(18, 9, modeXml('apnoe')))],
])(
  'a dive is left out for %s %s, and the next is read',
  (problem, detail, xml) => {
    const mixes = [mixXml('ean32', 0.32), mixXml('bad', 0.6, 0.5)];
    expect(
      read(uddfOf([xml, diveXml(NOON, square(18, 30))], mixes)).dives,
    ).toMatchObject([
      {number: 1, problem, detail},
      {number: 2, maxDepthM: 18},
    ]);
  },
);

test.each([
  ['foreign', ''],
  ['foreign', '<gpx><trk/></gpx>'],
  ['damaged', plain.slice(0, -200)],
  ['damaged', plain.replace('</depth>', '')],
  ['noDives', uddfOf([])],
  [
    'entities',
    plain
      .replace('<uddf', '<!DOCTYPE uddf [<!ENTITY d "30">]><uddf')
      .replace('24.5', '&d;'),
  ],
])('a file is refused as %s (%#)', (problem, text) => {
  expect(() => read(text)).toThrow(problem);
});

test('a file over 20 MB is refused unread, and one that cannot be read says so', async () => {
  const readBytes = () => Promise.reject(new Error('ENOENT'));
  await expect(loadLog({sizeBytes: 20_000_001, readBytes})).rejects.toThrow(
    'tooLarge',
  );
  await expect(loadLog({sizeBytes: 20_000_000, readBytes})).rejects.toThrow(
    'unreadable',
  );
});

test('reading pauses within a long dive and between dives, with rising progress', () => {
  const long = Array.from({length: 200}, (_, i) => [i / 4, 10]);
  const shares = [
    ...readLog(uddfOf([diveXml(NOON, long), diveXml(NOON, square(18, 30))])),
  ];
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares[0]).toBeLessThan(0.2);
  expect(shares.at(-1)).toBeCloseTo(1);
});
