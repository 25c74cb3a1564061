import {StyleSheet} from 'react-native';
import type {TripDive} from '../../engine';
import {useDiveIds, useOpenPlan} from '../../state/open-dive';
import {useUncountedTrip} from '../../state/summaries';
import {Button} from '../generic/Button';
import {Amount} from '../generic/Figures';
import {type Locale, useLocale} from '../generic/locale';
import {Flag, type Message} from '../generic/Note';
import {Touchable} from '../generic/Touchable';
import {groupWarnings} from '../plan/team-warnings';
import {useRoutes} from '../routes';

const countOf = (
  {t}: Locale,
  tripDive: TripDive | null,
  hasUncountedTrip: boolean,
): Message => {
  if (!tripDive || tripDive.blockedBy) {
    return {
      kind: 'danger',
      title: t(tripDive ? 'plan.noPlan' : 'plan.checkInput'),
    };
  }
  for (const kind of ['danger', 'caution'] as const) {
    const count =
      groupWarnings(tripDive.results, kind).length +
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
  const locale = useLocale();
  const {t, f} = locale;
  const navigation = useRoutes();
  const ids = useDiveIds();
  const {tripDive, plan} = useOpenPlan(member);
  const runTime = plan ? f.time(plan.totalRunTimeMin) : '–';
  const uncounted = useUncountedTrip(
    tripDive?.dive.tripId ?? '',
    tripDive?.startMin ?? 0,
  );
  const verdict = countOf(locale, tripDive, Boolean(uncounted));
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
        onPress={() =>
          navigation.navigate('Share', {...ids, member, card: 'plan'})
        }
      />
    </>
  );
};

const styles = StyleSheet.create({status: {flexGrow: 3, flexShrink: 1}});
