import {useDraft} from '../../state/open-dive';
import {useOpenTrip} from '../../state/open-trip';
import {Screen} from '../generic/Screen';
import {Planner} from './Planner';

export const PlannerScreen = () => {
  const draft = useDraft();
  const open = useOpenTrip();
  // The key gives each dive that is stepped to fields of its own.
  return draft && open ? (
    <Planner key={draft.dive.id} draft={draft} open={open} />
  ) : (
    <Screen />
  );
};
