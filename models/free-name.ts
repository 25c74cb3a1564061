import {LIMITS} from './limits';

/** The name itself, or the first free one of "name (2)", "name (3)" and so on. */
export const freeName = (name: string, others: {name: string}[]): string => {
  const taken = new Set(others.map(other => other.name));
  let free = name;
  for (let number = 2; taken.has(free); number += 1) {
    const suffix = ` (${number})`;
    const kept = [...name].slice(0, LIMITS.nameLength - suffix.length);
    free = kept.join('') + suffix;
  }
  return free;
};
