import {isStop, type Segment, type StopKind, switchesOf} from '../../engine';
import {type Mix, mixName} from '../../models/gas';
import type {Entry} from './entries';
import {asGiven, isOnLoop} from './figures';

// Files are in English whatever the app's language: dive software reads them.

/** Opens a plan's notes. The log reader knows our own plans by it. */
export const PLANNED_MARK = 'PLANNED DIVE - not dived.';

const PLAIN_GAS_NAMES = {air: 'Air', oxygen: 'Oxygen'};

const STOP_REMARKS: Record<StopKind, string> = {
  deco: '',
  switch: '',
  break: ' (oxygen break)',
  safety: ' (safety stop)',
};

export const metres = (value: number): string => `${asGiven(value)} m`;
export const minutes = (value: number): string => `${asGiven(value)} min`;
export const listed = (items: string[]): string => items.join(' | ');

/** By its fractions: a mix's own name tells another program nothing. */
export const gasName = (mix: Mix): string =>
  `${mix.hePct > 0 ? 'Tx ' : ''}${mixName(mix, PLAIN_GAS_NAMES)}`;

export const breathingName = ({gas, setpoint}: Segment): string =>
  setpoint === null ? gasName(gas) : `setpoint ${asGiven(setpoint)}`;

/** The gases in the order breathed. Oxygen breaks are left to the stops. */
export const gasesText = (entry: Entry): string => {
  const {segments} = entry.profile;
  const [first] = segments;
  const lasting = switchesOf(segments).filter(s => s.kind !== 'break');
  const offLoop = isOnLoop(entry) ? ' (bailout)' : '';
  const nameOf = ({gas, setpoint}: Segment) =>
    gasName(gas) + (setpoint === null ? offLoop : ' (diluent)');
  return listed([
    nameOf(first) + (first.gas.isTravel ? ' (travel gas)' : ''),
    ...switchesOf([first, ...lasting]).map(
      segment => `${nameOf(segment)} at ${metres(segment.fromM)}`,
    ),
  ]);
};

const isLogged = ({profile}: Entry) =>
  profile.kind === 'dived' && profile.source === 'log';

/** Empty on open circuit, and for a log, whose ppO2 never holds still. */
export const setpointsText = (entry: Entry): string =>
  listed(
    (isLogged(entry) ? [] : entry.profile.segments).flatMap(
      ({setpoint, fromM}, index, all) =>
        setpoint === null || setpoint === all[index - 1]?.setpoint
          ? []
          : `${asGiven(setpoint)} bar${index ? ` at ${metres(fromM)}` : ''}`,
    ),
  );

/** Empty for a log, which does not say which of its depths were stops. */
export const stopsText = (entry: Entry): string =>
  listed(
    entry.profile.segments.filter(isStop).map(stop => {
      const hold = `${metres(stop.toM)} ${minutes(stop.durationMin)}`;
      return `${hold} ${breathingName(stop)}${STOP_REMARKS[stop.kind]}`;
    }),
  ) || (isLogged(entry) ? '' : 'none');
