import {
  bestMix,
  density,
  isHypoxic,
  modM,
  narcoticDepthM,
} from '../../../engine/breathing/mix';
import {surfacePressureBar, waterOf} from '../../../engine/pressure';
import {AIR} from '../../../models/standards';
import {nameOf, planOf} from '../../support/planning';

const SEA = waterOf(1.01325, 'salt');

test('the surface pressure at 2,000 m is 0.795 bar', () =>
  expect(surfacePressureBar(2000)).toBeCloseTo(0.795, 3));

test('oxygen has a MOD of 5.87 m', () =>
  expect(modM({o2Pct: 100, hePct: 0}, 1.6, SEA.surfaceBar)).toBeCloseTo(5.87));

test('END counts oxygen as narcotic', () => {
  expect(narcoticDepthM({o2Pct: 32, hePct: 0}, SEA, 30)).toBeCloseTo(30);
  expect(narcoticDepthM({o2Pct: 18, hePct: 45}, SEA, 60)).toBeCloseTo(28.44);
});

test('air weighs 1.29 g/L at one atmosphere', () =>
  expect(density(AIR, SEA, 0)).toBeCloseTo(1.29));

test('at 5,000 m, 20 % oxygen is hypoxic and air is not', () => {
  const lake = waterOf(surfacePressureBar(5000), 'fresh');
  expect(isHypoxic({o2Pct: 20, hePct: 0}, lake, 0)).toBe(true);
  expect(isHypoxic(AIR, lake, 0)).toBe(false);
});

describe('the best mix', () => {
  const complaints = (depthM, o2Pct, hePct) =>
    planOf(`${depthM}/9`, {gases: [[o2Pct, hePct]]})
      .warnings.map(warning => warning.code)
      .filter(code => ['ppO2High', 'density', 'narcosis'].includes(code));

  test.each([
    [3, 'O2'],
    [30, 'EAN34'],
    [32, '33/10'],
    [70, '17/58'],
  ])('for %i m is %s', (depthM, name) =>
    expect(nameOf(bestMix(SEA, depthM, 1.4, 30))).toBe(name),
  );

  test('for 100 ft has no helium', () =>
    expect(nameOf(bestMix(SEA, 30.48, 1.4, 30.48))).toBe('EAN33'));

  test.each([36, 45, 70, 100, 150])(
    'for %i m has no oxygen or helium to spare',
    depthM => {
      const {o2Pct, hePct} = bestMix(SEA, depthM, 1.4, 30);
      expect(complaints(depthM, o2Pct, hePct)).toEqual([]);
      expect(complaints(depthM, o2Pct + 1, hePct)).toContain('ppO2High');
      expect(complaints(depthM, o2Pct, hePct - 1)).not.toEqual([]);
    },
  );
});
