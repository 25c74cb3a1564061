import {logRows} from '../../../dev/replay/log';
import {readLog} from '../../../services/log-service';
import {diveXml, fit, fitOf, square, uddfOf} from '../../support/logs';
import {finish} from '../../support/planning';

const read = (...messages) => finish(readLog(fitOf(messages)));
const samples = fit.samples(square(24, 40));
const ending = [fit.session(0), fit.zone(2)];

test('a dive is on local time, on its one gas with no switch, and reads as in UDDF', () => {
  expect(logRows(fitOf([fit.gas(0, 32), ...samples, ...ending]))).toEqual(
    logRows(Buffer.from(uddfOf([diveXml('2027-06-12T09:00', square(24, 40))]))),
  );
});

test('a file with no zone says so', () => {
  expect(read(...samples, fit.session(0)).isUtc).toBe(true);
  expect(read(...samples, ...ending).isUtc).toBe(false);
});

test('a loop follows its setpoint alerts, and a switch to open circuit', () => {
  const {
    dives: [{steps}],
  } = read(
    fit.setpoints(0.7, 1.3),
    fit.gas(0, 50),
    fit.gas(1, 21, 35, true),
    ...samples,
    fit.alert(2, 25),
    fit.alert(35, 29),
    fit.gasSwitch(35, 0),
    fit.session(0, 63),
  );
  expect(steps.map(({toM, mix, loopBar}) => [toM, mix.o2Pct, loopBar])).toEqual(
    [
      [24, 21, 0.7],
      [24, 21, 1.3],
      [14.5, 21, 1.3],
      [5, 50, null],
      [5, 50, null],
      [0, 50, null],
    ],
  );
});

test('each session is a dive', () => {
  const later = fit.samples(
    square(12, 30).map(([minutes, depthM]) => [minutes + 120, depthM]),
  );
  expect(
    read(...samples, ...later, fit.session(0), fit.session(120)).dives,
  ).toMatchObject([
    {maxDepthM: 24, runTimeMin: 40},
    {maxDepthM: 12, runTimeMin: 30},
  ]);
});

test.each([
  [{lacksGas: true}, [...samples, ...ending]],
  [{lacksGas: true}, [fit.gas(0, 21), ...samples, fit.session(0, 55)]],
  [
    {problem: 'unknownGas', detail: '4'},
    [fit.gas(0, 21), ...samples, fit.gasSwitch(9, 4)],
  ],
  [{problem: 'noSamples'}, ending],
  [{problem: 'freedive'}, [...samples, fit.session(0, 56)]],
])('a dive has %j (%#)', (expected, messages) => {
  expect(read(...messages).dives).toMatchObject([expected]);
});

test('a run holds no dives, and a cut or changed file is damaged', () => {
  const bytes = fitOf([...samples, ...ending]);
  expect(() => read(fit.session(0, 0, 1))).toThrow('noDives');
  expect(() => finish(readLog(bytes.slice(0, -9)))).toThrow('damaged');
  expect(() =>
    finish(readLog(bytes.map((byte, i) => (i === 40 ? byte + 1 : byte)))),
  ).toThrow('damaged');
});
