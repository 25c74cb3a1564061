import {toStored} from '../../../format/units';
import {afterInterval, type Dive} from '../../../models/dive';
import type {DiveOptions} from '../../../models/dive-options';
import {newLevel} from '../../../models/levels';
import type {Settings} from '../../../models/settings';
import {kitFrom} from './kit';
import type {OldDive} from './schemas';

const OLD_DEFAULT_STRESS = 1.5;
const NEW_DEFAULT_STRESS = 2;

/** Imperial users saw this depth labelled as dive tables label stops: 3 m as 10 ft. */
const whatIfDepthM = (old: OldDive, {units}: Settings) =>
  units === 'imperial'
    ? toStored('depth', units, (old.whatIfDepthM * 10) / 3)
    : old.whatIfDepthM;

const optionsFrom = (old: OldDive, settings: Settings): DiveOptions => ({
  units: 'metric',
  lastStopM: settings.lastStopM,
  ppO2Bottom: settings.ppO2Bottom,
  ppO2Deco: settings.ppO2Deco,
  waterType: old.waterType,
  descentRate: old.descentRate,
  ascentRate: old.ascentRate,
  decoAscentRate: old.decoAscentRate,
  switchMin: old.switchMin,
  oxygenBreaks: old.oxygenBreaks,
  safetyStop: old.safetyStop,
  problemMin: 1,
  stressFactor:
    old.stressFactor === OLD_DEFAULT_STRESS
      ? NEW_DEFAULT_STRESS
      : old.stressFactor,
  turnRule: old.turnRule,
  whatIfMin: old.whatIfMin,
  whatIfDepthM: whatIfDepthM(old, settings),
  sharedSchedule: old.sharedSchedule,
});

/** It starts after its interval, until its trip gives it a time. */
export const diveFrom = (
  old: OldDive,
  settings: Settings,
  profileMixIds: Set<string>,
): Dive => ({
  id: old.id,
  tripId: old.tripId,
  name: old.name,
  notes: old.notes,
  status: old.status,
  start: afterInterval(old.surfaceIntervalMin),
  levels: [
    newLevel(old.maxDepthM, old.bottomTimeMin),
    ...old.levels.map(level => newLevel(level.depthM, level.timeMin)),
  ],
  team: [old, ...old.buddies].map(kit => kitFrom(kit, profileMixIds)),
  offTeam: old.satOutIds.map(diverId => ({diverId, part: 'satOut', kit: null})),
  options: optionsFrom(old, settings),
  dived: [],
});
