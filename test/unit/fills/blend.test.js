import {z} from 'zod';
import {blendRows} from '../../../dev/replay/blend';
import {blend, compressibility, SEA_LEVEL_BAR, toppedUp} from '../../../engine';
import {blends} from '../../fixtures/gas.json';
import {AIR, EAN50, OXYGEN} from '../../support/planning';
import {seeded} from '../../support/random-trips';

const mixOf = ([o2Pct, hePct]) => ({o2Pct, hePct});
const orderOf = (startBar, startMix, bar, mix, topUp = AIR) => ({
  start: {bar: startBar, mix: mixOf(startMix)},
  wanted: {bar, mix: mixOf(mix)},
  topUp: mixOf(topUp),
});

const molesIn = ({mix, bar}) =>
  (bar + SEA_LEVEL_BAR) / compressibility(mix, bar + SEA_LEVEL_BAR);

/** Lets a gas in until the gauge reads `bar`, as a blender would. */
const fillTo = (cylinder, gas, bar) => {
  const before = molesIn(cylinder);
  const mixWith = added => {
    const pct = key =>
      (before * cylinder.mix[key] + added * gas[key]) / (before + added);
    return {o2Pct: pct('o2Pct'), hePct: pct('hePct')};
  };
  let [low, high] = [0, 500];
  while (high - low > 1e-7) {
    const added = (low + high) / 2;
    const hasRoom = before + added < molesIn({mix: mixWith(added), bar});
    [low, high] = hasRoom ? [added, high] : [low, added];
  }
  return {mix: mixWith(low), bar};
};

const analysed = ({start, wanted, topUp}, steps) =>
  [
    [mixOf([0, 100]), steps.heliumToBar],
    [mixOf(OXYGEN), steps.oxygenToBar],
    [topUp, wanted.bar],
  ].reduce((cylinder, [gas, bar]) => fillTo(cylinder, gas, bar), {
    mix: start.mix,
    bar: steps.drainToBar ?? start.bar,
  }).mix;

const pointsApart = (a, b) =>
  Math.max(Math.abs(a.o2Pct - b.o2Pct), Math.abs(a.hePct - b.hePct));

test.each(blends)('$mix at $bar bar, from $startBar bar of $startMix', row => {
  const [found] = blendRows([row]);
  expect(found.drainToBar).toBeNull();
  for (const [step, bar] of Object.entries(row.expected)) {
    expect(Math.abs(found[step] - bar)).toBeLessThan(0.5);
  }
});

test('following the steps gives the wanted mix, and drains no more than it must', () => {
  const {int, pick} = seeded(19);
  const anyMix = () => {
    const o2Pct = int(8, 60);
    return pick(AIR, [32, 0], EAN50, OXYGEN, [o2Pct, int(0, 92 - o2Pct)]);
  };
  let drains = 0;
  for (let round = 0; round < 400; round++) {
    const topUp = pick(AIR, AIR, [32, 0], anyMix());
    const startBar = pick(0, int(0, 300), int(0, 300));
    const order = orderOf(startBar, anyMix(), int(100, 300), anyMix(), topUp);
    const steps = blend(order);
    if (steps.kind === 'steps') {
      const {drainToBar, heliumToBar, oxygenToBar} = steps;
      const gauge = [drainToBar ?? startBar, heliumToBar, oxygenToBar];
      [...gauge.slice(1), order.wanted.bar].forEach((bar, step) =>
        expect(bar).toBeGreaterThan(gauge[step] - 1e-3),
      );
      expect(
        pointsApart(analysed(order, steps), order.wanted.mix),
      ).toBeLessThan(
        drainToBar > 0.01 && topUp === AIR && order.wanted.mix.o2Pct > 20
          ? 0.01
          : 0.501,
      );
      if (drainToBar !== null) {
        drains += 1;
        const less = {...order, start: {...order.start, bar: drainToBar + 1}};
        expect(blend(less).drainToBar).toBeCloseTo(drainToBar);
        // With a step to spare, more could have stayed in.
        const rises = [...gauge.slice(1), order.wanted.bar].map(
          (bar, step) => bar - gauge[step],
        );
        expect(Math.min(...rises)).toBeLessThan(0.01);
      }
    }
  }
  expect(drains).toBeGreaterThan(100);
});

test.each([
  ['a richer nitrox', orderOf(150, EAN50, 200, [32, 0]), 72.1],
  ['the same mix at a higher pressure', orderOf(230, AIR, 200, AIR), 200],
  ['helium, for a nitrox', orderOf(80, [18, 45], 200, [32, 0]), 0],
  ['nitrogen, for pure oxygen', orderOf(80, EAN50, 200, OXYGEN), 0],
])('%s is drained', (_, order, bar) => {
  expect(blend(order).drainToBar).toBeCloseTo(bar, 0);
});

test('nothing is drained where that would bring the mix no nearer', () => {
  expect(blend(orderOf(100, AIR, 200, [20.9, 0]))).toMatchObject({
    drainToBar: null,
    mix: {o2Pct: expect.closeTo(21)},
  });
});

test.each([
  ['tooRich', orderOf(0, AIR, 200, [10, 20])],
  ['tooRich', orderOf(0, AIR, 200, [28, 0], [32, 0])],
  ['tooMuchHelium', orderOf(0, AIR, 200, [32, 0], [21, 35])],
  ['noNitrogen', orderOf(0, AIR, 200, [32, 0], OXYGEN)],
  ['residue', orderOf(0, AIR, 50, OXYGEN)],
])('an impossible mix has the cause %s, and no figure', (obstacle, order) => {
  expect(blend(order)).toEqual({kind: 'impossible', obstacle});
});

test('a plain top-up thins the helium too', () => {
  const order = orderOf(100, [18, 45], 232, AIR);
  const {mix} = fillTo(order.start, order.topUp, 232);
  expect(pointsApart(toppedUp(order), mix)).toBeLessThan(1e-4);
  expect(mix.hePct).toBeCloseTo(20.3, 0);
  expect(toppedUp(orderOf(200, AIR, 200, AIR))).toBeNull();
});

test('the replay script names a bad value by its path', () => {
  const read = () => blendRows([blends[0], {...blends[0], mix: [60, 50]}]);
  expect(read).toThrow(z.ZodError);
  expect(read).toThrow(/1,\s+"mix"/);
});
