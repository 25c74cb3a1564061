// Writes the tests' exports into a folder, for `.ci/uddf` to validate.
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  AWKWARD_NAMES,
  deepDive,
  fileOf,
  loopDive,
  namedEverywhere,
  partlyDived,
  randomTrips,
  season,
  tripOf,
} from './samples';

const write = (name, ...inputs) =>
  writeFileSync(
    path.join(process.argv[2], `${name}.uddf`),
    fileOf('uddf', ...inputs).text,
  );

write('empty', []);
write('season', season());
write('deep', [tripOf([deepDive()])]);
write('loop', [tripOf([loopDive()])]);
write('dived', [partlyDived()]);
write('random', randomTrips());
AWKWARD_NAMES.forEach(([name], i) =>
  write(`name-${i}`, ...namedEverywhere(name)),
);
