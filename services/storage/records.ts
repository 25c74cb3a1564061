import type {z} from 'zod';
import {divesInTripOrder} from '../../models/changes';
import {compiledDiveSchema} from '../../models/dive';
import {diverSchema} from '../../models/diver';
import {parseShape} from '../../models/fields';
import {gasMixSchema} from '../../models/gas';
import type {Library} from '../../models/library';
import {noticeSchema} from '../../models/notices';
import {quickPlanSchema} from '../../models/quick-plan';
import {settingsSchema} from '../../models/settings';
import {type Trip, tripSchema} from '../../models/trip';
import {type Collection, EMPTY_LIBRARY} from './collections';

/** A library's JSON, unchecked. A collection that has no file is left out. */
export type RawLibrary = Partial<Record<Collection, unknown>>;

/** Called for each thing that cannot be read. It may throw, to stop at the first. */
export type OnDamage = (collection: Collection) => void;

/** Gives all that can be read. References to missing records are allowed. */
type Reader<T> = (json: unknown, onDamage: () => void) => T;

/**
 * Records are immutable, so one that has passed is not checked again: saving
 * one dive costs one check, however many are stored with it.
 */
export const listReader = <T extends {id: string}>(
  schema: z.ZodType<T>,
): Reader<T[]> => {
  const passed = new WeakMap<object, T>();
  return (json = [], onDamage) => {
    const records = new Map<string, T>();
    for (const each of Array.isArray(json) ? json : [null]) {
      const record = passed.get(each) ?? parseShape(schema, each);
      if (record && !records.has(record.id)) {
        passed.set(each, record).set(record, record);
        records.set(record.id, record);
      } else {
        onDamage();
      }
    }
    return [...records.values()];
  };
};

/** For a file of one record, where a field that cannot be read takes its default. */
const fieldsReader =
  <Schema extends z.ZodObject>(
    schema: Schema,
    defaults: z.infer<Schema>,
  ): Reader<z.infer<Schema>> =>
  (json = defaults, onDamage) => {
    const given: Record<string, unknown> = Object(json);
    const fields = Object.entries(schema.shape).flatMap(([key, field]) => {
      const value = parseShape(field, given[key]);
      if (value === undefined && !field.safeParse(given[key]).success) {
        onDamage();
      }
      return value === undefined ? [] : [[key, value]];
    });
    return {...defaults, ...Object.fromEntries(fields)};
  };

const readTripList = listReader(tripSchema);

/** A dive belongs to the first place that lists it. */
const readTrips: Reader<Trip[]> = (json, onDamage) => {
  const listed = new Set<string>();
  return readTripList(json, onDamage).map(trip => {
    const diveIds = trip.diveIds.filter(
      id => !listed.has(id) && listed.add(id),
    );
    if (diveIds.length === trip.diveIds.length) {
      return trip;
    }
    onDamage();
    return {...trip, diveIds};
  });
};

export const READERS: {[C in Collection]: Reader<Library[C]>} = {
  trips: readTrips,
  dives: listReader(compiledDiveSchema),
  divers: listReader(diverSchema),
  gases: listReader(gasMixSchema),
  settings: fieldsReader(settingsSchema, EMPTY_LIBRARY.settings),
  quickPlan: fieldsReader(quickPlanSchema, EMPTY_LIBRARY.quickPlan),
  notices: listReader(noticeSchema),
};

/** Checks the shape of data in the current format, and not the forms' limits. */
export const readRecords = (raw: RawLibrary, onDamage: OnDamage): Library => {
  const read = <C extends Collection>(collection: C) =>
    READERS[collection](raw[collection], () => onDamage(collection));
  const trips = read('trips');
  return {
    trips,
    dives: divesInTripOrder({trips, dives: read('dives')}),
    divers: read('divers'),
    gases: read('gases'),
    settings: read('settings'),
    quickPlan: read('quickPlan'),
    notices: read('notices'),
  };
};
