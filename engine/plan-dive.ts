import {bailoutsOf, bailoutWarnings, worstBailout} from './assess/bailout';
import {assessCylinders} from './assess/cylinders';
import {minimumGas} from './assess/minimum-gas';
import {mixWarnings} from './assess/mix-warnings';
import {oxygenDose} from './assess/oxygen';
import {ppO2Warnings} from './assess/ppo2-warnings';
import {turnAllowanceL, turnOf} from './assess/turn';
import {
  breakWarnings,
  oxygenWarnings,
  scheduleWarnings,
  startWarnings,
} from './assess/warnings';
import {type Draw, gasUse} from './breathing/gas-use';
import {waterOf} from './pressure';
import type {DecoEngine} from './results';
import {scheduleDive} from './schedule';
import {dangersFirst} from './warning';

/** Raise this with any change that can alter a result: it voids cached ones. */
export const ENGINE_VERSION = 3;

const litresByGas = (draws: Draw[]) => {
  const litres = new Map<string, number>();
  draws.forEach(({gas, usedL}) =>
    litres.set(gas.id, (litres.get(gas.id) ?? 0) + usedL),
  );
  return Object.fromEntries(litres);
};

/** Each diver's schedule with its gas, oxygen and warnings, dangers first. */
export const planDive: DecoEngine = (dive, surfaceBar, starts) => {
  const {team, options} = dive;
  const water = waterOf(surfaceBar, options.waterType);
  const schedules = scheduleDive(dive, surfaceBar, starts);
  const minimums = minimumGas(dive, schedules, water);
  const allowanceL = Math.min(
    ...team.map((kit, member) =>
      turnAllowanceL(kit, options.turnRule, minimums[member][0]),
    ),
  );

  return team.map((kit, member) => {
    const schedule = schedules[member];
    const {segments} = schedule;
    const start = starts[member];
    const bailouts = bailoutsOf(kit, segments, start, options, water);
    const outcomes = [schedule, ...bailouts].map(each =>
      gasUse(kit, each.segments, water),
    );
    const turn = turnOf(kit, allowanceL, segments, water);
    const gas = assessCylinders(kit, outcomes, minimums[member], turn.turnBar);
    const dose = oxygenDose(segments, water);
    const cnsPct = start.cnsPct + dose.cnsPct;
    return {
      diveId: dive.id,
      diverId: kit.diverId,
      maxPpO2: dose.maxPpO2,
      cnsPct,
      otu: dose.otu,
      cylinders: gas.cylinders,
      gasUseL: litresByGas(outcomes[0]),
      bailout: worstBailout(bailouts),
      warnings: dangersFirst([
        ...scheduleWarnings(schedule, kit, options),
        ...startWarnings(starts, member, kit, surfaceBar),
        ...breakWarnings(options, schedule),
        ...ppO2Warnings(segments, kit, dive, water),
        ...mixWarnings(schedule, kit, options, water),
        ...gas.warnings,
        ...(kit.rebreather
          ? bailoutWarnings(bailouts, schedule, options, water)
          : []),
        ...turn.warnings,
        ...oxygenWarnings(cnsPct, start.otu + dose.otu),
      ]),
      ...schedule,
    };
  });
};
