import {useDivers} from '../../state/library';
import {useOpenPlan} from '../../state/open-dive';
import {useOpenTrip} from '../../state/open-trip';
import {useUncountedTrip} from '../../state/summaries';
import {Screen} from '../generic/Screen';
import type {ScreenProps} from '../routes';
import {Preview} from './Preview';

export const ShareScreen = ({route: {params}}: ScreenProps<'Share'>) => {
  const openTrip = useOpenTrip();
  const {member} = params;
  const {tripDive, plan} = useOpenPlan(member);
  const trip = openTrip?.trip;
  const divers = useDivers();
  const uncounted = useUncountedTrip(trip?.id ?? '', tripDive?.startMin ?? 0);
  return trip && tripDive && plan && uncounted !== undefined ? (
    <Preview
      subject={{trip, tripDive, member, plan, divers, uncounted}}
      first={params.card}
    />
  ) : (
    <Screen />
  );
};
