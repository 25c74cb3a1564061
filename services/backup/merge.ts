import {dequal} from 'dequal';
import {divesInTripOrder, restoring} from '../../models/changes';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import type {Changes, Library} from '../../models/library';
import {lostCollections, withRulesChanged} from '../../models/notices';
import {withDiverIds} from '../../models/team';
import {type Choices, NO_CHOICES, type Offer, offerOf} from './choices';
import type {Backup} from './file';
import {matchDivers, withOwnerNamed} from './match-divers';
import {type DiverOutcome, mergeDivers} from './merge-divers';
import {mergeTrips, type TripOutcome} from './merge-trips';

export interface BackupMerge {
  /** Empty if the file, with these choices, changes nothing. */
  changes: Changes;
  trips: TripOutcome[];
  divers: DiverOutcome[];
  /** This phone's divers who could still be someone in the file. */
  unmatched: DiverProfile[];
  /** Each is offered only if the file's differs. */
  settings?: Offer;
  quickPlan?: Offer;
}

/** What opening a backup does, given the user's choices so far. */
export const mergeBackup = (
  stored: Library,
  {library: file, hasSettings}: Backup,
  choices: Choices = NO_CHOICES,
  ownerName = 'Me',
): BackupMerge => {
  const library = withOwnerNamed(stored, file, ownerName);
  const matched = matchDivers(library.divers, file, choices);
  const withIdsHere = (dive: Dive) =>
    withDiverIds(dive, id => matched.matches.get(id)?.id ?? id);
  const {dive: quickDive} = file.quickPlan;
  const sent: Library = {
    ...file,
    dives: file.dives.map(withIdsHere),
    settings: {
      ...file.settings,
      noticeAccepted: library.settings.noticeAccepted,
    },
    quickPlan: {...file.quickPlan, dive: quickDive && withIdsHere(quickDive)},
  };

  const offer = (key: 'settings' | 'quickPlan', byDefault: boolean) =>
    dequal(sent[key], library[key])
      ? undefined
      : offerOf(choices, key, byDefault);
  const lacksSettings =
    library.trips.length + library.divers.length === 0 ||
    lostCollections(library.notices).has('settings');
  const settings = hasSettings ? offer('settings', lacksSettings) : undefined;
  const quickPlan = quickDive
    ? offer('quickPlan', !library.quickPlan.dive)
    : undefined;

  const people = mergeDivers(library, sent, matched, choices);
  const plans = mergeTrips(library, sent, choices);
  const after: Library = {
    trips: plans.trips,
    dives: divesInTripOrder(plans),
    divers: people.divers,
    gases: people.gases,
    settings: (settings?.isTaken ? sent : library).settings,
    quickPlan: (quickPlan?.isTaken ? sent : library).quickPlan,
    // Only an upgrade gives a file a notice.
    notices:
      file.notices.length && plans.takenDiveIds.length
        ? withRulesChanged(library.notices, plans.takenDiveIds)
        : library.notices,
  };
  return {
    changes: restoring(stored, after),
    trips: plans.outcomes,
    divers: people.outcomes,
    unmatched: matched.unmatched,
    settings,
    quickPlan,
  };
};
