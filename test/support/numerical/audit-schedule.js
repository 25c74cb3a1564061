import {follower} from './follow';

// Reads only the depths, times and gases of a schedule, never the tissues or GF
// lines that its segments carry, and lists where it departs from the rules.

/** GF points that are put down to the integration's own error. */
export const SLACK_PCT = 0.002;

const {abs, ceil, floor, max} = Math;

const isHold = ({kind}) => !['descent', 'level', 'ascent'].includes(kind);

/** `team` holds `{kit, plan, body}` for each diver on the one schedule. */
export const auditSchedule = (team, dive, barAt) => {
  const {levels} = dive;
  const {lastStopM} = dive.options;
  const divers = team.map(({kit, body}) => follower(body, kit, barAt));
  const {segments, kind, noStopLimitMin} = team[0].plan;
  const own = (member, index) => team[member].plan.segments[index];
  const worst = measure => max(...divers.map(measure));
  const isPastFirstStop = () => divers.some(diver => diver.hasFirstStop());
  const faults = [];
  let index = 0;

  const insist = (holds, fault) =>
    holds || faults.push(`${fault} (segment ${index})`);
  const move = (minutes, isAscending) =>
    divers.forEach((diver, i) =>
      diver.move(own(i, index), minutes, isAscending),
    );
  const overOnSurfacing = extraMin =>
    worst((diver, i) =>
      diver.overOnSurfacing(
        own(i, index - 1),
        dive.options.ascentRate,
        extraMin,
      ),
    );

  /** Follows a hold. Gives how far over `nextM` the team was, minute by minute. */
  const hold = (nextM, isAtLevel) => {
    const over = [worst(diver => diver.overAt(nextM))];
    for (; isHold(segments[index]); index++) {
      insist(segments[index].durationMin % 1 === 0, 'part of a minute');
      for (let minute = 0; minute < segments[index].durationMin; minute++) {
        move(1, !isAtLevel);
        over.push(worst(diver => diver.overAt(nextM)));
      }
    }
    return over;
  };

  const stop = (depthM, nextM, isAtLevel) => {
    const firsts = divers.filter(
      diver => depthM % 3 === 0 && diver.arrive(depthM, nextM),
    );
    const isDue = firsts.length > 0 || (isPastFirstStop() && !isAtLevel);
    const switches = team.some((_, i) => {
      const [before, here] = [own(i, index - 1), own(i, index)];
      const endsBreak =
        team[i].plan.segments
          .slice(0, index)
          .findLast(each => each.kind !== 'ascent').kind === 'break';
      return here.gas.o2Pct > before.gas.o2Pct && !endsBreak;
    });
    const leastMin = max(isDue ? 1 : 0, switches ? dive.options.switchMin : 0);
    const over = hold(nextM, isAtLevel).slice(leastMin);
    insist(over.pop() < SLACK_PCT, `too short at ${depthM} m`);
    insist(
      over.every(pct => pct > -SLACK_PCT),
      `too long at ${depthM} m`,
    );
    insist(segments[index].toM === nextM, `misses ${nextM} m`);
  };

  const travel = (rate, isAscending) => {
    const {fromM, toM, durationMin} = segments[index];
    insist(abs(durationMin * rate - abs(toM - fromM)) < 1e-6, 'wrong rate');
    move(durationMin, isAscending);
    index++;
    return durationMin;
  };

  const descend = () => {
    let minutes = 0;
    while (segments[index].kind === 'descent') {
      divers.forEach(diver => diver.clearFirstStop());
      minutes += travel(dive.options.descentRate, false);
    }
    return minutes;
  };

  const ascend = (targetM, isFromFirstLevel) => {
    const isFree = !isPastFirstStop() && overOnSurfacing(0) <= 0;
    const levelM = segments[index].fromM;
    let minutes = 0;
    while (segments[index]?.fromM > targetM) {
      const depthM = segments[index].fromM;
      const isAtLevel = depthM === levelM;
      const aboveM = depthM <= lastStopM ? 0 : ceil(depthM / 3) * 3 - 3;
      if (isFree || (isAtLevel && isFromFirstLevel && depthM % 3 > 0)) {
        hold(0, isAtLevel);
      } else {
        stop(depthM, max(targetM, aboveM), isAtLevel);
      }
      const slowRate = isPastFirstStop() ? dive.options.decoAscentRate : null;
      minutes += travel(slowRate ?? dive.options.ascentRate, true);
    }
    divers
      .filter(diver => !diver.hasFirstStop())
      .forEach(diver => diver.clearFirstStop());
    return minutes;
  };

  const checkNoStop = timeMin => {
    const passes = overOnSurfacing(0) <= 0;
    if (kind !== 'noStop') {
      insist(
        !passes || segments.slice(0, index).some(isHold),
        'needs no stops',
      );
      return;
    }
    insist(passes && !isPastFirstStop(), 'needs stops');
    const spareMin = noStopLimitMin - timeMin;
    insist(noStopLimitMin >= floor(timeMin), 'limit under the time dived');
    insist(overOnSurfacing(max(0, spareMin)) < SLACK_PCT, 'limit too long');
    insist(
      noStopLimitMin === 300 || overOnSurfacing(spareMin + 1) > -SLACK_PCT,
      'limit too short',
    );
  };

  levels.forEach(({depthM, timeMin}, place) => {
    const travelMin =
      depthM < segments[index].fromM ? ascend(depthM, place === 1) : descend();
    const {toM, durationMin} = segments[index];
    const stayMin = max(0, timeMin - travelMin);
    insist(toM === depthM && abs(durationMin - stayMin) < 1e-6, 'wrong level');
    move(durationMin, false);
    index++;
  });
  checkNoStop(levels.at(-1).timeMin);
  ascend(0, levels.length === 1);
  const excessPct = worst(diver => diver.excessPct());
  insist(excessPct < SLACK_PCT, `${excessPct} GF points over the line`);
  return {faults, bodies: divers.map(diver => diver.body())};
};
