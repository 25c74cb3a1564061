import {gaugesAt, litresAt, waterAt} from '../../../engine';
import {
  AIR,
  cylinder,
  cylinders,
  EAN50,
  lineOf,
  planOf,
  surfaceMinAt as at,
  tripDiveOf,
} from '../../support/planning';

const AL40 = cylinder(5.7, 207);
const codesOf = plan => plan.warnings.map(({code}) => code);

test('real gas sets the end pressure, while the gas available stays ideal', () => {
  const [use] = planOf('18/25', {
    gases: [[...AIR, cylinder(12, 300)]],
  }).cylinders;
  expect(use.availableL).toBe(3000);
  expect(
    litresAt(use.gas, 12, 300) - litresAt(use.gas, 12, use.endBar),
  ).toBeCloseTo(1446, 0);
  expect(use.endBar).toBeLessThan(300 - use.usedL / 12 - 20);
});

test('a part fill counts from its start pressure', () =>
  expect(
    planOf('18/10', {
      gases: [[...AIR, cylinder(12, 200, 50, {startPressureBar: 150})]],
    }).cylinders,
  ).toMatchObject([{startBar: 150, availableL: 1200}]));

test.each(['twin', 'sidemount'])(
  'a %s pair is one gauge over both cylinders',
  rig => {
    const endBar = size =>
      planOf('30/20', {gases: [[...AIR, size]]}).cylinders[0].endBar;
    expect(endBar(cylinder(12, 200, 50, {rig}))).toBe(endBar(cylinder(24)));
  },
);

test('a later level is breathed at the bottom SAC, even after stops', () => {
  const usedL = levels => planOf(levels).cylinders[0].usedL;
  expect(usedL('30/25 3/40') - usedL('30/25 3/30')).toBeCloseTo(20 * at(3, 10));
});

describe('cylinders of one mix are one supply', () => {
  const withDeco = (...deco) =>
    planOf('50/30', {
      gases: [[21, 35, cylinder(18, 232, 50, {rig: 'twin'})], ...deco],
    });

  test.each([
    ['listed together', [[...EAN50, cylinders(AL40, AL40)]]],
    [
      'listed apart',
      [
        [...EAN50, AL40],
        [...EAN50, AL40],
      ],
    ],
  ])('two AL40s of EAN50, %s, cover what one cannot', (_, deco) => {
    const one = withDeco([...EAN50, AL40]);
    const two = withDeco(...deco);
    expect(codesOf(one)).toContain('gasShort');
    expect(codesOf(two)).toEqual(
      codesOf(one).filter(code => code !== 'gasShort'),
    );
    expect(lineOf(two)).toBe(lineOf(one));
    const [, first, second] = two.cylinders;
    expect(first).toMatchObject({
      endBar: expect.closeTo(50),
      doneAtMin: expect.any(Number),
      hasDanger: false,
    });
    expect(first.usedL + second.usedL).toBeCloseTo(one.cylinders[1].usedL);
  });

  test('a shortage is that of the whole supply, and marks its last cylinder', () => {
    const plan = withDeco([...EAN50, cylinders(cylinder(3), cylinder(3))]);
    expect(plan.warnings[0]).toMatchObject({code: 'gasShort', availableL: 900});
    expect(plan.cylinders.map(use => use.hasDanger)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('a stage goes down to its drop pressure before the back gas is touched', () => {
    const tripDive = tripDiveOf('20/50', {
      gases: [[32, 0, cylinders(cylinder(24), cylinder(11, 200, 115))]],
    });
    const [plan] = tripDive.results;
    const [back, stage] = plan.cylinders;
    expect([back.role, stage.role]).toEqual(['back', 'stage']);
    expect(
      gaugesAt(
        tripDive.dive.team[0],
        plan.segments,
        waterAt(tripDive),
        stage.doneAtMin,
      ),
    ).toEqual([expect.closeTo(200), expect.closeTo(115)]);
    expect(stage.endBar).toBeCloseTo(115);
  });
});
