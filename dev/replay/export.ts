import {planDive} from '../../engine';
import {
  exportFile,
  type ExportFormat,
  type ExportTrip,
} from '../../services/export-service';
import {finish} from './finish';
import {REPLAY_TEAM, type ReplayTrip} from './read-trips';
import {tripDivesOf} from './replay';

export const planned = (each: ReplayTrip): ExportTrip => ({
  trip: each.trip,
  tripDives: tripDivesOf(each, planDive),
});

export const exportText = (
  format: ExportFormat,
  trips: ExportTrip[],
  divers = REPLAY_TEAM,
) => finish(exportFile(format, trips, divers)).text;
