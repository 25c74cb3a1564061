import {OpenDive, usePlannedDive} from '../../state/open-dive';
import {Screen} from '../generic/Screen';
import type {DiverView, ScreenProps} from '../routes';
import {Range} from './Range';

export type RangeParams = DiverView;

const OpenRange = ({member}: {member: number}) => {
  const tripDive = usePlannedDive();
  return tripDive ? <Range tripDive={tripDive} member={member} /> : <Screen />;
};

export const RangeScreen = ({route: {params}}: ScreenProps<'Range'>) => (
  <OpenDive value={params}>
    <OpenRange member={params.member} />
  </OpenDive>
);
