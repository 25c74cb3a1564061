import {useMemo} from 'react';
import {View} from 'react-native';
import {
  hasKnownStart,
  hasPlan,
  type PlannedDive,
  residualCost,
  stopTimeMin,
} from '../../engine';
import {deepestM} from '../../models/levels';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {gasesAlongText} from '../dived/dived-text';
import {Tag} from '../generic/Chip';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {costText} from '../plan/history-text';
import {diveName, diverName} from '../plan/names';
import {bottomTimeText, stopsText} from '../plan/plan-text';
import {dangersOf} from '../plan/team-warnings';

/** The text of a dive's row: the lead diver's figures, any buddy's longer stops, and all dangers. */
export const DiveSummary = ({tripDive}: {tripDive: PlannedDive}) => {
  const divers = useDivers();
  const locale = useLocale();
  const {t, f} = locale;
  const {
    dive,
    results: [plan],
  } = tripDive;
  const cost = useMemo(() => residualCost(tripDive), [tripDive]);
  const slower = tripDive.results
    .filter(hasPlan)
    .filter(
      each =>
        each.kind === 'deco' &&
        (plan.kind !== 'deco' || stopTimeMin(each) > stopTimeMin(plan)),
    );
  return (
    <>
      <View style={[layout.row, layout.top]}>
        <Text bold style={layout.fill}>
          {diveName(locale, tripDive)}
        </Text>
        <Text bold>{f.depth(deepestM(dive))}</Text>
      </View>
      <View style={[layout.pairs, layout.spread]}>
        <Text kind="small">
          {hasKnownStart(tripDive) ? f.clock(tripDive.startMin) : ''}
          {hasPlan(plan) ? ` – ${f.clock(tripDive.endMin)}` : ''}
        </Text>
        <Text kind="small">{bottomTimeText(locale, dive)}</Text>
      </View>
      <View style={layout.pairs}>
        {dive.status === 'draft' && (
          <Tag label={t('dive.draft')} tone="caution" />
        )}
        {hasPlan(plan) && (
          <>
            <Text kind="small">{gasesAlongText(locale, plan.segments)}</Text>
            <Pair label={t('plan.run')} value={f.time(plan.totalRunTimeMin)} />
            {plan.kind === 'deco' ? (
              <Pair label={t('plan.stops')} value={f.time(stopTimeMin(plan))} />
            ) : (
              <Text kind="small" tone="label">
                {t('plan.noStops')}
              </Text>
            )}
            <Pair
              label={t('plan.surfacingGf')}
              value={f.load(plan.surfacingGfPct)}
            />
          </>
        )}
        {dive.team.length > 1 && (
          <Pair label={t('team.title')} value={f.number(dive.team.length)} />
        )}
      </View>
      {slower.map(buddy => (
        <Flag
          key={buddy.diverId}
          kind="caution"
          title={t('common.labelled', {
            label: diverName(locale, divers, buddy.diverId),
            value: stopsText(locale, buddy),
          })}
        />
      ))}
      {cost && (
        <Text kind="small" tone="muted">
          {costText(locale, tripDive.dive, cost)}
        </Text>
      )}
      {dangersOf(locale, divers, tripDive).map(({title}, index) => (
        <Flag key={index} kind="danger" title={title} />
      ))}
    </>
  );
};
