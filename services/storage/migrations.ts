import type {Library} from '../../models/library';
import {type Collection, COLLECTIONS} from './collections';
import {fromFormat1} from './format-1';
import {type OnDamage, type RawLibrary, readRecords} from './records';
import {type Envelope, FORMAT_VERSION} from './versioned';

type Migration = (raw: RawLibrary, onDamage: OnDamage) => RawLibrary;

/** Step n takes a whole library from format n to format n + 1. */
const MIGRATIONS: Record<number, Migration> = {
  1: fromFormat1,
};

/** None of them newer than this app. */
type Envelopes = Partial<Record<Collection, Envelope>>;

/** Reads data of any format so far. Each file joins the ladder at its own version. */
export const readLibrary = (files: Envelopes, onDamage: OnDamage): Library => {
  let raw: RawLibrary = {};
  for (let version = 1; version <= FORMAT_VERSION; version++) {
    for (const collection of COLLECTIONS) {
      if (files[collection]?.version === version) {
        raw[collection] = files[collection].data ?? null;
      }
    }
    if (version < FORMAT_VERSION && Object.keys(raw).length > 0) {
      raw = MIGRATIONS[version](raw, onDamage);
    }
  }
  return readRecords(raw, onDamage);
};
