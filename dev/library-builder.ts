import {DAY_MIN, midnightOfDate, tripStartMin} from '../models/clock';
import {
  afterInterval,
  atClock,
  type Dive,
  newDive,
  withOptions,
} from '../models/dive';
import type {DiveOptions} from '../models/dive-options';
import {type DiverProfile, newAir, newDiver} from '../models/diver';
import type {Cylinder, GasMix} from '../models/gas';
import type {Kit} from '../models/kit';
import {newLevel} from '../models/levels';
import type {Library} from '../models/library';
import {carry, kitFromProfile} from '../models/profile-fill';
import {DEFAULT_REBREATHER} from '../models/rebreather';
import {newTrip, type Trip} from '../models/trip';
import {EMPTY_LIBRARY} from '../services/storage/collections';

const cylinder = (
  volumeL: number,
  workingPressureBar: number,
  rig: Cylinder['rig'] = 'single',
): Cylinder => ({
  volumeL,
  rig,
  workingPressureBar,
  reserveBar: 50,
});
const TWINS = cylinder(12, 232, 'twin');
const STAGE = cylinder(11.1, 207);

const mix = (o2Pct: number, hePct = 0): GasMix => ({...newAir(), o2Pct, hePct});

/** How a dive differs from a new one. */
export interface DiveSketch extends Partial<Omit<Dive, 'options'>> {
  lead?: Partial<Kit>;
  buddies?: Kit[];
  options?: Partial<DiveOptions>;
  /** Opens this day of the trip, counting from 1. */
  day?: number;
}

/** Gives the lead twin cylinders of the first mix, and a stage of each further one. */
export const technical = (...mixes: [number, number?][]) => ({
  lead: {
    gases: mixes.map((fractions, index) =>
      carry(mix(...fractions), [index ? STAGE : TWINS]),
    ),
  },
});

/** Puts the lead on a rebreather with this diluent, and a stage of each bailout mix. */
export const onLoop = (
  diluent: [number, number?],
  ...bailout: [number, number?][]
) => ({
  lead: {
    rebreather: DEFAULT_REBREATHER,
    gases: [
      carry(mix(...diluent), [cylinder(3, 200)]),
      ...bailout.map(fractions => carry(mix(...fractions), [STAGE])),
    ],
  },
});

export const dive = (
  name: string,
  depthM: number,
  timeMin: number,
  intervalMin = 0,
) => ({
  name,
  levels: [newLevel(depthM, timeMin)],
  start: afterInterval(intervalMin),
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
  const settings = {...EMPTY_LIBRARY.settings, noticeAccepted: true};
  const library: Library = {
    ...EMPTY_LIBRARY,
    trips: [],
    dives: [],
    divers,
    gases,
    settings,
  };
  const [me, ...others] = divers.map(diver => kitFromProfile(diver, gases));

  const addTrip = (
    about: Pick<Trip, 'name' | 'startDate'> & Partial<Trip>,
    sketches: DiveSketch[],
  ) => {
    const trip = {...newTrip(about.name, about.startDate), ...about};
    const dives = sketches.map(
      (
        {
          lead,
          buddies = [],
          options = {},
          day,
          start = afterInterval(),
          ...rest
        },
        index,
      ): Dive => {
        const opensDay =
          day ?? (index === 0 && start.kind === 'interval' ? 1 : 0);
        const place = {
          tripId: trip.id,
          start: opensDay
            ? atClock(tripStartMin(trip) + (opensDay - 1) * DAY_MIN)
            : start,
        };
        return {
          ...withOptions(
            newDive(place, [{...me, ...lead}, ...buddies], settings),
            options,
          ),
          status: 'planned',
          ...rest,
        };
      },
    );
    library.trips.push({...trip, diveIds: dives.map(({id}) => id)});
    library.dives.push(...dives);
  };

  /** All three on one schedule, with the lead's gases. */
  const asTeam = ({lead}: {lead: Partial<Kit>}): DiveSketch => ({
    lead,
    buddies: others.map(kit => ({...kit, ...lead})),
    options: {sharedSchedule: true},
  });
  return {library, buddies: others, addTrip, asTeam};
};

/** Minutes on the site's clock. */
export const clockAt = (isoDate: string, hours: number) =>
  midnightOfDate(isoDate) + hours * 60;
