import {afterInterval, newDive} from '../../../models/dive';
import {newAir, newDiver} from '../../../models/diver';
import {newLevel} from '../../../models/levels';
import {kitFromProfile} from '../../../models/profile-fill';
import {DEFAULT_SETTINGS} from '../../../models/settings';
import {newTrip} from '../../../models/trip';
import {EMPTY_LIBRARY} from '../../../services/storage/collections';

export const EMPTY = EMPTY_LIBRARY;

export const aMix = (id, more) => ({...newAir(), id, ...more});

export const aDiver = (id, name, gasIds) => ({
  ...newDiver(name, []),
  id,
  gasIds,
  createdAt: '2027-01-01T00:00:00.000Z',
});

export const aKit = diverId => {
  const air = aMix(`${diverId}-air`);
  return kitFromProfile(aDiver(diverId, '', [air.id]), [air]);
};

export const aDive = (id, tripId, more) => ({
  ...newDive({tripId, start: afterInterval()}, [aKit('me')], DEFAULT_SETTINGS),
  id,
  ...more,
});

export const atDepth = depthM => ({levels: [newLevel(depthM, 25)]});

export const aTrip = (id, name, diveIds) => ({
  ...newTrip(name, '2027-06-12'),
  id,
  diveIds,
});

/** On the reef, Buddy joins one dive and Guide sits one out. The lake is solo. */
export const aLibrary = () => ({
  ...EMPTY,
  trips: [aTrip('reef', 'Reef', ['r1', 'r2']), aTrip('lake', 'Lake', ['l1'])],
  dives: [
    aDive('r1', 'reef', {team: [aKit('me'), aKit('buddy')]}),
    aDive('r2', 'reef', {
      offTeam: [{diverId: 'guide', part: 'satOut', kit: null}],
      notes: 'Épave 沈船 🤿\n"B"',
    }),
    aDive('l1', 'lake'),
  ],
  divers: [
    aDiver('me', 'Me', ['me-air', 'me-50']),
    aDiver('buddy', 'Buddy', ['buddy-air']),
    aDiver('guide', 'Guide', ['guide-air']),
  ],
  gases: [
    aMix('me-air'),
    aMix('me-50', {o2Pct: 50, role: 'deco'}),
    aMix('buddy-air'),
    aMix('guide-air'),
  ],
  settings: {...DEFAULT_SETTINGS, ppO2Bottom: 1.3, noticeAccepted: true},
});

export const edited = (library, collection, id, change) => ({
  ...library,
  [collection]: library[collection].map(record =>
    record.id === id ? {...record, ...change} : record,
  ),
});

export const without = (library, collection, ...ids) => ({
  ...library,
  [collection]: library[collection].filter(({id}) => !ids.includes(id)),
});

export const idsOf = records => records.map(({id}) => id);
