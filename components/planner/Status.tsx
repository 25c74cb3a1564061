import {StyleSheet} from 'react-native';
import type {Leg} from '../../engine/trip/leg';
import {useOpenPlan} from '../../state/open-dive';
import {useUncountedTrip} from '../../state/summaries';
import {Button} from '../generic/Button';
import {Amount} from '../generic/Figures';
import {Flag, type Message} from '../generic/Note';
import {Touchable} from '../generic/Touchable';
import {useWords, type Words} from '../generic/words';
import {groupWarnings} from '../plan/team-warnings';
import {useRoutes} from '../routes';

const countOf = (
  {t}: Words,
  leg: Leg | null,
  hasUncountedTrip: boolean,
): Message => {
  if (!leg || leg.blockedBy) {
    return {kind: 'danger', title: t(leg ? 'plan.noPlan' : 'plan.checkInput')};
  }
  for (const kind of ['danger', 'caution'] as const) {
    const count =
      groupWarnings(leg.results, kind).length +
      Number(kind === 'caution' && hasUncountedTrip);
    if (count) {
      return {kind, title: t(`plan.${kind}s`, {count})};
    }
  }
  return {kind: 'good', title: t('plan.noWarnings')};
};

/** The run time and the warning count, which stay in view, and the way to the card. */
export const Status = ({
  member,
  onPress,
}: {
  member: number;
  onPress(): void;
}) => {
  const words = useWords();
  const {t, f} = words;
  const navigation = useRoutes();
  const {leg, plan} = useOpenPlan(member);
  const runTime = plan ? f.time(plan.totalRunTimeMin) : '–';
  const uncounted = useUncountedTrip(
    leg?.dive.tripId ?? '',
    leg?.startMin ?? 0,
  );
  const verdict = countOf(words, leg, Boolean(uncounted));
  return (
    <>
      <Touchable
        testID="status"
        aria-label={`${t('plan.runTime')} ${runTime}, ${verdict.title}`}
        aria-live="polite"
        style={styles.status}
        onPress={onPress}>
        <Amount kind="figure">{runTime}</Amount>
        <Flag {...verdict} />
      </Touchable>
      <Button
        label={t('share.open')}
        disabled={!plan}
        onPress={() => navigation.navigate('Share', {member, card: 'plan'})}
      />
    </>
  );
};

const styles = StyleSheet.create({status: {flexGrow: 3, flexShrink: 1}});
