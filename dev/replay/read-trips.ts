import {z} from 'zod';
import {diveSchema, newDive, type Dive, type Kit} from '../../models/dive';
import {newDiver} from '../../models/diver';
import {carry} from '../../models/profile-fill';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '../../models/settings';
import {carrying} from '../../models/team';
import {newTrip, tripSchema, type Trip} from '../../models/trip';

const gas = z.tuple([z.number(), z.number(), z.number().optional()]);

const member = z.object({
  gf: z.tuple([z.number(), z.number()]),
  bottomGas: gas,
  decoGases: z.array(gas).default([]),
  sacBottom: z.number().optional(),
  sacDeco: z.number().optional(),
});

const dive = member.extend({
  depthM: z.number(),
  bottomTimeMin: z.number(),
  surfaceIntervalMin: z.number().default(0),
  descentRate: z.number().default(DEFAULT_SETTINGS.descentRate),
  ascentRate: z.number().default(DEFAULT_SETTINGS.ascentRate),
  switchMin: z.number().default(1),
  ppO2Deco: settingsSchema.shape.ppO2Deco.default(DEFAULT_SETTINGS.ppO2Deco),
  levels: z.array(z.tuple([z.number(), z.number()])).default([]),
  team: z.array(member).default([]),
});

const file = z.array(
  z.object({
    id: z.string(),
    elevationM: tripSchema.shape.elevationM,
    water: settingsSchema.shape.waterType,
    lastStopM: settingsSchema.shape.lastStopM,
    arrival: tripSchema.shape.arrival.default(null),
    dives: z.array(dive),
  }),
);

/** A replay file's trip as the app's records. Each dive has its own ppO2 limit. */
export interface ReplayTrip {
  trip: Trip;
  dives: {dive: Dive; settings: Settings}[];
}

/** The lead of every replayed dive. Buddies are told apart by their place. */
export const REPLAY_DIVER = {...newDiver('Me', []), id: 'diver0'};

const kitOf = (input: z.infer<typeof member>, place: number): Kit => ({
  diverId: `diver${place}`,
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
  file.parse(json).map((input, tripIndex) => {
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
      const checked = diveSchema.safeParse({
        ...newDive({tripId, order}, kitOf(each, 0), settings),
        id: `${tripId}-${order}`,
        status: 'planned',
        surfaceIntervalMin: each.surfaceIntervalMin,
        maxDepthM: each.depthM,
        bottomTimeMin: each.bottomTimeMin,
        levels: each.levels.map(([depthM, timeMin]) => ({depthM, timeMin})),
        // Only a replay may switch in no time, to match other planners.
        switchMin: each.switchMin || 1,
        buddies: each.team.map((buddy, index) => kitOf(buddy, index + 1)),
        sharedSchedule: true,
      });
      if (!checked.success) {
        checked.error.issues.forEach(issue =>
          issue.path.unshift(tripIndex, 'dives', order),
        );
        throw checked.error;
      }
      return {dive: {...checked.data, switchMin: each.switchMin}, settings};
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
