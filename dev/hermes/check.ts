// Runs on the Hermes VM, which exits with an error if this throws.
import plans from '../../test/fixtures/plans.json';
import {readTrips} from '../replay/read-trips';
import {replay} from '../replay/replay';
import {mismatches} from './mismatches';

declare const print: (line: string) => void;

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
