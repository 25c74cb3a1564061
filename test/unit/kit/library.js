import {tripStartMin} from '../../../models/clock';
import {atClock} from '../../../models/dive';
import {newDiver} from '../../../models/diver';
import {profileWithKit} from '../../../models/profile';
import {DEFAULT_SETTINGS} from '../../../models/settings';
import {newTrip} from '../../../models/trip';
import {saveDiver} from '../../../state/edits/divers';

export const applied = (library, edit) => ({...library, ...edit(library)});

/** The profile behind a kit, without what is typed for one dive. */
const profileBehind = kit => {
  const blank = {...newDiver(kit.diverId, []), id: kit.diverId};
  const gases = kit.gases
    .filter(gas => !gas.isTravel)
    .map(gas => ({...gas, switchDepthM: null}));
  return profileWithKit({diver: blank, mixes: []}, {...kit, gases});
};

/** A trip of one dive, and a profile for each of these kits. */
export const libraryOf = (dive, kits = dive.team) => {
  const trip = {
    ...newTrip('Trip', '2027-06-12'),
    id: 'trip',
    diveIds: [dive.id],
  };
  return kits
    .map(profileBehind)
    .map(({diver, mixes}) => saveDiver(diver, mixes))
    .reduce(applied, {
      trips: [trip],
      dives: [{...dive, start: atClock(tripStartMin(trip))}],
      divers: [],
      gases: [],
      settings: DEFAULT_SETTINGS,
    });
};
