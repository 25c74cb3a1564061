import fs from 'node:fs';
import path from 'node:path';
import {readBackup} from '../../../services/backup-service';
import {openStorage} from '../../../services/storage-service';
import {picked} from '../backup/picked';
import {diskWith} from './disk';

// These files stand for what is on users' phones. If a change of schema fails
// here, raise the format version and migrate: the fixtures stay as they are.

const fixture = name =>
  fs.readFileSync(
    path.join(__dirname, '../../fixtures/format-1', `${name}.json`),
    'utf8',
  );

const NAMES = ['trips', 'dives', 'divers', 'gases', 'settings'];
const library = Object.fromEntries(
  NAMES.map(name => [name, JSON.parse(fixture(name)).data]),
);

test('stored files of format 1 open whole', async () => {
  const texts = NAMES.map(name => [`${name}.json`, fixture(name)]);
  const files = diskWith('ios', {}, Object.fromEntries(texts));
  expect(await openStorage(files)).toMatchObject({library, notices: []});
});

test('a backup of format 1 opens whole', async () => {
  expect(await readBackup(picked(fixture('backup')))).toMatchObject(library);
});
