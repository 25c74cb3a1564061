import {fitTimestampToUnixMilliseconds} from 'fit-file-parser/raw';
import {type FitMessage, type FitMessages, fitMessages} from './fit-messages';
import {type Log, loggedDive, type LogWork, mixOf} from './logged-dive';
import {DiveError} from './problems';
import type {Reading} from './readings';

const DIVING = 53;
const SUB_SPORT = {gauge: 55, loop: 63, apnea: [56, 57, 121]};
const EVENT = {alert: 56, gasSwitch: 57};
const ALERT = {low: [24, 26], high: [25, 27], offLoop: 29, onLoop: 30};
const GAS = {enabled: 1, diluent: 1};
/** The top four bits of an index are flags. */
const INDEXES = 4096;
const WIDEST_ZONE_S = 15 * 3600;

const barOf = (centibar?: number) => centibar && centibar / 100;

const mixIn = ({o2Pct = NaN, hePct = 0}: FitMessage<'diveGas'>) =>
  mixOf(o2Pct, hePct);

const breathing = (gas: FitMessage<'diveGas'>) => {
  const mix = mixIn(gas);
  if (!mix) {
    throw new DiveError('impossibleGas', `${gas.o2Pct}/${gas.hePct}`);
  }
  const isLoop = gas.mode === undefined ? undefined : gas.mode === GAS.diluent;
  return {mix, isLoop};
};

const changeBy = (
  {event, shortData, data = shortData ?? NaN}: FitMessage<'event'>,
  {diveGas, diveSettings: [settings]}: FitMessages,
): Partial<Reading> | null => {
  if (event === EVENT.gasSwitch) {
    const gas = diveGas.find(({index}, i) => (index ?? i) % INDEXES === data);
    if (!gas) {
      throw new DiveError('unknownGas', String(data));
    }
    return breathing(gas);
  }
  if (event !== EVENT.alert) {
    return null;
  }
  if (data === ALERT.offLoop || data === ALERT.onLoop) {
    return {isLoop: data === ALERT.onLoop};
  }
  if (ALERT.low.includes(data)) {
    return {setpointBar: barOf(settings?.lowCentibar)};
  }
  return ALERT.high.includes(data)
    ? {setpointBar: barOf(settings?.highCentibar)}
    : null;
};

/** No event says which gas a dive starts on: it is the first that is switched on. */
const startOf = (
  {diveGas, diveSettings: [settings]}: FitMessages,
  subSport = 0,
): Reading => {
  if (SUB_SPORT.apnea.includes(subSport)) {
    throw new DiveError('freedive');
  }
  const isLoop = subSport === SUB_SPORT.loop;
  // A computer in gauge mode has not been told the gas.
  const enabled = diveGas.filter(
    ({status = GAS.enabled}) =>
      status === GAS.enabled && subSport !== SUB_SPORT.gauge,
  );
  const first =
    enabled.find(({mode}) => (mode === GAS.diluent) === isLoop) ?? enabled[0];
  const gas = first && breathing(first);
  return {
    timeS: 0,
    mix: gas?.mix,
    isLoop: gas?.isLoop ?? isLoop,
    setpointBar: barOf(settings?.lowCentibar),
  };
};

/** Puts each message with the session in which it falls. Both are in order of time. */
const bySession = <M extends {time?: number}>(
  messages: M[],
  sessions: FitMessage<'session'>[],
) => {
  const groups = sessions.map((): (M & {time: number})[] => []);
  let index = 0;
  for (const message of messages) {
    const {time} = message;
    if (time !== undefined) {
      while (time >= (sessions[index + 1]?.startTime ?? Infinity)) {
        index++;
      }
      groups[index].push({...message, time});
    }
  }
  return groups;
};

export function* readFit(bytes: Uint8Array): LogWork {
  const file = fitMessages(bytes);
  const [{time = NaN, localTime = NaN} = {}] = file.activity;
  const isUtc = !(Math.abs(localTime - time) <= WIDEST_ZONE_S);
  const zoneMin = isUtc ? 0 : (localTime - time) / 60;
  const sessions = file.session.length ? file.session : [{}];
  const samples = file.record.filter(({depthMm}) => depthMm !== undefined);
  const records = bySession(samples, sessions);
  const events = bySession(file.event, sessions);

  const dives: Log['dives'] = [];
  for (const [index, {sport = DIVING, subSport}] of sessions.entries()) {
    if (sport !== DIVING && records[index].length === 0) {
      continue;
    }
    const [{time: fromS = NaN, pressurePa = NaN, depthMm = 0} = {}] =
      records[index];
    const about = {
      number: dives.length + 1,
      startMin: fromS
        ? Math.floor(fitTimestampToUnixMilliseconds(fromS) / 60_000 + zoneMin)
        : null,
      surfaceBar: (pressurePa - 10 * depthMm) / 100_000,
    };
    const read = (): Reading[] => [
      startOf(file, subSport),
      ...events[index].flatMap(event => {
        const change = changeBy(event, file);
        const timeS = Math.max(0, event.time - fromS) || 0;
        return change ? {...change, timeS} : [];
      }),
      ...records[index].map(record => ({
        timeS: record.time - fromS,
        depthM: (record.depthMm ?? 0) / 1000,
        ppO2Bar: barOf(record.ppO2Centibar),
      })),
    ];
    dives.push(
      loggedDive(about, () => read().sort((a, b) => a.timeS - b.timeS)),
    );
    yield (index + 1) / sessions.length;
  }
  return {dives, mixes: file.diveGas.flatMap(gas => mixIn(gas) ?? []), isUtc};
}
