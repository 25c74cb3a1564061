import {dequal} from 'dequal';
import type {Dive} from '../../models/dive';
import type {DecoEngine, DiverStart} from '../results';

/** Keeps each dive's last results, so that a save works out only the dives that it changes. */
export const memoised = <R>(engine: DecoEngine<R>): DecoEngine<R> => {
  const known = new WeakMap<
    Dive,
    {surfaceBar: number; starts: DiverStart[]; results: R[]}
  >();
  return (dive, surfaceBar, starts) => {
    const last = known.get(dive);
    if (last?.surfaceBar === surfaceBar && dequal(last.starts, starts)) {
      return last.results;
    }
    const results = engine(dive, surfaceBar, starts);
    known.set(dive, {surfaceBar, starts, results});
    return results;
  };
};
