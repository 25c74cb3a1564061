import {plannedReport, reportedEntry} from '../../engine';
import {withEntries} from '../../models/dived';
import {tripDivesOf} from './planning';

/** Levels such as `'30/20 12/10'`. */
export const levelsOf = text =>
  text.split(' ').map(level => {
    const [depthM, timeMin] = level.split('/').map(Number);
    return {depthM, timeMin};
  });

/** A trip's first dive with an entry for its team: as planned, unless levels or a run time are given. */
export const asDived = (
  dive,
  {levels, runTimeMin = null, laterMin = 0} = {},
  site,
) => {
  const [tripDive] = tripDivesOf([dive], site);
  const planned = plannedReport(tripDive);
  const report = {
    startMin: planned.startMin + laterMin,
    levels: levels ? levelsOf(levels) : planned.levels,
    runTimeMin,
  };
  return withEntries(
    dive,
    dive.team.map((_, member) => reportedEntry(tripDive, member, report).entry),
  );
};

/** Steps such as `'2:30:21/35@0.7 20:30'`: minutes, metres, any new mix, and any setpoint. */
export const stepsOf = text => {
  let mix = [21, 0];
  return text.split(' ').map(step => {
    const [place, setpoint] = step.split('@');
    const [minutes, toM, gas] = place.split(':');
    mix = gas?.split('/').map(Number) ?? mix;
    return {
      durationS: minutes * 60,
      toM: Number(toM),
      o2Pct: mix[0],
      hePct: mix[1],
      setpoint: setpoint ? Number(setpoint) : null,
    };
  });
};

/** The dive with a log for its lead, which starts `laterMin` after a trip's 09:00. */
export const withLog = (dive, steps, {laterMin = 0} = {}) =>
  withEntries(dive, [
    {
      diverId: dive.team[0].diverId,
      source: 'log',
      isOwn: true,
      isUnplanned: false,
      startMin: tripDivesOf([dive])[0].startMin + laterMin,
      levels: [],
      steps: stepsOf(steps),
    },
  ]);
