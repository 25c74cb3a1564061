import {StyleSheet} from 'react-native';
import {useDivers} from '../../state/library';
import {OpenDive, useOpenPlan} from '../../state/open-dive';
import {Figure, Figures} from '../generic/Figures';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import {Terms} from '../generic/Terms';
import {Text} from '../generic/Text';
import type {ScreenProps} from '../routes';
import {titleFor} from '../whatif/case-text';
import {TissueLoading} from './TissueLoading';

const Tissues = ({member}: {member: number}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const {tripDive, plan} = useOpenPlan(member);
  if (!tripDive || !plan) {
    return null;
  }
  return (
    <FormScroll bodyStyle={styles.body}>
      <TissueLoading
        title={titleFor(
          locale,
          t('tissues.title'),
          divers,
          tripDive.dive,
          member,
        )}
        tripDive={tripDive}
        plan={plan}
      />
      <Text kind="heading">{t('tissues.atSurfacing')}</Text>
      <Figures>
        <Figure
          label={t('plan.surfacingGf')}
          value={f.load(plan.surfacingGfPct)}
        />
        <Figure label={t('plan.cns')} value={f.load(plan.cnsPct)} />
        <Figure label={t('plan.otu')} value={f.otu(plan.otu)} />
      </Figures>
      <Terms />
    </FormScroll>
  );
};

export const TissuesScreen = ({route: {params}}: ScreenProps<'Tissues'>) => (
  <OpenDive value={params}>
    <Screen undo={null}>
      <Tissues member={params.member} />
    </Screen>
  </OpenDive>
);

const styles = StyleSheet.create({body: {paddingTop: 0}});
