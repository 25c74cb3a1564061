import {newId} from './ids';

// A copy's id starts with its original's. That is how the copy is found when
// the same file is opened again, with no list of opened files to keep.

const SEPARATOR = '--copy-';
/** Leaves room in an id's 64 characters for the separator and a new id. */
const ORIGIN_LENGTH = 36;

export const originOf = (id: string): string =>
  id.split(SEPARATOR)[0].slice(0, ORIGIN_LENGTH);

export const copyIdOf = (id: string): string =>
  originOf(id) + SEPARATOR + newId();
