import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {View} from 'react-native';
import {type PlannedDive, planOf, type Surfaced} from '../../engine';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Cautions} from './Cautions';
import {LoopTable} from './LoopTable';
import {Notes} from './Notes';
import {PlanFacts} from './PlanFacts';
import {PlanGas} from './PlanGas';
import {StopTable} from './StopTable';
import {dangersOf, warningsOf} from './team-warnings';
import {whoseMessage} from './verdict';

export const PlanTable = ({plan}: {plan: Surfaced}) =>
  plan.bailout ? (
    <LoopTable plan={plan} bailout={plan.bailout} />
  ) : (
    <StopTable segments={plan.segments} />
  );

interface Props {
  tripDive: PlannedDive;
  member: number;
  /** In place of the plan's own. */
  table?: ReactNode;
  warningsRef?: Ref<View>;
}

/** One diver's table, the whole team's warnings, further notes as children, and the gas. */
export const PlanDetails = ({
  tripDive,
  member,
  table,
  warningsRef,
  children,
}: PropsWithChildren<Props>) => {
  const locale = useLocale();
  const divers = useDivers();
  const plan = planOf(tripDive, member);
  return (
    <View style={layout.stack}>
      {plan && (table || <PlanTable plan={plan} />)}
      <View ref={warningsRef} collapsable={false} style={layout.stack}>
        <Notes messages={dangersOf(locale, divers, tripDive)} />
        {plan && <PlanFacts tripDive={tripDive} member={member} plan={plan} />}
        <Cautions
          messages={warningsOf(locale, divers, tripDive.results, 'caution')}
        />
        {plan && (
          <Notes messages={[whoseMessage(locale, divers, tripDive, member)]} />
        )}
      </View>
      {children}
      {plan && <PlanGas tripDive={tripDive} member={member} plan={plan} />}
    </View>
  );
};
