import {FitEncoder} from 'fit-file-parser/encoder';
import {startLibrary} from '../../../dev/library-builder';
import {diveSchema} from '../../../models/dive';
import {newTrip, tripSchema} from '../../../models/trip';
import {FileError} from '../../../services/log/problems';
import {
  diveXml,
  fit,
  fitOf,
  mixXml,
  modeXml,
  square,
  switchTo,
  tankXml,
  uddfOf,
} from '../../support/logs';
import {seeded} from '../../support/random-trips';
import {importing} from './importing';

const SEEDS = 400;
const {library} = startLibrary();
const gas = {mix: {o2Pct: 21, hePct: 0}, setpoint: 1.2};

/** A file is refused with its cause, or gives dives that can be stored and followed. */
const outcomeOf = (seed, content) => {
  try {
    const {trip, tripDives} = importing(
      content,
      library,
      newTrip('Log', '2027-01-01'),
      {
        ticks: 'all',
        byNumber: {1: {gas}, 2: {gas}, 3: {gas}},
      },
    );
    const faults = tripDives.flatMap(
      ({dive, dived: [{surfacingGfPct, cnsPct, otu}]}) => [
        diveSchema.safeParse(JSON.parse(JSON.stringify(dive))).error,
        !Number.isFinite(surfacingGfPct + cnsPct + otu),
      ],
    );
    expect([
      seed,
      [tripSchema.safeParse(trip).error, ...faults].filter(Boolean),
    ]).toEqual([seed, []]);
    return tripDives.length ? 'added' : 'left out';
  } catch (error) {
    if (error instanceof FileError) {
      return 'refused';
    }
    throw error;
  }
};

const outcomesOf = mutate =>
  new Set(
    Array.from({length: SEEDS}, (_, seed) =>
      outcomeOf(seed, mutate(seeded(seed))),
    ),
  );

test('no changed UDDF file breaks the import', () => {
  const loop = `${switchTo('tx')}${modeXml(
    'closedcircuit',
  )}<setpo2>130000</setpo2><calculatedpo2>1.2</calculatedpo2>`;
  const tokens = uddfOf(
    [
      diveXml('2027-06-12T09:00', square(40, 40, loop), {
        before: '<surfacepressure>99000</surfacepressure>',
      }),
      diveXml('2027-06-12T14:00', square(18, 50, ''), {tanks: tankXml('tx')}),
    ],
    [mixXml('tx', 0.21, 0.35)],
  ).split(/(<[^>]*>)/);
  const odd = [
    '',
    '0',
    '1',
    '-5',
    '0.01',
    '0.99',
    '499',
    '250000',
    '1e999',
    'NaN',
    '&amp;',
    '<!--',
    '<![CDATA[',
    '<__proto__/>',
    '9999-12-31T23:59',
    '0100-01-01T00:00',
  ];
  const values = [...tokens.keys()].filter(index => /^\d/.test(tokens[index]));
  expect(
    outcomesOf(({chance, int, pick, some}) => {
      const changed = [...tokens];
      some(1, 4, () => {
        const index = chance(0.8) ? pick(...values) : int(0, tokens.length - 1);
        changed[index] = chance(0.8) ? pick(...odd) : pick(...tokens);
      });
      return changed.join('');
    }),
  ).toEqual(new Set(['added', 'left out', 'refused']));
});

test('no changed FIT file breaks the import, even with a good checksum', () => {
  const bytes = fitOf([
    fit.setpoints(0.7, 1.3),
    fit.gas(0, 21, 35, true),
    fit.gas(1, 50),
    ...fit.samples(square(40, 40)),
    fit.alert(2, 25),
    fit.gasSwitch(36, 1),
    fit.session(0, 63),
    fit.zone(2),
  ]);
  expect(
    outcomesOf(({int, pick, some}) => {
      const changed = Buffer.from(bytes);
      some(
        1,
        3,
        () => (changed[int(14, bytes.length - 3)] = pick(0, 255, int(0, 255))),
      );
      changed.writeUInt16LE(
        FitEncoder.calculateCRC(changed.subarray(0, -2)),
        bytes.length - 2,
      );
      return new Uint8Array(changed);
    }),
  ).toEqual(new Set(['added', 'left out', 'refused']));
});
