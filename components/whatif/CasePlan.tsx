import {type PlannedDive, planOf} from '../../engine';
import {PlanDetails} from '../plan/PlanDetails';
import {PlanTotals} from '../plan/PlanTotals';

interface Props {
  tripDive: PlannedDive;
  member: number;
}

/** An alternative plan in full. */
export const CasePlan = ({tripDive, member}: Props) => {
  const plan = planOf(tripDive, member);
  return (
    <>
      {plan && <PlanTotals plan={plan} />}
      <PlanDetails tripDive={tripDive} member={member} />
    </>
  );
};
