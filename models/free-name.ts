import {nameKey} from './diver';
import {LIMITS} from './limits';

const numbered = (name: string, number: number) => {
  const suffix = ` (${number})`;
  return (
    [...name].slice(0, LIMITS.nameLength - suffix.length).join('') + suffix
  );
};

const withoutNumber = (name: string): string =>
  name.replace(/( \(\d+\))+$/, '');

/** Allows for a long name having been cut to make room for its number. */
export const isSameButForNumber = (a: string, b: string): boolean =>
  a === b ||
  (a + b !== withoutNumber(a) + withoutNumber(b) &&
    numbered(withoutNumber(a), 999) === numbered(withoutNumber(b), 999));

/** Hands out each name itself, or the first free one of "name (2)", "name (3)" and so on. */
export const freeNames = (others: {name: string}[]) => {
  const taken = new Set(others.map(other => nameKey(other.name)));
  const nextNumbers = new Map<string, number>();
  return (name: string): string => {
    const key = nameKey(name);
    let number = nextNumbers.get(key) ?? 2;
    let free = name;
    while (taken.has(nameKey(free))) {
      free = numbered(name, number++);
    }
    nextNumbers.set(key, number);
    taken.add(nameKey(free));
    return free;
  };
};

export const freeName = (name: string, others: {name: string}[]): string =>
  freeNames(others)(name);
