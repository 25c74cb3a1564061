/** A log further than this from a plan is of another dive. */
const MATCH_WITHIN_MIN = 180;
/** Dives start late more often than early. */
const EARLY_WEIGHT = 1.5;

interface Timed {
  startMin: number;
}

interface Pairing<L, P> {
  score: number;
  last?: {log: L; plan: P; before: Pairing<L, P>};
}

/**
 * Pairs logs with plans, both in order of start: as many as can be, as close as can be,
 * and never crosswise. So a day that ran an hour late still matches dive for dive.
 */
export const matchByTime = <L extends Timed, P extends Timed>(
  logs: L[],
  plans: P[],
): Map<L, P> => {
  // The best pairing of the logs so far with the first so many plans.
  let best: Pairing<L, P>[] = new Array(plans.length + 1).fill({score: 0});
  for (const log of logs) {
    const next = [best[0]];
    plans.forEach((plan, index) => {
      const lateMin = log.startMin - plan.startMin;
      const cost = Math.max(lateMin, -EARLY_WEIGHT * lateMin);
      const before = best[index];
      const without =
        best[index + 1].score >= next[index].score
          ? best[index + 1]
          : next[index];
      const score = before.score + 2 * MATCH_WITHIN_MIN - cost;
      next.push(
        Math.abs(lateMin) <= MATCH_WITHIN_MIN && score > without.score
          ? {score, last: {log, plan, before}}
          : without,
      );
    });
    best = next;
  }
  const pairs = new Map<L, P>();
  for (let {last} = best[plans.length]; last; {last} = last.before) {
    pairs.set(last.log, last.plan);
  }
  return pairs;
};
