import {newId} from '../../models/ids';
import {MOST} from '../../models/limits';

// A copy's id starts with its original's. That is how the copy is found when
// the same file is opened again, with no list of opened files to keep.

const SEPARATOR = '--copy-';
/** Leaves room in an id's 64 characters for the separator and a new id. */
const ORIGIN_LENGTH = 36;

export const originOf = (id: string): string =>
  id.split(SEPARATOR)[0].slice(0, ORIGIN_LENGTH);

export const copyIdOf = (id: string): string =>
  originOf(id) + SEPARATOR + newId();

/** The name itself, or the first free one of "name (2)", "name (3)" and so on. */
export const freeName = (name: string, others: {name: string}[]): string => {
  const taken = new Set(others.map(other => other.name));
  let free = name;
  for (let number = 2; taken.has(free); number += 1) {
    const suffix = ` (${number})`;
    const kept = [...name].slice(0, MOST.nameLength - suffix.length);
    free = kept.join('') + suffix;
  }
  return free;
};
