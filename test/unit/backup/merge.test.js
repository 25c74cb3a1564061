import {backupText, mergeBackup} from '../../../services/backup-service';
import {
  aDiver,
  aLibrary,
  edited,
  EMPTY,
  idsOf,
  without,
} from '../storage/records';

const library = aLibrary();
const deeper = edited(library, 'dives', 'r2', {maxDepthM: 30});

const open = (here, backup) => {
  const merge = mergeBackup(here, backup);
  const outcomes = merge.trips.map(trip => `${trip.name}: ${trip.outcome}`);
  return {...merge, outcomes, after: {...here, ...merge.changes}};
};

test('an empty phone gets everything but the settings', () => {
  const {after, trips, divers} = open(EMPTY, library);
  expect(after).toEqual({...library, settings: EMPTY.settings});
  expect(trips).toEqual([
    {name: 'Reef', diveCount: 2, outcome: 'new', restoredCount: 0},
    {name: 'Lake', diveCount: 1, outcome: 'new', restoredCount: 0},
  ]);
  expect(divers).toEqual(
    ['Me', 'Buddy', 'Guide'].map(name => ({name, outcome: 'new'})),
  );
});

test('what is here already adds nothing, whatever its key order', () => {
  const reversed = record =>
    Object.fromEntries(Object.entries(record).reverse());
  const merge = open(library, {...library, dives: library.dives.map(reversed)});
  expect(merge.changes).toEqual({});
  expect(merge.outcomes).toEqual(['Reef: present', 'Lake: present']);
  expect(merge.divers[0]).toEqual({name: 'Me', outcome: 'present'});
});

describe('a revised trip', () => {
  test.each([
    ['a deeper dive', deeper],
    ['a buddy fewer', edited(library, 'dives', 'r1', {buddies: []})],
    ['another elevation', edited(library, 'trips', 'reef', {elevationM: 900})],
    [
      'another order',
      edited(library, 'trips', 'reef', {diveIds: ['r2', 'r1']}),
    ],
    ['a dive fewer', edited(library, 'trips', 'reef', {diveIds: ['r1']})],
  ])('with %s is added as a copy, once', (_what, revised) => {
    const first = open(library, revised);
    expect(first.outcomes).toEqual(['Reef (2): copy', 'Lake: present']);
    const second = open(first.after, revised);
    expect(second.outcomes).toEqual(['Reef (2): present', 'Lake: present']);
    expect(second.changes).toEqual({});
  });

  test('gets dives of its own, and leaves the original alone', () => {
    const {trips, dives} = open(library, deeper).after;
    const {id: tripId, diveIds} = trips[2];
    expect(trips.slice(0, 2)).toEqual(library.trips);
    expect(dives).toEqual([
      ...library.dives,
      {...deeper.dives[0], id: diveIds[0], tripId},
      {...deeper.dives[1], id: diveIds[1], tripId},
    ]);
  });

  test('keeps a new name, and numbers each further revision', () => {
    const renamed = edited(library, 'trips', 'reef', {name: 'Wall'});
    expect(open(library, renamed).outcomes[0]).toBe('Wall: copy');
    const third = edited(library, 'dives', 'r2', {maxDepthM: 33});
    expect(open(open(library, deeper).after, third).outcomes[0]).toBe(
      'Reef (3): copy',
    );
  });

  test('is known after a rename, and when handed back', () => {
    const {after} = open(library, deeper);
    const renamed = edited(after, 'trips', after.trips[2].id, {name: 'Final'});
    expect(open(renamed, deeper).outcomes[0]).toBe('Final: present');
    expect(open(deeper, without(renamed, 'trips', 'reef')).changes).toEqual({});
  });

  test('stays valid with the longest name and id', () => {
    const long = {id: 'x'.repeat(64), name: '🤿'.repeat(80)};
    const revised = edited(deeper, 'trips', 'reef', long);
    const {after} = open(edited(library, 'trips', 'reef', long), revised);
    expect(backupText(after)).toContain(`"${'🤿'.repeat(76)} (2)"`);
    expect(open(after, revised).changes).toEqual({});
  });
});

describe('after a loss', () => {
  test.each(['trips', 'dives', 'divers', 'gases'])(
    'a backup restores the %s and nothing else',
    collection => {
      const {changes} = open({...library, [collection]: []}, library);
      expect(changes).toEqual({[collection]: library[collection]});
    },
  );

  test('the dives that come back are counted', () => {
    const {trips} = open(without(library, 'dives', 'r2'), library);
    expect(trips[0]).toMatchObject({outcome: 'present', restoredCount: 1});
  });

  test("a copy's dives return to the copy, not to its original", () => {
    const {after} = open(library, deeper);
    const {changes} = open(
      {...after, dives: []},
      without(after, 'trips', 'reef', 'lake'),
    );
    expect(changes).toEqual({dives: after.dives.slice(-2)});
  });

  test('a new trip takes no id that another trip still lists', () => {
    const sent = edited(library, 'trips', 'lake', {id: 'quarry'});
    const {after} = open({...library, dives: []}, sent);
    expect(after.trips[2].diveIds).toEqual([after.dives[2].id]);
    expect(idsOf(after.dives)).not.toContain('l1');
  });

  test('two revisions are never blended into one trip', () => {
    const {after, outcomes} = open(without(deeper, 'dives', 'r1'), library);
    expect(outcomes[0]).toBe('Reef (2): copy');
    expect(idsOf(after.dives)).not.toContain('r1');
  });

  test('a restored trip is as the file says, and a surviving edit stays', () => {
    const {after} = open({...deeper, trips: []}, library);
    const id = after.trips[0].diveIds[1];
    expect(after.dives).toEqual([...deeper.dives, {...library.dives[1], id}]);
    expect(open(after, library).changes).toEqual({});
  });

  test('a dive that the sender lost stays listed, so later ones stay blocked', () => {
    const sent = without(library, 'dives', 'r1');
    expect(open(EMPTY, sent).after.trips[0].diveIds).toEqual(['r1', 'r2']);
    expect(open(library, sent).changes).toEqual({});
  });
});

describe('divers', () => {
  test('a profile and its mixes stay as they are here', () => {
    const me = edited(library, 'divers', 'me', {gfLow: 50, gasIds: ['me-air']});
    const here = edited(without(me, 'gases', 'me-50'), 'gases', 'me-air', {
      o2Pct: 32,
    });
    expect(open(here, library).changes).toEqual({});
  });

  test('another diver of the same name is numbered, once', () => {
    const first = open(
      {...EMPTY, divers: [aDiver('other', 'Me', [])]},
      library,
    );
    expect(first.after.divers.map(({name}) => name)).toEqual([
      'Me',
      'Me (2)',
      'Buddy',
      'Guide',
    ]);
    const second = open(first.after, library);
    expect(second.divers[0]).toEqual({name: 'Me (2)', outcome: 'present'});
    expect(second.changes).toEqual({});
  });
});
