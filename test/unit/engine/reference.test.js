import {mismatches} from '../../../dev/hermes/mismatches';
import {readTrips} from '../../../dev/replay/read-trips';
import {replay} from '../../../dev/replay/replay';
import feet from '../../fixtures/feet.json';
import loop from '../../fixtures/loop.json';
import plans from '../../fixtures/plans.json';

test.each([...plans, ...feet, ...loop])(
  'matches the reference plan: $id',
  trip => {
    const rows = replay(readTrips([trip])[0]);
    expect(rows.map((row, i) => mismatches(row, trip.expected[i]))).toEqual(
      trip.expected.map(() => []),
    );
  },
);
