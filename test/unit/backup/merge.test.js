import {backupText, parseBackup} from '../../../services/backup-service';
import {fixturesOf} from '../storage/fixtures';
import {
  aDive,
  aLibrary,
  atDepth,
  edited,
  EMPTY,
  idsOf,
  without,
} from '../storage/records';
import {open} from './opening';

const onDay = (base, day) =>
  edited(base, 'trips', 'reef', {changedAt: `2027-05-0${day}T12:00:00.000Z`});
const library = onDay(aLibrary(), 2);
const deeper = onDay(edited(library, 'dives', 'r2', atDepth(30)), 3);
const dived = (base, source) =>
  edited(base, 'dives', 'r1', {dived: [{diverId: 'me', source}]});
const BOTH = {trips: {reef: 'keepBoth'}};

test('a new phone gets everything, settings and quick plan too', () => {
  const {library: whole} = parseBackup(fixturesOf(2).backup);
  const accepted = {...EMPTY.settings, noticeAccepted: true};
  const {after} = open({...EMPTY, settings: accepted}, whole);
  expect(after).toEqual(whole);
  expect(open(after, whole).changes).toEqual({});
});

test('two trips of one name keep it on a new phone', () => {
  const sent = edited(library, 'trips', 'lake', {name: 'Reef'});
  expect(open(EMPTY, sent).after.trips).toEqual(sent.trips);
});

test('a phone in use is only offered the settings', () => {
  const sent = {...library, settings: {...library.settings, lastStopM: 6}};
  expect(open(library, sent)).toMatchObject({
    after: library,
    settings: {isTaken: false},
  });
  expect(open(library, sent, {offers: {settings: true}}).after).toEqual(sent);
});

test('what is here already changes nothing, whatever its key order', () => {
  const reversed = record =>
    Object.fromEntries(Object.entries(record).reverse());
  const merge = open(library, {...library, dives: library.dives.map(reversed)});
  expect(merge.changes).toEqual({});
  expect(merge.outcomes).toEqual(['Reef: present', 'Lake: present']);
});

describe('a revised trip', () => {
  test.each([
    ['Reef: newer, update', library, deeper],
    ['Reef: older, keepMine', deeper, library],
    ['Reef (2): unknownAge, keepBoth', deeper, aLibrary()],
    ['Reef (2): unknownAge, keepBoth', aLibrary(), deeper],
    ['Reef (2): newer, keepBoth', dived(library, 'plan'), deeper],
    ['Reef (2): newer, keepBoth', dived(library, 'log'), dived(deeper, 'plan')],
    ['Reef: newer, update', dived(library, 'log'), dived(deeper, 'log')],
  ])('is met with “%s”', (outcome, here, sent) => {
    expect(open(here, sent).outcomes).toEqual([outcome, 'Lake: present']);
  });

  test('names what differs, and updating makes it the same trip', () => {
    const sent = edited(
      {
        ...deeper,
        dives: [deeper.dives[1], aDive('r3', 'reef'), deeper.dives[2]],
      },
      'trips',
      'reef',
      {name: 'Wall', elevationM: 900, diveIds: ['r2', 'r3']},
    );
    const {trips, after} = open(library, sent);
    expect(trips[0].comparison).toMatchObject({
      details: ['name', 'site'],
      dives: [
        {kind: 'changed', sent: {id: 'r2'}},
        {kind: 'onlySent', sent: {id: 'r3'}},
        {kind: 'onlyHere', here: {id: 'r1'}},
      ],
    });
    expect(after).toEqual(sent);
  });

  test('differs by its order alone', () => {
    const sent = edited(library, 'trips', 'reef', {diveIds: ['r2', 'r1']});
    expect(open(library, sent).trips[0].comparison.details).toEqual(['order']);
  });

  test('kept beside its original has dives of its own, and is its alternative', () => {
    const {after} = open(library, deeper, BOTH);
    const {id: tripId, diveIds, alternativeIds} = after.trips[2];
    expect(after.trips.slice(0, 2)).toEqual(library.trips);
    expect(alternativeIds).toEqual(['reef']);
    expect(after.dives).toEqual([
      ...library.dives,
      {...deeper.dives[0], id: diveIds[0], tripId},
      {...deeper.dives[1], id: diveIds[1], tripId},
    ]);
    expect(open(after, deeper).outcomes[0]).toBe('Reef (2): present');
  });

  test('is known as a copy after a rename, and when handed back', () => {
    const {after} = open(library, deeper, BOTH);
    const {id} = after.trips[2];
    const final = {name: 'Final', changedAt: '2027-05-09T12:00:00.000Z'};
    const alone = without(without(after, 'trips', 'reef'), 'dives', 'r1', 'r2');
    expect(open(edited(alone, 'trips', id, final), deeper).outcomes[0]).toBe(
      'Final: older, keepMine',
    );
    expect(open(deeper, alone).changes).toEqual({});
  });

  test('stays valid with the longest name and id', () => {
    const withLong = base =>
      parseBackup(
        backupText(
          edited(base, 'trips', 'reef', {
            id: 'x'.repeat(64),
            name: '🤿'.repeat(80),
          }),
        ),
      ).library;
    const {after} = open(withLong(aLibrary()), withLong(deeper));
    expect(parseBackup(backupText(after)).library.trips[2].name).toBe(
      `${'🤿'.repeat(76)} (2)`,
    );
    expect(open(after, withLong(deeper)).changes).toEqual({});
  });
});

