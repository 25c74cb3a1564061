import {useMemo} from 'react';
import {View} from 'react-native';
import {hasPlan, stopTimeMin} from '../../engine/results';
import type {DiveLeg} from '../../engine/trip/leg';
import {residualCost} from '../../engine/trip/residual-cost';
import {deepestM} from '../../models/levels';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {Tag} from '../generic/Chip';
import {Pair} from '../generic/Figures';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {bottomTimeText, costText, stopsText} from '../plan/messages';
import {diveName, diverName} from '../plan/names';
import {dangersOf} from '../plan/team-warnings';

/** The text of a dive's row: the lead diver's figures, any buddy's longer stops, and all dangers. */
export const DiveSummary = ({leg}: {leg: DiveLeg}) => {
  const divers = useDivers();
  const words = useWords();
  const {t, f} = words;
  const {
    dive,
    results: [plan],
  } = leg;
  const cost = useMemo(() => residualCost(leg), [leg]);
  const slower = leg.results
    .filter(hasPlan)
    .filter(
      each =>
        each.kind === 'deco' &&
        (plan.kind !== 'deco' || stopTimeMin(each) > stopTimeMin(plan)),
    );
  return (
    <>
      <View style={[layout.row, layout.top]}>
        <Text bold numberOfLines={2} style={layout.fill}>
          {diveName(words, leg)}
        </Text>
        <Text bold>{f.depth(deepestM(dive))}</Text>
      </View>
      <View style={[layout.pairs, layout.spread]}>
        <Text kind="small">
          {leg.blockedBy ? '' : f.clock(leg.startMin)}
          {hasPlan(plan) ? ` – ${f.clock(leg.endMin)}` : ''}
        </Text>
        <Text kind="small">{bottomTimeText(words, dive)}</Text>
      </View>
      <View style={layout.pairs}>
        {dive.status === 'draft' && (
          <Tag label={t('dive.draft')} tone="caution" />
        )}
        {hasPlan(plan) && (
          <>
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
        {dive.buddies.length > 0 && (
          <Pair
            label={t('team.title')}
            value={f.number(dive.buddies.length + 1)}
          />
        )}
      </View>
      {slower.map(buddy => (
        <Flag
          key={buddy.diverId}
          kind="caution"
          title={t('common.labelled', {
            label: diverName(words, divers, buddy.diverId),
            value: stopsText(words, buddy),
          })}
        />
      ))}
      {cost && (
        <Text kind="small" tone="muted">
          {costText(words, leg.dive, cost)}
        </Text>
      )}
      {dangersOf(words, divers, leg).map(({title}, index) => (
        <Flag key={index} kind="danger" title={title} />
      ))}
    </>
  );
};
