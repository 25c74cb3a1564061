import {litresAt} from '../../../engine';
import {PSI_PER_BAR} from '../../../format/units';
import {totalVolumeL} from '../../../models/gas';
import {
  AIR,
  cylinder,
  cylinders,
  EAN50,
  kitOf,
  loop,
  planOf,
  surfaceMinAt as at,
  tripDiveOf,
  warningsOf,
} from '../../support/planning';

const TWINS = cylinder(12, 200, 50, {rig: 'twin'});

const backOf = (...inputs) => planOf(...inputs).cylinders[0];
/** Above the 15 bar that a regulator cannot deliver. */
const neededL = ({gas, cylinder: size, minimum}) =>
  litresAt(gas, totalVolumeL(size), minimum.neededBar) -
  litresAt(gas, totalVolumeL(size), 15);

/** One diver's litres on the ascent of a dive that is a minute longer, that minute included. */
const ascentL = (levels, fields) => {
  const {segments} = planOf(levels, fields);
  const ascent = segments.slice(
    segments.findLastIndex(each => each.kind === 'level') + 1,
  );
  const firstRow = ascent.findIndex(each => each.kind !== 'ascent');
  return ascent.reduce(
    (litres, {fromM, toM, durationMin}, i) =>
      litres + (i < firstRow ? 40 : 20) * at((fromM + toM) / 2, durationMin),
    40 * at(ascent[0].fromM, 1),
  );
};

describe('minimum gas', () => {
  const directFrom30 = at(30, 1) + at(15, 30 / 9);

  test('is two stressed divers for a minute and then the way up, with no safety stop', () =>
    expect(
      neededL(backOf('30/8', {safetyStop: {depthM: 5, timeMin: 3}})),
    ).toBeCloseTo(2 * 2 * 20 * directFrom30));

  test('is what divers are taught for an AL80 at 100 ft', () => {
    const gases = [[...AIR, cylinder(11.1, 3000 / PSI_PER_BAR)]];
    const psi =
      backOf('30.48/8', {gases, units: 'imperial'}).minimum.neededBar *
      PSI_PER_BAR;
    expect(psi).toBeGreaterThan(1400);
    expect(psi).toBeLessThan(1600);
  });

  test('is at least 40 bar of back gas', () =>
    expect(
      backOf('22/50', {gases: [[...AIR, TWINS], EAN50]}).minimum.neededBar,
    ).toBe(40));

  test('follows the stress factor, and the heaviest breather', () => {
    expect(neededL(backOf('30/8', {stressFactor: 1.5}))).toBeCloseTo(
      60 * directFrom30,
    );
    expect(
      neededL(backOf('30/8', {buddies: [kitOf('buddy', {sacBottom: 30})]})),
    ).toBeCloseTo(120 * directFrom30);
  });

  test('includes the stops that the extra minute adds, at bottom SAC', () =>
    expect(neededL(backOf('40/20'))).toBeCloseTo(2 * ascentL('40/21')));

  test('ends where the receiver has a gas of their own', () => {
    const [air, nitrox] = planOf('40/20', {gases: [AIR, EAN50]}).cylinders;
    expect(neededL(air)).toBeCloseTo(80 * (at(40, 1) + at(30.5, 19 / 9)));
    expect(nitrox.minimum).toBeNull();
  });

  test('lasts to the surface for a buddy who has no gas to switch to, or for a donor who has none', () => {
    const {results} = tripDiveOf('40/20', {
      gases: [AIR, EAN50],
      buddies: [kitOf('buddy')],
    });
    const [lead, buddy] = results.map(plan => neededL(plan.cylinders[0]));
    expect(lead).toBeGreaterThan(2 * ascentL('40/21'));
    expect(buddy).toBeCloseTo(lead / 2 + 40 * (at(40, 1) + at(30.5, 19 / 9)));
  });

  test.each(['27/15 18/50', '27/15 18/50@1'])(
    'is kept in back gas on %s, for a buddy with only air',
    levels => {
      const plan = planOf(levels, {
        gases: [[...AIR, cylinder(12)], EAN50],
        buddies: [kitOf('buddy')],
      });
      expect(plan.cylinders[0]).toMatchObject({
        minimum: {depthM: 18},
        hasDanger: true,
      });
      expect(neededL(plan.cylinders[0])).toBeGreaterThan(
        2 * ascentL('27/15 18/51'),
      );
    },
  );

  test('is also kept in a deco gas breathed deeper than 21 m, but not at 70 ft', () => {
    const [, early] = planOf('40/20', {gases: [AIR, [32, 0], EAN50]}).cylinders;
    expect(early.minimum).toMatchObject({
      depthM: 39,
      plannedBar: expect.closeTo(200),
    });
    expect(neededL(early)).toBeCloseTo(
      80 * at(39, 1) + 40 * (at(39, 1) + at(30, 18 / 9)),
    );
    expect(
      planOf('40/20', {gases: [AIR, EAN50], units: 'imperial'}).cylinders[1]
        .minimum,
    ).toBeNull();
  });

  test.each(['30/5 10/10', '10/5 30/5'])(
    'is that of the worst level of %s',
    levels => {
      expect(backOf(levels).minimum.depthM).toBe(30);
      expect(neededL(backOf(levels))).toBeCloseTo(80 * directFrom30);
    },
  );

  test('is that of a shallower level if the gas runs short there', () =>
    expect(
      backOf('30/5 12/42', {gases: [[...AIR, cylinder(12, 200, 0)]]}).minimum
        .depthM,
    ).toBe(12));

  test('still covers a level from which a direct ascent has no plan', () => {
    expect(planOf('50/58').kind).toBe('outOfRange');
    const gases = [[...AIR, cylinder(60, 350, 0, {rig: 'twin'})]];
    expect(backOf('50/58 6/100 3/200', {gases}).minimum.depthM).toBe(50);
  });

  test('takes no credit for a stage', () => {
    const gases = [[...AIR, cylinders(cylinder(12), cylinder(11))]];
    const [back, stage] = planOf('30/8', {gases}).cylinders;
    expect(back.minimum).toMatchObject({
      neededBar: backOf('30/8').minimum.neededBar,
      plannedBar: expect.closeTo(200),
    });
    expect(stage.minimum).toBeNull();
  });

  test('of an open-circuit buddy is checked against the bailout that they would be given', () => {
    const withBailout = size =>
      planOf('30/8', {
        ...loop(),
        gases: [AIR, [...AIR, size]],
        buddies: [kitOf('buddy', {sacBottom: 40})],
      });
    expect(neededL(withBailout(cylinder(11)).cylinders[1])).toBeCloseTo(
      80 * directFrom30,
    );
    expect(withBailout(cylinder(11)).warnings).toEqual([]);
    expect(withBailout(cylinder(5)).warnings).toMatchObject([
      {code: 'minimumGas', severity: 'danger'},
    ]);
  });
});

