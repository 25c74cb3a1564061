import {useState} from 'react';
import {hasPlan} from '../../engine';
import {useDivers} from '../../state/library';
import {OpenDive, useOpenPlan} from '../../state/open-dive';
import {Screen} from '../generic/Screen';
import type {Routes, ScreenProps} from '../routes';
import {Preview} from './Preview';

const Share = (params: Routes['Share']) => {
  const [member, setMember] = useState(params.member);
  const {tripDive, plan} = useOpenPlan(member);
  const divers = useDivers();
  return tripDive && plan ? (
    <Preview
      subject={{tripDive, member, plan, divers}}
      first={params.card}
      onMember={tripDive.results.every(hasPlan) ? setMember : undefined}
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
