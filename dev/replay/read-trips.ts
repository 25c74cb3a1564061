import {type Dive, type Kit, newDive} from '../../models/dive';
import {newDiver} from '../../models/diver';
import {LIMITS} from '../../models/limits';
import {carry} from '../../models/profile-fill';
import {DEFAULT_SETTINGS, type Settings} from '../../models/settings';
import {carrying} from '../../models/team';
import {newTrip, type Trip} from '../../models/trip';
import {fileSchema, type MemberInput} from './file-schema';

/** A replay file's trip as the app's records. Each dive has its own ppO2 limit. */
export interface ReplayTrip {
  trip: Trip;
  dives: {dive: Dive; settings: Settings}[];
}

/** Buddies are told apart by their place in a dive's team. */
export const REPLAY_TEAM = Array.from(
  {length: LIMITS.buddies + 1},
  (_, place) => ({
    ...newDiver(place ? `Buddy ${place}` : 'Me', []),
    id: `diver${place}`,
  }),
);

/** The lead of every replayed dive. */
export const [REPLAY_DIVER] = REPLAY_TEAM;

const kitOf = (input: MemberInput, place: number): Kit => ({
  diverId: REPLAY_TEAM[place].id,
  gfLow: input.gf[0],
  gfHigh: input.gf[1],
  sacBottom: input.sacBottom ?? REPLAY_DIVER.sacBottom,
  sacDeco: input.sacDeco ?? REPLAY_DIVER.sacDeco,
  ...carrying(
    [input.bottomGas, ...input.decoGases].map(([o2Pct, hePct, depthM], i) => ({
      ...carry({id: String(i), name: '', o2Pct, hePct}, REPLAY_DIVER.cylinder),
      switchDepthM: depthM ?? null,
    })),
    null,
  ),
});

/** Throws a ZodError that names each bad value. */
export const readTrips = (json: unknown): ReplayTrip[] =>
  fileSchema.parse(json).map((input, tripIndex) => {
    const tripId = `trip${tripIndex}`;
    const dives = input.dives.map((each, order) => {
      const settings = {
        ...DEFAULT_SETTINGS,
        lastStopM: input.lastStopM,
        waterType: input.water,
        ppO2Deco: each.ppO2Deco,
        descentRate: each.descentRate,
        ascentRate: each.ascentRate,
      };
      const dive: Dive = {
        ...newDive({tripId, order}, kitOf(each, 0), settings),
        id: `${tripId}-${order}`,
        status: 'planned',
        surfaceIntervalMin: each.surfaceIntervalMin,
        maxDepthM: each.depthM,
        bottomTimeMin: each.bottomTimeMin,
        levels: each.levels,
        switchMin: each.switchMin,
        buddies: each.team.map((buddy, index) => kitOf(buddy, index + 1)),
        sharedSchedule: true,
      };
      return {dive, settings};
    });
    const trip = {
      ...newTrip(input.id, '2027-01-01'),
      id: tripId,
      elevationM: input.elevationM,
      arrival: input.arrival,
      diveIds: dives.map(each => each.dive.id),
    };
    return {trip, dives};
  });
