import {type PlannedDive, reportedEntry, withTeamAlong} from '../../engine';
import {type Dive, isValidDive} from '../../models/dive';
import {
  divedEntrySchema,
  entryFor,
  isDived,
  withEntries,
} from '../../models/dived';
import {newLevel} from '../../models/levels';
import {RANGES} from '../../models/limits';
import {
  type DivedForm,
  isComplete,
  membersIn,
  plannedForm,
  type Scope,
  typedRunTimeMin,
} from './form';

/** The plan's levels do not matter here, but its gases and rates do. */
export const hasUsableKit = (dive: Dive): boolean =>
  isValidDive({
    ...dive,
    levels: [newLevel(RANGES.depthM.min, RANGES.bottomTimeMin.max)],
  });

/** `keepsProfile` moves what is stored in time, and works nothing out afresh. */
const entriesFor = (
  tripDive: PlannedDive,
  scope: Scope,
  form: DivedForm,
  keepsProfile: boolean,
) => {
  const {dive} = tripDive;
  const startMin = form.dayMin + form.timeOfDayMin;
  const report = {
    startMin,
    levels: form.levels,
    runTimeMin: typedRunTimeMin(form),
  };
  return membersIn(dive, scope).map(member => {
    if (!keepsProfile) {
      return reportedEntry(tripDive, member, report);
    }
    const stored = entryFor(withTeamAlong(tripDive, dive), member);
    return {entry: {...stored, startMin}, spareMin: 0, missingMin: 0};
  });
};

/** The dive as the form has it, and how the first diver's times were fitted; null while it is incomplete. */
export const outcomeOf = (
  tripDive: PlannedDive,
  scope: Scope,
  form: DivedForm,
  keepsProfile: boolean,
) => {
  const {dive} = tripDive;
  if (!isComplete(form) || !hasUsableKit(dive)) {
    return null;
  }
  const made = entriesFor(tripDive, scope, form, keepsProfile);
  // One diver's own entry leaves the others as planned.
  const others =
    isDived(dive) || scope === null
      ? dive.dived
      : entriesFor(tripDive, null, plannedForm(tripDive), false).map(
          each => each.entry,
        );
  const dived = withEntries(
    {...dive, dived: others},
    made.map(({entry}) => ({...entry, isOwn: entry.isOwn || scope !== null})),
  );
  return dived.dived.every(entry => divedEntrySchema.safeParse(entry).success)
    ? {...made[0], dive: dived}
    : null;
};

/** One diver follows the team again. For the team, the dive is only planned again. */
export const withoutEntry = (tripDive: PlannedDive, scope: Scope): Dive => {
  const {dive} = tripDive;
  const dived = dive.dived.filter(
    ({diverId}) => scope !== null && diverId !== dive.team[scope].diverId,
  );
  return dived.length
    ? withTeamAlong(tripDive, {...dive, dived})
    : {...dive, dived};
};
