import {readTrips} from '../../../dev/replay/read-trips';
import {replay} from '../../../dev/replay/replay';
import feet from '../../fixtures/feet.json';
import loop from '../../fixtures/loop.json';
import plans from '../../fixtures/plans.json';

const oxygenSlack = wanted => 0.02 * wanted + 0.2;

const TOLERANCES = {
  runTimeMin: () => 0.01,
  surfacingGfPct: () => 0.01,
  gasUseL: wanted => 0.001 * wanted,
  cnsPct: oxygenSlack,
  otu: oxygenSlack,
};

/** Puts the wanted figure in place of one near enough, so a diff shows only misses. */
const settle = (actual, wanted, tolerance) => {
  if (Array.isArray(actual)) {
    return actual.map((each, i) => settle(each, wanted?.[i], tolerance));
  }
  return Math.abs(actual - wanted) <= tolerance(wanted) ? wanted : actual;
};

/** Only the keys that the reference has. */
const settled = (row, wanted) =>
  Object.fromEntries(
    Object.keys(wanted).map(key => {
      if (key === 'bailout') {
        return [key, settled(row.bailout, wanted.bailout)];
      }
      return [
        key,
        TOLERANCES[key]
          ? settle(row[key], wanted[key], TOLERANCES[key])
          : row[key],
      ];
    }),
  );

test.each([...plans, ...feet, ...loop])(
  'matches the reference plan: $id',
  trip => {
    const rows = replay(readTrips([trip])[0]);
    expect(rows.map((row, i) => settled(row, trip.expected[i]))).toEqual(
      trip.expected,
    );
  },
);
