import {
  capacityL,
  compressibility,
  gaugeBarWith,
  litresAt,
} from '../../../engine';
import {PSI_PER_BAR} from '../../../format/units';
import gas from '../../fixtures/gas.json';

const TRIMIX = {o2Pct: 18, hePct: 45};

test('Z is within 0.7 % of the reference for every mix and pressure', () => {
  const errors = gas.compressibility.flatMap(({mix: [o2Pct, hePct], z}) =>
    gas.absoluteBar.map((bar, i) =>
      Math.abs(compressibility({o2Pct, hePct}, bar) / z[i] - 1),
    ),
  );
  expect(Math.max(...errors)).toBeLessThan(0.007);
});

test('3,600 L out of 24 L of 18/45 at 232 bar leaves 56 bar', () =>
  expect(
    gaugeBarWith(TRIMIX, 24, litresAt(TRIMIX, 24, 232) - 3600),
  ).toBeCloseTo(56, 0));

test.each([0, 0.5, 50, 232, 350])('%d bar comes back from its litres', bar =>
  [TRIMIX, {o2Pct: 100, hePct: 0}].forEach(mix =>
    expect(gaugeBarWith(mix, 12, litresAt(mix, 12, bar))).toBeCloseTo(bar, 6),
  ),
);

test('11.1 L at 3,000 psi holds 77.5 cu ft', () =>
  expect(capacityL(11.1, 3000 / PSI_PER_BAR) / 28.3168).toBeCloseTo(77.5, 1));
