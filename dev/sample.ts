import {type Dive, newDive} from '../models/dive';
import {type DiverProfile, newAir, newDiver} from '../models/diver';
import type {Cylinder, GasMix} from '../models/gas';
import type {Library} from '../models/library';
import {carry, kitFromProfile} from '../models/profile-fill';
import {DEFAULT_SETTINGS} from '../models/settings';
import {carrying} from '../models/team';
import {newTrip, type Trip} from '../models/trip';
import type {Files} from '../services/device';
import {openStorage} from '../services/storage-service';

const cylinder = (volumeL: number, workingPressureBar: number): Cylinder => ({
  volumeL,
  workingPressureBar,
  reserveBar: 50,
});
const TWINS = cylinder(24, 232);
const STAGE = cylinder(11.1, 207);

const mix = (o2Pct: number, hePct = 0): GasMix => ({...newAir(), o2Pct, hePct});

/** Twin cylinders of the first mix, and a stage of each further one. */
export const technical = (...mixes: [number, number?][]) =>
  carrying(
    mixes.map((fractions, index) =>
      carry(mix(...fractions), index ? STAGE : TWINS),
    ),
    null,
  );

export const dive = (
  name: string,
  maxDepthM: number,
  bottomTimeMin: number,
  surfaceIntervalMin = 0,
) => ({
  name,
  maxDepthM,
  bottomTimeMin,
  surfaceIntervalMin,
});

/** Three divers, and a way to add trips that the first of them leads. */
export const startLibrary = () => {
  const gases = [mix(32), mix(32), mix(32)];
  const profiles: Partial<DiverProfile>[] = [
    {name: 'Me', gfLow: 40, gfHigh: 80, sacBottom: 16, sacDeco: 14},
    {name: 'Buddy', sacBottom: 17},
    {name: 'Guide', gfLow: 50, gfHigh: 85, sacBottom: 14, sacDeco: 12},
  ];
  const divers = profiles.map((profile, index) => ({
    ...newDiver('', [gases[index]]),
    cylinder: cylinder(15, 200),
    ...profile,
  }));
  const settings = {...DEFAULT_SETTINGS, noticeAccepted: true};
  const library: Library = {trips: [], dives: [], divers, gases, settings};
  const [me, ...buddies] = divers.map(diver => kitFromProfile(diver, gases));

  const addTrip = (
    about: Pick<Trip, 'name' | 'startDate'> & Partial<Trip>,
    plans: Partial<Dive>[],
  ) => {
    const trip = {...newTrip(about.name, about.startDate), ...about};
    const dives = plans.map(
      (plan, order): Dive => ({
        ...newDive({tripId: trip.id, order}, me, settings),
        status: 'planned',
        ...plan,
      }),
    );
    library.trips.push({...trip, diveIds: dives.map(({id}) => id)});
    library.dives.push(...dives);
  };
  return {library, buddies, addTrip};
};

export const sampleLibrary = (): Library => {
  const {library, buddies, addTrip} = startLibrary();
  const asTeam = (gases: ReturnType<typeof technical>) => ({
    ...gases,
    buddies: buddies.map(kit => ({...kit, ...gases})),
    sharedSchedule: true,
  });
  const safetyStop = {depthM: 5, timeMin: 3};
  addTrip({name: 'Red Sea liveaboard', startDate: '2027-03-06'}, [
    {...dive('North plateau', 48, 25), ...technical([21, 35], [50], [100])},
    {
      ...dive('East wall', 28, 20, 180),
      levels: [{depthM: 14, timeMin: 15}],
      safetyStop,
    },
    {
      ...dive('Deep wreck', 60, 20, 1160),
      ...asTeam(technical([18, 45], [50], [100])),
    },
    {...dive('House reef', 16, 45, 300), safetyStop},
    {...dive('South arch', 42, 25, 1010), ...technical([21, 35], [50])},
    {...dive('Coral garden', 18, 45, 210), safetyStop},
    {...dive('Night dive', 12, 50, 270), safetyStop},
    dive('Pinnacle', 30, 28, 800),
    {...dive('Canyon', 22, 35, 200), safetyStop},
    {
      ...dive('Deep wreck, stern', 55, 22, 1150),
      ...asTeam(technical([18, 45], [50], [100])),
    },
    {...dive('Lagoon', 12, 55, 300), safetyStop},
    {...dive('Drift', 24, 32, 1020), safetyStop},
    {...dive('Last reef', 15, 45, 1400), safetyStop},
  ]);
  const lake = {...technical([21]), waterType: 'fresh' as const};
  addTrip(
    {
      name: 'Mountain lake',
      startDate: '2027-06-19',
      elevationM: 1800,
      arrival: {fromElevationM: 400, hours: 3},
    },
    [
      {...dive('Drop-off', 28, 22), ...lake},
      {...dive('Sunken forest', 18, 35, 180), ...lake},
    ],
  );
  return library;
};

export const storeSampleOnce = async (files: Files): Promise<void> => {
  const storage = await openStorage(files);
  if (!storage.library.settings.noticeAccepted) {
    await storage.save(sampleLibrary());
  }
};
