import {newDive} from '../../../models/dive';
import {newAir, newDiver} from '../../../models/diver';
import {DEFAULT_SETTINGS} from '../../../models/settings';
import {carrying} from '../../../models/team';
import {newTrip} from '../../../models/trip';

export const aMix = (id, more) => ({...newAir(), id, ...more});

export const aDiver = (id, name, gasIds) => ({
  ...newDiver(name, []),
  id,
  gasIds,
  createdAt: '2027-01-01T00:00:00.000Z',
});

export const aGas = (id, o2Pct, more) => ({
  id,
  name: '',
  o2Pct,
  hePct: 0,
  cylinder: {volumeL: 12, workingPressureBar: 200, reserveBar: 50},
  startPressureBar: null,
  switchDepthM: null,
  ...more,
});

export const aKit = diverId => ({
  diverId,
  sacBottom: 20,
  sacDeco: 15,
  gfLow: 30,
  gfHigh: 70,
  ...carrying([aGas(`${diverId}-air`, 21)], null),
});

export const aDive = (id, tripId, order, more) => ({
  ...newDive({tripId, order}, aKit('me'), DEFAULT_SETTINGS),
  id,
  ...more,
});

export const aTrip = (id, name, diveIds) => ({
  ...newTrip(name, '2027-06-12'),
  id,
  diveIds,
});

/** On the reef, Buddy joins one dive and Guide sits one out. The lake is solo. */
export const aLibrary = () => ({
  trips: [aTrip('reef', 'Reef', ['r1', 'r2']), aTrip('lake', 'Lake', ['l1'])],
  dives: [
    aDive('r1', 'reef', 0, {buddies: [aKit('buddy')]}),
    aDive('r2', 'reef', 1, {satOutIds: ['guide'], notes: 'Épave 沈船 🤿\n"B"'}),
    aDive('l1', 'lake', 0),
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

export const EMPTY = {
  trips: [],
  dives: [],
  divers: [],
  gases: [],
  settings: DEFAULT_SETTINGS,
};
