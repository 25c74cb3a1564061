import type {Surfaced} from '../../engine';
import {Figure, Figures} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {limitFigure} from './plan-text';

export const PlanTotals = ({plan}: {plan: Surfaced}) => {
  const locale = useLocale();
  const {t, f} = locale;
  return (
    <Figures>
      {plan.kind === 'noStop' && (
        <Figure
          label={t('plan.noStopLimit')}
          value={limitFigure(locale, plan.noStopLimitMin)}
        />
      )}
      <Figure label={t('plan.runTime')} value={f.time(plan.totalRunTimeMin)} />
      {plan.kind === 'deco' && (
        <Figure label={t('plan.ascent')} value={f.time(plan.ascentTimeMin)} />
      )}
      <Figure label={t('plan.maxPpO2')} value={f.ppO2(plan.maxPpO2)} />
      <Figure label={t('plan.cns')} value={f.load(plan.cnsPct)} />
    </Figures>
  );
};
