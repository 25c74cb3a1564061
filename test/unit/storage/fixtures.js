import fs from 'node:fs';
import path from 'node:path';

// These files stand for what is on users' phones. If a change of schema fails
// on them, raise the format version and migrate: the fixtures stay as they are.

/** The text of a format's backup, and of its stored files by name. */
export const fixturesOf = version => {
  const folder = path.join(__dirname, `../../fixtures/format-${version}`);
  const {'backup.json': backup, ...stored} = Object.fromEntries(
    fs
      .readdirSync(folder)
      .map(name => [name, fs.readFileSync(path.join(folder, name), 'utf8')]),
  );
  return {backup, stored};
};
