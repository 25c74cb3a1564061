import {tripStartMin} from '../../models/clock';
import {
  afterInterval,
  atClock,
  type Dive,
  newDive,
  withOptions,
} from '../../models/dive';
import {newDiver} from '../../models/diver';
import type {Kit} from '../../models/kit';
import {LIMITS} from '../../models/limits';
import {carry, kitFromProfile} from '../../models/profile-fill';
import {DEFAULT_REBREATHER, type Rebreather} from '../../models/rebreather';
import {DEFAULT_SETTINGS} from '../../models/settings';
import {newTrip, type Trip} from '../../models/trip';
import {fileSchema, levelsOf, type MemberInput} from './file-schema';

/** A replay file's trip as the app's records. */
export interface ReplayTrip {
  trip: Trip;
  dives: Dive[];
}

/** Buddies are told apart by their place in a dive's team. */
export const REPLAY_TEAM = Array.from(
  {length: LIMITS.buddies + 1},
  (_, place) => ({
    ...newDiver(place ? `Buddy ${place}` : 'Me', []),
    id: `diver${place}`,
  }),
);

const rebreatherOf = ({
  setpoints,
  decoSetpoint,
  bailoutGf,
  sacBailout,
}: MemberInput): Rebreather | null =>
  setpoints
    ? {
        ...DEFAULT_REBREATHER,
        lowSetpoint: setpoints[0],
        highSetpoint: setpoints[1],
        deco: decoSetpoint
          ? {setpoint: decoSetpoint[0], fromDepthM: decoSetpoint[1]}
          : null,
        bailoutGf: bailoutGf
          ? {gfLow: bailoutGf[0], gfHigh: bailoutGf[1]}
          : null,
        sacBailout: sacBailout ?? DEFAULT_REBREATHER.sacBailout,
      }
    : null;

const kitOf = (input: MemberInput, place: number): Kit => {
  const diver = REPLAY_TEAM[place];
  return {
    ...kitFromProfile(diver, []),
    rebreather: rebreatherOf(input),
    gfLow: input.gf[0],
    gfHigh: input.gf[1],
    sacBottom: input.sacBottom ?? diver.sacBottom,
    sacDeco: input.sacDeco ?? diver.sacDeco,
    gases: [input.bottomGas, ...input.decoGases].map(
      ([o2Pct, hePct, switchDepthM = null], i) =>
        carry(
          {
            id: String(i),
            name: '',
            o2Pct,
            hePct,
            switchDepthM,
            isTravel: false,
          },
          [diver.cylinder],
        ),
    ),
  };
};

/** Throws a ZodError that names each bad value. */
export const readTrips = (json: unknown): ReplayTrip[] =>
  fileSchema.parse(json).map((input, tripIndex) => {
    const trip = {...newTrip(input.id, '2027-01-01'), id: `trip${tripIndex}`};
    const startMin = tripStartMin(trip);
    const dives = input.dives.map((each, index): Dive => {
      const start = index
        ? afterInterval(each.surfaceIntervalMin)
        : atClock(startMin);
      const team = [each, ...each.team].map(kitOf);
      return {
        ...withOptions(
          newDive({tripId: trip.id, start}, team, DEFAULT_SETTINGS),
          {
            units: input.stopsInFeet ? 'imperial' : 'metric',
            lastStopM: input.lastStopM,
            problemMin: each.problemMin,
            waterType: input.water,
            ppO2Deco: each.ppO2Deco,
            descentRate: each.descentRate,
            ascentRate: each.ascentRate,
            switchMin: each.switchMin,
            sharedSchedule: true,
          },
        ),
        id: `${trip.id}-${index}`,
        status: 'planned',
        levels: levelsOf(each),
      };
    });
    const arrival = input.arrival && {
      fromElevationM: input.arrival.fromElevationM,
      clockMin: startMin - input.arrival.hours * 60,
    };
    const diveIds = dives.map(dive => dive.id);
    return {
      trip: {...trip, elevationM: input.elevationM, arrival, diveIds},
      dives,
    };
  });
