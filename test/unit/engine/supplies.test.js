import {
  compressibility,
  gaugeBar,
  litresAt,
} from '../../../engine/assess/real-gas';
import {
  AIR,
  cylinder,
  EAN50,
  kitOf,
  OXYGEN,
  planOf,
} from '../../support/planning';

const TWINS = cylinder(24);

/** Minutes at the surface that take as much gas as these at a mean depth. */
const at = (depthM, minutes) => (minutes * (1.01325 + depthM / 10)) / 1.01325;
const bottomOf = (...inputs) => planOf(...inputs).supplies[0];
const neededL = ({gas, minimum}) => litresAt(gas, minimum.neededBar);

describe('real gas', () => {
  test.each([
    [21, 0, 1.036, 1.11],
    [100, 0, 0.957, 0.998],
    [0, 100, 1.094, 1.14],
  ])(
    'Z of %i/%i is %f at 200 bar and %f at 300',
    (o2Pct, hePct, at200, at300) => {
      expect(compressibility({o2Pct, hePct}, 200)).toBeCloseTo(at200, 3);
      expect(compressibility({o2Pct, hePct}, 300)).toBeCloseTo(at300, 3);
    },
  );

  test.each([0, 50, 232, 350])('%i bar comes back from its litres', bar =>
    kitOf('me', {gases: [AIR, OXYGEN, [5, 95]]}).gases.forEach(gas =>
      expect(gaugeBar(gas, litresAt(gas, bar))).toBeCloseTo(bar, 6),
    ),
  );

  test('sets the end pressure, while the gas available stays ideal', () => {
    const supply = bottomOf('18/25', {gases: [[...AIR, cylinder(12, 300)]]});
    expect(supply.availableL).toBe(3000);
    expect(litresAt(supply.gas, supply.endBar)).toBeCloseTo(
      3600 / 1.11 - 1446,
      1,
    );
    expect(supply.endBar).toBeLessThan(300 - supply.usedL / 12 - 20);
  });

  test('starts from a part fill', () =>
    expect(
      bottomOf('18/10', {gases: [[...AIR, {startPressureBar: 150}]]}),
    ).toMatchObject({startBar: 150, availableL: 1200}));
});

test('a later level is breathed at the bottom SAC, even after stops', () => {
  const usedL = levels => bottomOf(levels).usedL;
  expect(usedL('30/25 3/40') - usedL('30/25 3/30')).toBeCloseTo(20 * at(3, 10));
});

describe('minimum gas', () => {
  const directFrom30 = at(30, 1) + at(15, 30 / 9);

  test('is two stressed divers for a minute and then the way up', () => {
    const supply = bottomOf('30/8');
    expect(neededL(supply)).toBeCloseTo(2 * 1.5 * 20 * directFrom30);
    const usedL = 20 * (at(15, 30 / 18) + at(30, 8 - 30 / 18));
    expect(litresAt(supply.gas, supply.minimum.plannedBar)).toBeCloseTo(
      2400 / 1.036 - usedL,
    );
  });

  test('follows the stress factor', () =>
    expect(neededL(bottomOf('30/8', {stressFactor: 2}))).toBeCloseTo(
      80 * directFrom30,
    ));

  test('covers the heaviest breather for everyone', () =>
    expect(
      neededL(bottomOf('30/8', {buddies: [kitOf('buddy', {sacBottom: 30})]})),
    ).toBeCloseTo(90 * directFrom30));

  test('includes the stops', () => {
    const stops =
      at(18, 1) + at(15, 1) + at(12, 1) + at(9, 4) + at(6, 6) + at(3, 16);
    expect(neededL(bottomOf('40/20'))).toBeCloseTo(
      60 * (at(40, 1) + at(20, 40 / 9) + stops),
    );
  });

  test('ends at the first switch', () => {
    const [air, nitrox] = planOf('40/20', {gases: [AIR, EAN50]}).supplies;
    expect(neededL(air)).toBeCloseTo(60 * (at(40, 1) + at(30.5, 19 / 9)));
    expect(nitrox.minimum).toBeNull();
  });

  test('lasts to the surface for a buddy who has no gas to switch to', () => {
    const own = at(40, 1) + at(30.5, 19 / 9);
    const buddy = neededL(bottomOf('40/20')) / 60;
    const team = {gases: [AIR, EAN50], buddies: [kitOf('buddy')]};
    expect(neededL(bottomOf('40/20', team))).toBeCloseTo(30 * (own + buddy));
  });

  test('is also kept in a deco gas breathed deeper than 21 m', () => {
    const [, early] = planOf('40/20', {gases: [AIR, [32, 0], EAN50]}).supplies;
    expect(early.minimum).toMatchObject({
      depthM: 39,
      plannedBar: expect.closeTo(200),
    });
    expect(neededL(early)).toBeCloseTo(60 * (at(39, 1 + 1) + at(30, 18 / 9)));
  });

  test.each(['30/5 10/10', '10/5 30/5'])(
    'is that of the worst level of %s',
    levels => {
      const supply = bottomOf(levels);
      expect(supply.minimum.depthM).toBe(30);
      expect(neededL(supply)).toBeCloseTo(60 * directFrom30);
    },
  );

  test('is that of a shallower level if the gas runs short there', () => {
    const gases = [[...AIR, cylinder(12, 200, 0)]];
    expect(bottomOf('30/5 12/42', {gases}).minimum.depthM).toBe(12);
  });

  test('still covers a level from which a direct ascent has no plan', () => {
    expect(planOf('50/58').kind).toBe('outOfRange');
    expect(bottomOf('50/58 6/100 3/200').minimum.depthM).toBe(50);
  });
});

describe('turn pressure', () => {
  const supplyBy = (turnRule, levels, size) =>
    bottomOf(levels, {turnRule, gases: [[...AIR, size]]});

  test.each([
    ['thirds', TWINS, 400 / 3],
    ['halves', TWINS, 125],
    ['thirds', cylinder(24, 200, 100), 150],
  ])('by %s in %j is %d', (rule, size, bar) =>
    expect(supplyBy(rule, '18/25', size).turnBar).toBeCloseTo(bar),
  );

  test.each(['thirds', 'halves'])(
    'by %s keeps a high minimum gas back',
    rule => {
      const {turnBar, minimum} = supplyBy(rule, '30/8', cylinder(7));
      expect(minimum.neededBar).toBeGreaterThan(100);
      expect(turnBar).toBeCloseTo((200 + minimum.neededBar) / 2);
    },
  );

  test('is the start pressure where the minimum exceeds the fill', () =>
    expect(supplyBy('thirds', '40/20', cylinder(7)).turnBar).toBe(200));
});
