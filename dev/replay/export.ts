import {planDive} from '../../engine';
import {
  exportFile,
  type ExportFormat,
  type ExportTrip,
} from '../../services/export-service';
import {REPLAY_TEAM, type ReplayTrip} from './read-trips';
import {tripDivesOf} from './replay';

export const planned = (each: ReplayTrip): ExportTrip => ({
  trip: each.trip,
  tripDives: tripDivesOf(each, planDive),
});

/** The app's export, without its pauses. */
export const exportText = (format: ExportFormat, trips: ExportTrip[]) => {
  const work = exportFile(format, trips, REPLAY_TEAM);
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value.text;
};
