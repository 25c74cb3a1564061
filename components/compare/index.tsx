import {OpenDive, useDraft, usePlannedDive} from '../../state/open-dive';
import {Screen} from '../generic/Screen';
import type {DiverView, ScreenProps} from '../routes';
import {Variants} from './Variants';

export type CompareParams = DiverView;

const Compare = () => {
  const tripDive = usePlannedDive();
  // Not the route's: adopting a variant can change the team.
  const member = useDraft()?.member ?? 0;
  return tripDive ? (
    <Variants tripDive={tripDive} member={member} />
  ) : (
    <Screen />
  );
};

export const CompareScreen = ({route}: ScreenProps<'Compare'>) => (
  <OpenDive value={route.params}>
    <Compare />
  </OpenDive>
);
