import {mixesBreathed, planAt, simplified, siteOf} from '../../engine';
import {isoDate} from '../../models/clock';
import {atClock, newDive, withOptions} from '../../models/dive';
import {defaultKit} from '../../models/profile-fill';
import {DEFAULT_SETTINGS} from '../../models/settings';
import {newTrip} from '../../models/trip';
import {isFit} from '../../services/log/fit-messages';
import {answeredSteps} from '../../services/log/gas-answer';
import {isSkipped, type LoggedDive} from '../../services/log/logged-dive';
import {FileError, type FileProblem} from '../../services/log/problems';
import {MAX_LOG_BYTES, readLog} from '../../services/log-service';
import {localTime} from './backup';
import {finish} from './finish';
import {rounded} from './rows';

const CAUSES: Record<FileProblem, string> = {
  tooLarge: `It is larger than ${MAX_LOG_BYTES / 1e6} MB.`,
  unreadable: 'It cannot be read.',
  foreign: 'It is neither a FIT file nor UDDF in UTF-8.',
  damaged: 'It is damaged or incomplete.',
  entities: 'It defines XML entities.',
  noDives: 'It holds no dives.',
};

const figuresOf = (logged: LoggedDive) => {
  const {startMin, maxDepthM, runTimeMin, lacksGas} = logged;
  const samples = answeredSteps(logged, {});
  if (!samples) {
    const problem = lacksGas ? 'noGas' : 'noSetpoint';
    return {maxDepthM, runTimeMin: rounded(runTimeMin), problem};
  }
  const kit = defaultKit('metric');
  const steps = simplified(samples, kit);
  const trip = newTrip('', isoDate(startMin));
  const place = {tripId: trip.id, start: atClock(startMin)};
  const entry = {diverId: kit.diverId, isOwn: true, isUnplanned: true};
  const [dived] = planAt(
    {site: siteOf(trip), previous: null},
    {
      ...withOptions(newDive(place, [kit], DEFAULT_SETTINGS), {
        waterType: 'salt',
      }),
      dived: [{...entry, source: 'log', startMin, levels: [], steps}],
    },
  ).dived;
  return {
    maxDepthM,
    gases: mixesBreathed(steps).map(({o2Pct, hePct}) => [o2Pct, hePct]),
    ...(steps.some(step => step.setpoint !== null) && {loop: true}),
    runTimeMin: rounded(runTimeMin),
    surfacingGfPct: rounded(dived.surfacingGfPct),
    cnsPct: rounded(dived.cnsPct),
    otu: rounded(dived.otu),
  };
};

const logIn = (bytes: Uint8Array) => {
  if (bytes.length > MAX_LOG_BYTES) {
    throw new FileError('tooLarge');
  }
  return finish(
    readLog(isFit(bytes) ? bytes : new TextDecoder().decode(bytes)),
  );
};

/**
 * Each dive of a UDDF or FIT file as the app would keep it, alone on clean tissues in
 * salt water at sea level. One that the app would leave out, or ask about, has its `problem`.
 */
export const logRows = (bytes: Uint8Array) => {
  try {
    return logIn(bytes).dives.map(dive => ({
      start: dive.startMin === null ? null : localTime(dive.startMin),
      ...(isSkipped(dive)
        ? {problem: dive.problem, ...(dive.detail && {detail: dive.detail})}
        : figuresOf(dive)),
    }));
  } catch (error) {
    throw error instanceof FileError ? new Error(CAUSES[error.problem]) : error;
  }
};
