import {useState} from 'react';
import {View} from 'react-native';
import {Icon} from '../../assets/icons';
import {planOf, type PlanResult, type TripDive} from '../../engine';
import {useDivers} from '../../state/library';
import {hasWarnings, memberIn, type PlanChange} from '../../state/plan-changes';
import {layout} from '../../stylesheets/layout';
import {TextButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {diveName, diverName} from '../plan/names';
import {warningsOf} from '../plan/team-warnings';

const SHOWN_AT_FIRST = 5;

const ChangeRow = ({before, after, member, gained, lost}: PlanChange) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const runTime = (tripDive: TripDive) => {
    const plan = planOf(
      tripDive,
      memberIn(tripDive, after, Math.max(0, member)),
    );
    return plan ? f.time(plan.totalRunTimeMin) : t('replan.noPlan');
  };
  const titles = (results: PlanResult[]) => [
    ...new Set(
      warningsOf(locale, divers, results, 'danger').map(({title}) => title),
    ),
  ];
  const buddy =
    member > 0
      ? f.dot + diverName(locale, divers, after.results[member].diverId)
      : '';
  const name = diveName(locale, after) + buddy;
  const [from, to] = [runTime(before), runTime(after)];
  return (
    <View>
      <View
        accessible
        role="group"
        aria-label={t('replan.runTime', {name, from, to})}
        style={layout.row}>
        <Text kind="small" style={layout.fill}>
          {name}
        </Text>
        <Text kind="small" tone="muted">
          {from}
        </Text>
        <Icon name="arrowRight" tone="muted" size={14} />
        <Text kind="small" bold>
          {to}
        </Text>
      </View>
      {titles(gained).map(danger => (
        <Flag key={danger} kind="danger" title={t('replan.gained', {danger})} />
      ))}
      {titles(lost).map(danger => (
        <Flag key={danger} kind="info" title={t('replan.lost', {danger})} />
      ))}
    </View>
  );
};

/** Run times before and after. A long list is cut short, but hides no new danger. */
export const PlanChanges = ({changes}: {changes: PlanChange[]}) => {
  const {t, f} = useLocale();
  const [showsAll, setShowsAll] = useState(false);
  const shown = changes.filter(
    ({gained}, index) =>
      showsAll || index < SHOWN_AT_FIRST || hasWarnings(gained),
  );
  return (
    <View style={layout.tightStack}>
      {changes.length === 0 && (
        <Text kind="small" tone="muted">
          {t('replan.unchanged')}
        </Text>
      )}
      {shown.map(change => (
        <ChangeRow key={change.after.id} {...change} />
      ))}
      {shown.length < changes.length && (
        <TextButton
          label={t('replan.showAll', {number: f.number(changes.length)})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
};
