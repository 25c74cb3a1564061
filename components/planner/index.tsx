import {useEffect} from 'react';
import {
  type DiveIds,
  OpenDive,
  useDiveTrip,
  useDraft,
  useShowDiver,
} from '../../state/open-dive';
import {Screen} from '../generic/Screen';
import type {ScreenProps} from '../routes';
import {Planner} from './Planner';

const OpenPlanner = () => {
  const draft = useDraft();
  const open = useDiveTrip();
  // The key gives each dive that is stepped to fields of its own.
  return draft && open ? (
    <Planner key={draft.original.id} draft={draft} open={open} />
  ) : (
    <Screen />
  );
};

export type PlannerParams = DiveIds;

export const PlannerScreen = ({route}: ScreenProps<'Planner'>) => {
  const showDiver = useShowDiver();
  useEffect(() => () => showDiver(''), [showDiver]);
  return (
    <OpenDive value={route.params}>
      <OpenPlanner />
    </OpenDive>
  );
};
