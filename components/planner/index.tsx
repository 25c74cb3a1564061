import {useDraft} from '../../state/open-dive';
import {useOpenTrip} from '../../state/open-trip';
import {Screen} from '../generic/Screen';
import {Planner} from './Planner';

export const PlannerScreen = () => {
  const draft = useDraft();
  const open = useOpenTrip();
  if (!draft || !open) {
    return <Screen />;
  }
  const {original, member} = draft;
  // The key gives each dive that is stepped to fields of its own.
  return (
    <Planner
      key={original.id}
      original={original}
      member={member}
      open={open}
    />
  );
};
