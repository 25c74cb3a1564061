import {View} from 'react-native';
import {type PlannedDive, planOf} from '../../engine';
import {wasPlanned} from '../../models/dived';
import {layout} from '../../stylesheets/layout';
import {ProfileChart} from '../chart/ProfileChart';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {gasesAlongText} from './dived-text';

interface Props {
  tripDive: PlannedDive;
  member: number;
}

/** What one diver dived, with the plan drawn behind it. */
export const DivedProfile = ({tripDive, member}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const dived = tripDive.dived.at(member);
  if (!dived) {
    return null;
  }
  const plan = wasPlanned(tripDive.dive) ? planOf(tripDive, member) : null;
  return (
    <View style={layout.tightStack}>
      <ProfileChart
        tripDive={tripDive}
        plan={dived}
        behind={plan?.segments}
        height={132}
      />
      <View style={layout.pairs}>
        <Pair
          label={t('dived.gases')}
          value={gasesAlongText(locale, dived.segments)}
        />
        <Pair
          label={t('plan.surfacingGf')}
          value={f.load(dived.surfacingGfPct)}
        />
        <Pair label={t('plan.cns')} value={f.load(dived.cnsPct)} />
      </View>
      {plan && (
        <Text kind="small" tone="muted">
          {t('dived.key')}
        </Text>
      )}
    </View>
  );
};
