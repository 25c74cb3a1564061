import {useDivers} from '../../state/library';
import {OpenDive, useDiveTrip, useOpenPlan} from '../../state/open-dive';
import {Screen} from '../generic/Screen';
import type {Routes, ScreenProps} from '../routes';
import {Preview} from './Preview';

const Share = (params: Routes['Share']) => {
  const openTrip = useDiveTrip();
  const {member} = params;
  const {tripDive, plan} = useOpenPlan(member);
  const trip = openTrip?.trip;
  const divers = useDivers();
  return trip && tripDive && plan ? (
    <Preview
      subject={{trip, tripDive, member, plan, divers}}
      first={params.card}
    />
  ) : (
    <Screen />
  );
};

export const ShareScreen = ({route: {params}}: ScreenProps<'Share'>) => (
  <OpenDive value={params}>
    <Share {...params} />
  </OpenDive>
);
