import {follower} from './follow';

// Reads only the depths, times and gases of a schedule, never the tissues or GF
// lines that its segments carry, and lists where it departs from the rules.

/** GF points that are put down to the integration's own error. */
export const SLACK_PCT = 0.002;

const {abs, ceil, floor, max, round} = Math;
const NOISE = 1e-6;

const isHold = ({kind}) => !['descent', 'level', 'ascent'].includes(kind);

/** `team` holds `{kit, plan, body}` for each diver on the one schedule. */
export const auditSchedule = (team, dive, barAt) => {
  const {levels} = dive;
  const {units, safetyStop} = dive.options;
  const stepM = units === 'metric' ? 3 : 3.048;
  const lastStopM = (dive.options.lastStopM / 3) * stepM + NOISE;
  const isOnGrid = depthM =>
    abs(depthM - round(depthM / stepM) * stepM) < NOISE;
  const divers = team.map(({kit, body}) =>
    follower(body, kit, barAt, team[0].plan.segments[0].fromM),
  );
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

  /** What the safety stop still asks for, after the time spent at 6 m and above. */
  const safetyMin = () => {
    const before = segments.slice(0, index);
    const spentMin = before
      .slice(before.findLastIndex(each => each.toM > 2 * stepM + NOISE) + 1)
      .filter(each => each.fromM === each.toM)
      .reduce((sum, each) => sum + each.durationMin, 0);
    return safetyStop ? ceil(safetyStop.timeMin - spentMin - NOISE) : 0;
  };

  const stop = (depthM, nextM, isAtLevel) => {
    const firsts = divers.filter(
      diver => isOnGrid(depthM) && diver.arrive(depthM, nextM),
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
    const leastMin = max(
      isDue ? 1 : 0,
      switches ? dive.options.switchMin : 0,
      nextM === 0 ? safetyMin() : 0,
    );
    const over = hold(nextM, isAtLevel).slice(leastMin);
    insist(over.pop() < SLACK_PCT, `too short at ${depthM} m`);
    insist(
      over.every(pct => pct > -SLACK_PCT),
      `too long at ${depthM} m`,
    );
    insist(abs(segments[index].toM - nextM) < NOISE, `misses ${nextM} m`);
  };

  const travel = (rate, isAscending) => {
    const {fromM, toM, durationMin} = segments[index];
    insist(abs(durationMin * rate - abs(toM - fromM)) < NOISE, 'wrong rate');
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
    while (segments[index]?.fromM > targetM + NOISE) {
      const depthM = segments[index].fromM;
      const isAtLevel = depthM === levelM;
      const aboveM =
        depthM <= lastStopM ? 0 : (ceil(depthM / stepM - NOISE) - 1) * stepM;
      if (isFree || (isAtLevel && isFromFirstLevel && !isOnGrid(depthM))) {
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
    // A bailout has no limit of its own.
    if (noStopLimitMin === undefined) {
      return;
    }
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
      depthM + NOISE < segments[index].fromM
        ? ascend(depthM, place === 1)
        : descend();
    const {toM, durationMin} = segments[index];
    const stayMin = max(0, timeMin - travelMin);
    insist(
      abs(toM - depthM) < NOISE && abs(durationMin - stayMin) < NOISE,
      'wrong level',
    );
    move(durationMin, false);
    index++;
  });
  checkNoStop(levels.at(-1).timeMin);
  ascend(0, levels.length === 1);
  const excessPct = worst(diver => diver.excessPct());
  insist(excessPct < SLACK_PCT, `${excessPct} GF points over the line`);
  return {faults, bodies: divers.map(diver => diver.body())};
};