describe('turn pressure', () => {
  const backBy = (turnRule, levels, size) =>
    backOf(levels, {turnRule, gases: [[...AIR, size]]});

  test('is not set unless a rule is', () =>
    expect(backOf('18/25').turnBar).toBeNull());

  test.each([
    ['thirds', TWINS, 400 / 3],
    ['halves', TWINS, 125],
    ['sixths', TWINS, 500 / 3],
    ['thirds', cylinder(24, 200, 100), 150],
  ])('by %s in %j is %d', (rule, size, bar) =>
    expect(backBy(rule, '18/25', size).turnBar).toBeCloseTo(bar),
  );

  test.each(['thirds', 'halves'])(
    'by %s keeps a high minimum gas back',
    rule => {
      const {turnBar, minimum} = backBy(rule, '30/8', cylinder(7));
      expect(minimum.neededBar).toBeGreaterThan(100);
      expect(turnBar).toBeCloseTo((200 + minimum.neededBar) / 2);
    },
  );

  test('is the start pressure where the minimum exceeds the fill', () =>
    expect(backBy('thirds', '40/20', cylinder(7)).turnBar).toBeCloseTo(200, 6));

  test('is matched: twin LP104s beside LP85s, both at 3,600 psi, turn near 2,600', () => {
    const twins = volumeL => ({
      gases: [
        [
          32,
          0,
          cylinder(volumeL, 182, 35, {
            rig: 'twin',
            startPressureBar: 3600 / PSI_PER_BAR,
          }),
        ],
      ],
    });
    const {results} = tripDiveOf('27/30', {
      ...twins(16.4),
      turnRule: 'thirds',
      buddies: [kitOf('buddy', twins(13.4))],
    });
    const [larger, smaller] = results.map(
      plan => plan.cylinders[0].turnBar * PSI_PER_BAR,
    );
    expect(smaller).toBeCloseTo(2400);
    expect(Math.abs(larger - 2600)).toBeLessThan(25);
  });

  test.each([
    ['18/50', []],
    ['18/56', [{severity: 'caution'}]],
  ])('is checked against the bottom phase of %s', (levels, warnings) =>
    expect(
      warningsOf(
        planOf(levels, {turnRule: 'thirds', gases: [[32, 0, TWINS]]}),
        'pastTurn',
      ),
    ).toMatchObject(warnings),
  );
});
