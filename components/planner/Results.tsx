import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import {useDiveIds, useOpenPlan} from '../../state/open-dive';
import {ProfileChart} from '../chart/ProfileChart';
import {MARGIN} from '../chart/scale';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Touchable} from '../generic/Touchable';
import {PlanDetails} from '../plan/PlanDetails';
import {PlanTotals} from '../plan/PlanTotals';
import {useRoutes} from '../routes';
import {History} from './History';
import {LaterDives} from './LaterDives';

export const Results = memo(({member}: {member: number}) => {
  const {t} = useLocale();
  const navigation = useRoutes();
  const ids = useDiveIds();
  const {tripDive, plan} = useOpenPlan(member);
  if (!tripDive) {
    return (
      <Note
        kind="danger"
        title={t('plan.checkInput')}
        text={t('plan.checkInputText')}
      />
    );
  }
  return (
    <>
      {plan && (
        <>
          <Touchable
            aria-label={t('tissues.open')}
            onPress={() => navigation.navigate('Tissues', {...ids, member})}>
            <ProfileChart tripDive={tripDive} plan={plan} height={170} />
            <View style={styles.expand}>
              <Icon name="expand" size={18} />
            </View>
          </Touchable>
          <PlanTotals tripDive={tripDive} member={member} plan={plan} />
        </>
      )}
      <PlanDetails tripDive={tripDive} member={member}>
        <History tripDive={tripDive} />
      </PlanDetails>
      <LaterDives tripDive={tripDive} />
    </>
  );
});

const styles = StyleSheet.create({
  expand: {
    position: 'absolute',
    right: MARGIN.right + 4,
    bottom: MARGIN.bottom + 8,
  },
});
