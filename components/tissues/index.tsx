import {OpenDive, useOpenPlan} from '../../state/open-dive';
import {Figure, Figures} from '../generic/Figures';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import type {ScreenProps} from '../routes';
import {Scrubber} from './Scrubber';

const Tissues = ({member}: {member: number}) => {
  const {t, f} = useLocale();
  const {tripDive, plan} = useOpenPlan(member);
  return (
    <Screen>
      {tripDive && plan && (
        <FormScroll>
          <Text kind="heading" aria-level={1}>
            {t('tissues.title')}
          </Text>
          <Scrubber tripDive={tripDive} plan={plan} />
          <Text kind="heading">{t('tissues.atSurfacing')}</Text>
          <Figures>
            <Figure
              label={t('plan.surfacingGf')}
              value={f.load(plan.surfacingGfPct)}
            />
            <Figure label={t('plan.cns')} value={f.load(plan.cnsPct)} />
            <Figure label={t('plan.otu')} value={f.otu(plan.otu)} />
          </Figures>
        </FormScroll>
      )}
    </Screen>
  );
};

export const TissuesScreen = ({route: {params}}: ScreenProps<'Tissues'>) => (
  <OpenDive value={params}>
    <Tissues member={params.member} />
  </OpenDive>
);
