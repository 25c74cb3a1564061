import {mixWarnings} from './assess/mix-warnings';
import {oxygenDose} from './assess/oxygen';
import {suppliesOf} from './assess/supplies';
import {
  breakWarnings,
  exposureWarnings,
  scheduleWarnings,
  startWarnings,
  supplyWarnings,
} from './assess/warnings';
import {waterOf} from './pressure';
import {type DecoEngine, isDanger} from './results';
import {scheduleDive} from './schedule';

/** Raise this with any change that can alter a result: it voids cached ones. */
export const ENGINE_VERSION = 2;

/** Each diver's schedule with its gas, oxygen and warnings, dangers first. */
export const planDive: DecoEngine = (dive, surfaceBar, starts) => {
  const water = waterOf(surfaceBar, dive.options.waterType);
  const schedules = scheduleDive(dive, surfaceBar, starts);
  const earlyExits = dive.levels
    .slice(1)
    .map((_, count) =>
      scheduleDive(
        {...dive, levels: dive.levels.slice(0, count + 1)},
        surfaceBar,
        starts,
      ),
    );
  const exits = [...earlyExits, schedules];

  return dive.team.map((kit, member) => {
    const schedule = schedules[member];
    const supplies = suppliesOf(member, exits, dive, water);
    const dose = oxygenDose(schedule.segments, water);
    const cnsPct = starts[member].cnsPct + dose.cnsPct;
    const warnings = [
      ...scheduleWarnings(
        schedule,
        exits.map(team => team[member]),
      ),
      ...startWarnings(starts[member], kit, surfaceBar),
      ...breakWarnings(dive.options, schedule),
      ...mixWarnings(schedule, {kit, options: dive.options, water}),
      ...supplies.flatMap(supplyWarnings),
      ...exposureWarnings(
        dive,
        starts[member],
        cnsPct,
        starts[member].otu + dose.otu,
      ),
    ];
    return {
      ...schedule,
      ...dose,
      cnsPct,
      diveId: dive.id,
      diverId: kit.diverId,
      supplies,
      gasUseL: Object.fromEntries(supplies.map(s => [s.gas.id, s.usedL])),
      warnings: [
        ...warnings.filter(isDanger),
        ...warnings.filter(warning => !isDanger(warning)),
      ],
    };
  });
};
