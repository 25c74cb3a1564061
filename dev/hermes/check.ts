// Runs on the Hermes VM, which exits with an error if this throws.
import feet from '../../test/fixtures/feet.json';
import loop from '../../test/fixtures/loop.json';
import metric from '../../test/fixtures/plans.json';
import {readTrips} from '../replay/read-trips';
import {replay} from '../replay/replay';
import {mismatches} from './mismatches';

declare const print: (line: string) => void;

// This VM is older than React Native's, which has `at`.
Object.assign(Array.prototype, {
  at(this: unknown[], index: number) {
    return this[index < 0 ? this.length + index : index];
  },
});

const plans = [...metric, ...feet, ...loop];
const results = readTrips(plans).map(replay);
const problems = plans.flatMap(({id, expected}, trip) =>
  expected.flatMap((row, dive) =>
    mismatches(results[trip][dive], row).map(
      line => `${id}, dive ${dive + 1}: ${line}`,
    ),
  ),
);

if (problems.length) {
  throw new Error(
    `Hermes disagrees with the reference\n${problems.join('\n')}`,
  );
}
print(`Hermes matches all ${results.flat().length} reference dives.`);
