import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import type {DiveLeg} from '../../engine/trip/leg';
import {useDivers} from '../../state/library';
import {useOpenPlan} from '../../state/open-dive';
import {useUncountedTrip} from '../../state/summaries';
import {ProfileChart} from '../chart/ProfileChart';
import {MARGIN} from '../chart/scale';
import {Note} from '../generic/Note';
import {OnScreenFirst} from '../generic/OnScreenFirst';
import {Room} from '../generic/Room';
import {Touchable} from '../generic/Touchable';
import {useWords} from '../generic/words';
import {assumptionsOf} from '../plan/messages';
import {PlanDetails} from '../plan/PlanDetails';
import {PlanTotals} from '../plan/PlanTotals';
import {useRoutes} from '../routes';
import {LaterDives} from './LaterDives';

const History = ({leg}: {leg: DiveLeg}) => {
  const divers = useDivers();
  const words = useWords();
  const assumptions = assumptionsOf(words, divers, leg);
  const uncounted = useUncountedTrip(leg.dive.tripId, leg.startMin);
  return (
    <>
      {assumptions.length > 0 && (
        <Note kind="info" text={assumptions.join('\n')} />
      )}
      {uncounted && (
        <Note
          kind="caution"
          text={words.t('trip.uncounted', {name: uncounted.name})}
        />
      )}
    </>
  );
};

export const Results = memo(({member}: {member: number}) => {
  const {t} = useWords();
  const navigation = useRoutes();
  const {leg, plan} = useOpenPlan(member);
  return (
    <>
      <Room
        instead={
          <Note
            kind="danger"
            title={t('plan.checkInput')}
            text={t('plan.checkInputText')}
          />
        }>
        {leg && (
          <>
            {plan && (
              <>
                <OnScreenFirst>
                  <Touchable
                    aria-label={t('tissues.open')}
                    onPress={() => navigation.navigate('Tissues', {member})}>
                    <ProfileChart leg={leg} plan={plan} height={170} />
                    <View style={styles.expand}>
                      <Icon name="expand" size={18} />
                    </View>
                  </Touchable>
                </OnScreenFirst>
                <OnScreenFirst>
                  <PlanTotals leg={leg} member={member} plan={plan} />
                </OnScreenFirst>
              </>
            )}
          </>
        )}
      </Room>
      <OnScreenFirst startsBelow>
        <Room>
          {leg && (
            <>
              <PlanDetails leg={leg} member={member}>
                <History leg={leg} />
              </PlanDetails>
              <LaterDives leg={leg} />
            </>
          )}
        </Room>
      </OnScreenFirst>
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
