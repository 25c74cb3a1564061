import type {Ref} from 'react';
import {StyleSheet, type View} from 'react-native';
import {isDanger, type PlannedDive, type Surfaced} from '../../engine';
import {isQuickPlan} from '../../models/quick-plan';
import {useDivers} from '../../state/library';
import {useOpenPlan} from '../../state/open-dive';
import {ReadableChart} from '../chart/ReadableChart';
import {DivedNote} from '../dived/DivedNote';
import {Pair} from '../generic/Figures';
import {KeepHeight} from '../generic/KeepHeight';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {NearbyLimits} from '../nostop/NearbyLimits';
import {PlanDetails, PlanTable} from '../plan/PlanDetails';
import {PlanTotals} from '../plan/PlanTotals';
import {noStopMessage} from '../plan/verdict';
import {Scrubbers} from '../tripdetail/Scrubbers';
import {FaultNote} from './FaultNote';
import {History} from './History';
import {LaterDives} from './LaterDives';

const CHART_HEIGHT = 98;

interface PlanProps {
  tripDive: PlannedDive;
  member: number;
  plan: Surfaced;
}

const NoStopVerdict = ({tripDive, plan}: PlanProps) => {
  const message = noStopMessage(useLocale(), useDivers(), tripDive, plan);
  // Green must not pass for an all-clear.
  const hasDanger = tripDive.results.some(({warnings}) =>
    warnings.some(isDanger),
  );
  const good = hasDanger ? 'text' : 'good';
  return (
    message && (
      <>
        <Text kind="heading" tone={message.kind === 'good' ? good : 'caution'}>
          {message.title}
        </Text>
        {tripDive.dive.levels.length > 1 && (
          <Text kind="small">{message.text}</Text>
        )}
      </>
    )
  );
};

/** A no-stop quick plan has the limits around it, and a table only if that says anything. */
const QuickTables = ({tripDive, member, plan}: PlanProps) => (
  <>
    {(plan.stops.length > 0 || plan.bailout) && <PlanTable plan={plan} />}
    <NearbyLimits tripDive={tripDive} member={member} />
  </>
);

interface Props {
  member: number;
  warningsRef: Ref<View>;
  onShowFault(): void;
}

/** All that follows from the inputs, drawn with them so that none of it can be stale. */
export const Results = ({member, warningsRef, onShowFault}: Props) => {
  const {t} = useLocale();
  const {tripDive, plan} = useOpenPlan(member);
  if (!tripDive) {
    return (
      <KeepHeight isWaiting>
        <FaultNote onShow={onShowFault} />
      </KeepHeight>
    );
  }
  const {dive} = tripDive;
  const shown = plan && {tripDive, member, plan};
  const isNoStop = shown?.plan.kind === 'noStop';
  return (
    <KeepHeight isWaiting={false} style={styles.results}>
      <DivedNote tripDive={tripDive} member={member} />
      {isNoStop && <NoStopVerdict {...shown} />}
      {shown && <PlanTotals plan={shown.plan} />}
      {shown && <ReadableChart {...shown} height={CHART_HEIGHT} />}
      <PlanDetails
        tripDive={tripDive}
        member={member}
        warningsRef={warningsRef}
        table={
          isNoStop &&
          isQuickPlan(dive) &&
          dive.levels.length === 1 && <QuickTables {...shown} />
        }>
        <History tripDive={tripDive} />
        <LaterDives tripDive={tripDive} />
      </PlanDetails>
      <Scrubbers tripDive={tripDive} />
      {dive.notes.trim() !== '' && (
        <Pair label={t('dive.notes')} value={dive.notes} />
      )}
    </KeepHeight>
  );
};

const styles = StyleSheet.create({results: {gap: 4}});
