import {useMemo} from 'react';
import {View} from 'react-native';
import {
  type PlannedDive,
  residualCost,
  stopTimeMin,
  type Surfaced,
} from '../../engine';
import {layout} from '../../stylesheets/layout';
import {Figure, Figures, Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {costText} from './history-text';
import {firstStopText} from './plan-text';

interface Props {
  tripDive: PlannedDive;
  member: number;
  plan: Surfaced;
}

export const PlanTotals = ({tripDive, member, plan}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const cost = useMemo(
    () => residualCost(tripDive, member),
    [tripDive, member],
  );
  return (
    <View style={layout.tightStack}>
      <Figures>
        <Figure
          label={t('plan.runTime')}
          value={f.time(plan.totalRunTimeMin)}
        />
        <Figure label={t('plan.ascent')} value={f.time(plan.ascentTimeMin)} />
        <Figure label={t('plan.maxPpO2')} value={f.ppO2(plan.maxPpO2)} />
        <Figure label={t('plan.cns')} value={f.load(plan.cnsPct)} />
      </Figures>
      <View style={layout.pairs}>
        {plan.kind === 'deco' && (
          <>
            <Pair
              label={t('plan.firstStop')}
              value={firstStopText(locale, plan)}
            />
            <Pair label={t('plan.stops')} value={f.time(stopTimeMin(plan))} />
          </>
        )}
        <Pair
          label={t('plan.surfacingGf')}
          value={f.load(plan.surfacingGfPct)}
        />
        <Pair label={t('plan.otu')} value={f.otu(plan.otu)} />
      </View>
      {cost && (
        <Text kind="small" tone="caution">
          {costText(locale, tripDive.dive, cost)}
        </Text>
      )}
    </View>
  );
};
