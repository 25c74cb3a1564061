import {chainOf, planAtOnce} from '../../../engine';
import {candidatesOf} from '../../../services/log/candidates';
import {isSkipped} from '../../../services/log/logged-dive';
import {importRows} from '../../../services/log/rows';
import {readLog} from '../../../services/log-service';
import {divesFromLogs, saveLoggedDives} from '../../../state/edits/logs';
import {finish} from '../../support/planning';

/** Opens a file for a trip as the screen does, and adds what is ticked. */
export const importing = (
  content,
  library,
  trip,
  {shiftMin = 0, ...decisions} = {},
) => {
  const dives = finish(readLog(content)).dives.filter(dive => !isSkipped(dive));
  const {diverId = library.divers[0].id} = decisions;
  const candidates = candidatesOf(dives, shiftMin, library);
  const rows = importRows(candidates, planAtOnce(chainOf(trip, library)), {
    diverId,
    byNumber: {},
    ...decisions,
  });
  const ticked = rows.filter(row => row.isTicked);
  const made = finish(divesFromLogs(ticked, {trip, diverId}, library));
  const after = {...library, ...saveLoggedDives(trip, made)(library)};
  const saved = after.trips.find(each => each.id === trip.id);
  return {
    candidates,
    rows: rows.reverse(),
    library: after,
    trip: saved,
    tripDives: planAtOnce(chainOf(saved, after)),
  };
};
