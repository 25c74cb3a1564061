import {mixesOf} from '../../models/diver';
import {isSameMix, type Mix} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {useDivers, useGases} from '../../state/library';

/** What any dive centre fills. They complete a table of fewer columns. */
const COMMON_MIXES: Mix[] = [21, 32, 36].map(o2Pct => ({o2Pct, hePct: 0}));
/** Richer mixes are for stops, and reach hardly a row. */
const RICHEST_PCT = 50;

const distinct = (mixes: Mix[]) =>
  mixes.filter(
    (mix, index) => mixes.findIndex(each => isSameMix(each, mix)) === index,
  );

/** A diver's bottom gas and their profile's mixes, the leanest first. A loop has its diluent. */
export const useTableMixes = (kit: Kit, maxCount = Infinity): Mix[] => {
  const gases = useGases();
  const profile = useDivers().find(({id}) => id === kit.diverId);
  const [bottom] = kit.gases;
  if (kit.rebreather) {
    return [bottom];
  }
  const own = distinct([
    bottom,
    ...(profile ? mixesOf(profile, gases) : []).filter(
      mix => mix.o2Pct <= RICHEST_PCT,
    ),
  ]);
  return distinct([...own, ...COMMON_MIXES])
    .slice(0, Math.min(maxCount, Math.max(own.length, COMMON_MIXES.length)))
    .sort((a, b) => a.o2Pct - b.o2Pct || a.hePct - b.hePct);
};
