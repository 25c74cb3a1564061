import {isStop, type StopKind, type Surfaced, switchesOf} from '../../engine';
import {type Mix, mixName} from '../../models/gas';
import type {Entry} from './entries';
import {asGiven} from './figures';

// Files are in English whatever the app's language: dive software reads them.

const MIX_WORDS = {air: 'Air', oxygen: 'Oxygen'};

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
  `${mix.hePct > 0 ? 'Tx ' : ''}${mixName(mix, MIX_WORDS)}`;

/** The gases in the order breathed. Oxygen breaks are left to the stops. */
export const gasesText = ({plan}: Entry): string => {
  const [first] = plan.segments;
  const lasting = switchesOf(plan.segments).filter(s => s.kind !== 'break');
  const remark = first.gas.isTravel ? ' (travel gas)' : '';
  return listed([
    gasName(first.gas) + remark,
    ...switchesOf([first, ...lasting]).map(
      ({gas, fromM}) => `${gasName(gas)} at ${metres(fromM)}`,
    ),
  ]);
};

export const stopsText = (plan: Surfaced): string =>
  listed(
    plan.segments.filter(isStop).map(({toM, durationMin, gas, kind}) => {
      const row = `${metres(toM)} ${minutes(durationMin)} ${gasName(gas)}`;
      return row + STOP_REMARKS[kind];
    }),
  ) || 'none';