describe('a trip that counts another on only one of the phones', () => {
  const apart = base =>
    edited(base, 'trips', 'reef', {alternativeIds: ['lake']});

  test.each([
    ['the sender', apart(library), onDay(library, 3)],
    ['this one', library, apart(onDay(library, 3))],
  ])(
    'differs, and becomes the same trip, if that is %s',
    (_who, here, sent) => {
      const {trips, outcomes, after} = open(here, sent);
      expect(outcomes).toEqual(['Reef: newer, update', 'Lake: present']);
      expect(trips[0].comparison.details).toEqual(['alternatives']);
      expect(after).toEqual(sent);
      expect(open(open(here, sent, BOTH).after, sent, BOTH).changes).toEqual(
        {},
      );
    },
  );

  test('stays the alternative of a trip that the file does not hold', () => {
    const sent = without(without(deeper, 'trips', 'lake'), 'dives', 'l1');
    expect(open(apart(library), sent).after).toEqual(apart(deeper));
  });
});

describe('after a loss', () => {
  test.each(['trips', 'dives', 'divers', 'gases'])(
    'a backup restores the %s, and the notice goes',
    collection => {
      const notices = [{id: 'n', kind: 'missing', collection, keptAs: null}];
      const here = {...library, [collection]: [], notices};
      expect(open(here, library).after).toEqual(library);
    },
  );

  test('an older backup puts a lost dive back into its own trip', () => {
    expect(open(without(deeper, 'dives', 'r1'), library).after).toEqual(deeper);
  });

  test("a copy's dives return to the copy, not to its original", () => {
    const {after} = open(library, deeper, BOTH);
    const dives = after.dives.slice(-2);
    const sent = {...after, trips: after.trips.slice(-1), dives};
    expect(open({...after, dives: []}, sent).changes).toEqual({dives});
  });

  test('a new trip takes no id that another trip still lists', () => {
    const sent = edited(library, 'trips', 'lake', {id: 'quarry'});
    const {after} = open({...library, dives: []}, sent);
    expect(after.trips[2].diveIds).toEqual([after.dives[2].id]);
    expect(idsOf(after.dives)).not.toContain('l1');
  });

  test('dives that outlived their trip get it back, with their later edits', () => {
    const {after, outcomes} = open({...deeper, trips: []}, library);
    expect(outcomes[0]).toBe('Reef (2): unknownAge, keepBoth');
    expect(after.trips[0]).toMatchObject({name: 'Reef', diveIds: ['r1', 'r2']});
    expect(after.dives.slice(0, 3)).toEqual(deeper.dives);
  });

  test('a dive that the sender lost stays listed, and deletes none here', () => {
    const sent = without(deeper, 'dives', 'r1');
    expect(open(EMPTY, sent).after.trips[0].diveIds).toEqual(['r1', 'r2']);
    expect(open(library, sent).after).toEqual(deeper);
  });

  test('dives whose trip the sender lost come along', () => {
    expect(open(EMPTY, {...library, trips: []}).after.dives).toEqual(
      library.dives,
    );
  });
});

test('dives from format 1 bring the notice about changed rules, once', () => {
  const {library: old} = parseBackup(fixturesOf(1).backup);
  const {after} = open(EMPTY, old);
  expect(after.notices).toMatchObject([{diveIds: ['r1', 'r2', 'l1']}]);
  expect(open({...after, notices: []}, old).changes).toEqual({});
});

test('a backup of format 1 restores the trips that format 1 lost, and doubles none', () => {
  const file = JSON.parse(fixturesOf(1).backup);
  const upgraded = data => parseBackup(JSON.stringify({...file, data})).library;
  const overnight = surfaceIntervalMin =>
    edited(file.data, 'dives', 'r2', {surfaceIntervalMin});
  const here = upgraded({...overnight(1200), trips: []});
  const sent = upgraded(overnight(1200));
  expect(open(here, sent).after).toEqual(sent);
  expect(open(here, upgraded(overnight(1260))).trips[0].conflict).toBeDefined();
});
