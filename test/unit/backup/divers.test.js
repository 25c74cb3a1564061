import {NO_PROFILE_ID} from '../../../models/diver';
import {withDiverId} from '../../../models/team';
import {someTrips, withSenderNamed} from '../../../services/backup-service';
import {
  aDiver,
  aKit,
  aLibrary,
  aMix,
  edited,
  EMPTY,
  without,
} from '../storage/records';
import {open} from './opening';

const library = aLibrary();
const annas = {
  ...EMPTY,
  divers: [aDiver('anna', 'me', ['air'])],
  gases: [aMix('air')],
};
const namesIn = ({divers}) => divers.map(({name}) => name);

test('other GFs and a deleted mix are offered, and taken one by one', () => {
  const me = edited(library, 'divers', 'me', {gfLow: 50, gasIds: ['me-air']});
  const here = without(me, 'gases', 'me-50');
  const {changes, divers} = open(here, library);
  const [{parts, mixes}] = divers;
  expect(changes).toEqual({});
  expect(parts).toMatchObject([{part: 'gradients'}]);
  expect(mixes).toMatchObject([{sent: {o2Pct: 50}}]);

  const taking = ({key}) => open(here, library, {offers: {[key]: true}}).after;
  expect(taking(parts[0]).divers[0]).toMatchObject({
    gfLow: 30,
    gasIds: ['me-air'],
  });
  expect(taking(mixes[0]).divers[0]).toMatchObject({
    gfLow: 50,
    gasIds: ['me-air', 'me-50'],
  });
});

test('someone new is numbered if their name is taken, and known from then on', () => {
  const {after} = open(annas, library);
  expect(namesIn(after)).toEqual(['me', 'Me (2)', 'Buddy', 'Guide']);
  expect(open(after, library).changes).toEqual({});
});

describe('a diver who is on this phone already', () => {
  const [first] = library.dives;
  const sent = edited(
    edited(library, 'dives', 'r1', {
      levels: [{...first.levels[0], gasIds: {buddy: 'buddy-air'}}],
      dived: [{diverId: 'buddy', levels: []}],
    }),
    'dives',
    'r2',
    {offTeam: [{diverId: 'buddy', part: 'ownGases', kit: aKit('buddy')}]},
  );
  const {after} = open(annas, sent, {sameAs: {buddy: 'anna'}});

  test('takes the place of the file’s everywhere, with the kit that was planned', () => {
    expect(namesIn(after)).toEqual(['me', 'Me (2)', 'Guide']);
    expect(JSON.stringify(after.dives)).toBe(
      JSON.stringify(sent.dives).replaceAll('"buddy"', '"anna"'),
    );
  });

  test('is not asked about again, on either phone', () => {
    for (const merge of [open(after, sent), open(sent, after)]) {
      expect(merge.divers.filter(diver => !diver.isKnown)).toEqual([]);
      expect(merge.changes).toEqual({});
    }
  });

  test('cannot be two of the file’s divers', () => {
    const twice = open(annas, sent, {sameAs: {me: 'anna', buddy: 'anna'}});
    expect(twice.after.dives[0].team.map(kit => kit.diverId)).toEqual([
      'anna',
      'buddy',
    ]);
  });
});

test('a sender with no profile is asked about once', () => {
  const dives = [withDiverId(library.dives[2], 'me', NO_PROFILE_ID)];
  const named = () =>
    withSenderNamed({...EMPTY, trips: [library.trips[1]], dives}, 'Me');
  const {after} = open(annas, named(), {
    sameAs: {[named().divers[0].id]: 'anna'},
  });
  expect(after.dives[0].team[0].diverId).toBe('anna');
  expect(open(after, named()).changes).toEqual({});
});

test('a user with no profile stays one diver when their trip comes back', () => {
  const dives = library.dives.map(dive =>
    withDiverId(dive, 'me', NO_PROFILE_ID),
  );
  const own = {...EMPTY, trips: library.trips, dives};
  const lake = withSenderNamed({...EMPTY, ...someTrips(own, ['lake'])}, 'Ben');
  const {after, outcomes} = open(own, open(annas, lake).after);
  expect(outcomes).toEqual(['Lake: present']);
  expect(after.divers).toHaveLength(annas.divers.length + 1);
  expect(new Set(after.dives.map(dive => dive.team[0].diverId))).toEqual(
    new Set([after.divers[0].id]),
  );
});

test('5,000 divers of one name each get their own', () => {
  const divers = Array.from({length: 5000}, (_, n) =>
    aDiver(`d${n}`, 'Me', []),
  );
  const names = namesIn(open(annas, {...EMPTY, divers}).after);
  expect(new Set(names).size).toBe(5001);
  expect(names.at(-1)).toBe('Me (5001)');
});
