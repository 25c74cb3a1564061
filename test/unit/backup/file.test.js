import {gapsIn} from '../../../models/gaps';
import {LIMITS} from '../../../models/limits';
import {
  BackupRefused,
  backupText,
  parseBackup,
  readBackup,
  someTrips,
} from '../../../services/backup-service';
import {
  aDive,
  aLibrary,
  atDepth,
  edited,
  EMPTY,
  idsOf,
} from '../storage/records';
import {picked} from './picked';

const library = aLibrary();
const text = backupText(library);
const EMPTIES = Array(100_000).fill({});
const withFields = fields => JSON.stringify({...JSON.parse(text), ...fields});
const withEdit = (...edit) => withFields({data: edited(library, ...edit)});

const sending = (...tripIds) =>
  parseBackup(backupText(someTrips(library, tripIds)));

const reasonFor = async file => {
  const error = await readBackup(file).catch(thrown => thrown);
  expect(error).toBeInstanceOf(BackupRefused);
  return error.reason;
};

test.each([
  ['as written', text],
  ['with a byte order mark', `\uFEFF${text}`],
  [
    'laid out anew',
    JSON.stringify({data: null, ...JSON.parse(text)}, null, '\r\t'),
  ],
])('a full backup opens whole %s', async (_how, variant) => {
  expect((await readBackup(picked(variant))).library).toEqual(library);
});

test('one trip takes its dives, divers and their mixes, and no more', () => {
  const {library: backup, hasSettings} = sending('lake');
  expect(idsOf(backup.trips)).toEqual(['lake']);
  expect(idsOf(backup.dives)).toEqual(['l1']);
  expect(idsOf(backup.divers)).toEqual(['me']);
  expect(idsOf(backup.gases)).toEqual(['me-air', 'me-50']);
  expect(hasSettings).toBe(false);
});

test('one trip takes its buddies and those who sat out', () => {
  const backup = sending('reef').library;
  expect(idsOf(backup.divers)).toEqual(['me', 'buddy', 'guide']);
  expect(backup.gases).toEqual(library.gases);
});

test('notes full of commas and brackets are no damage', () => {
  const notes = ',[{,,"'.repeat(300);
  const noted = {
    ...library,
    dives: library.dives.map(dive => ({...dive, notes})),
  };
  expect(parseBackup(backupText(noted)).library).toEqual(noted);
});

test('a dive outside the limits opens, to be corrected', () => {
  const beyond = edited(library, 'dives', 'r1', atDepth(151));
  expect(parseBackup(backupText(beyond)).library).toEqual(beyond);
});

test.each([
  ['trips', 2],
  ['dives', 3],
  ['divers', 2],
  ['gases', 4],
])(
  'a backup made after losing the %s opens, and lacks %d',
  (collection, count) => {
    const rest = {...library, [collection]: []};
    const opened = parseBackup(backupText(rest)).library;
    expect(opened).toEqual(rest);
    expect(gapsIn(opened)).toEqual({...gapsIn(library), [collection]: count});
  },
);

test.each([
  ['unreadable', 'nothing', ''],
  ['foreign', 'UDDF', '<?xml version="1.0"?><uddf/>'],
  ['foreign', 'null', 'null'],
  ['foreign', 'other JSON', '{"version":7,"data":{}}'],
  ['foreign', 'another format', withFields({format: 'logbook'})],
  ['newer', 'a later version', withFields({version: 99, data: undefined})],
  ['damaged', 'no version', withFields({version: undefined})],
  ['damaged', 'half a backup', text.slice(0, text.length / 2)],
  ['damaged', 'half a backup after a BOM', `\uFEFF${text.slice(0, 99)}`],
  [
    'damaged',
    'no list of dives',
    withFields({data: {...library, dives: undefined}}),
  ],
  ['damaged', 'a dive with no levels', withEdit('dives', 'r1', {levels: []})],
  [
    'damaged',
    '100,000 empty dives',
    withFields({data: {...library, dives: EMPTIES}}),
  ],
  [
    'damaged',
    'the same in format 1',
    withFields({version: 1, data: {...EMPTY, dives: EMPTIES}}),
  ],
  [
    'damaged',
    '100,000 empty levels',
    withEdit('dives', 'r1', {levels: EMPTIES}),
  ],
  ['damaged', 'a trip id twice', withEdit('trips', 'lake', {id: 'reef'})],
  ['damaged', 'a dive id twice', withEdit('dives', 'r1', {id: 'r2'})],
  ['damaged', 'a diver id twice', withEdit('divers', 'me', {id: 'buddy'})],
  ['damaged', 'a mix id twice', withEdit('gases', 'me-50', {id: 'me-air'})],
  [
    'damaged',
    'a dive in two trips',
    withEdit('trips', 'lake', {diveIds: ['r1']}),
  ],
  [
    'damaged',
    'a dive twice in a trip',
    withEdit('trips', 'lake', {diveIds: ['l1', 'l1']}),
  ],
])('a file is %s if it holds %s', async (reason, _what, variant) => {
  expect(await reasonFor(picked(variant))).toBe(reason);
});

test('a file that cannot be read is unreadable', async () => {
  const read = () => Promise.reject(new Error('EACCES'));
  expect(await reasonFor({sizeBytes: 10, read})).toBe('unreadable');
});

test('a file over the limit is refused unread', async () => {
  const read = jest.fn(async () => text);
  const sizeBytes = LIMITS.backupBytes;
  expect(await reasonFor({sizeBytes: sizeBytes + 1, read})).toBe('tooLarge');
  expect(read).not.toHaveBeenCalled();
  expect(await readBackup({sizeBytes, read})).toMatchObject({library});
});

test('a backup is not made if its bytes are over the limit', () => {
  const notes = '海'.repeat(LIMITS.notesLength);
  const withDives = length => ({
    ...EMPTY,
    dives: Array.from({length}, (_, n) => aDive(`d${n}`, 'reef', {notes})),
  });
  const {sizeBytes} = picked(backupText(withDives(2800)));
  expect(sizeBytes).toBeLessThan(LIMITS.backupBytes);
  expect(() => backupText(withDives(3100))).toThrow('tooLarge');
});
