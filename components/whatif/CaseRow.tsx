import {type PropsWithChildren, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import {type DiveLeg, planOf} from '../../engine/trip/leg';
import {layout, useRules} from '../../stylesheets/layout';
import {Amount, Pair} from '../generic/Figures';
import {Flag} from '../generic/Note';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {useWords} from '../generic/words';
import {concernsText, firstStopText} from '../plan/messages';
import {PlanDetails} from '../plan/PlanDetails';
import {PlanTotals} from '../plan/PlanTotals';

interface Props {
  name: string;
  /** Null for a case beyond the planner's limits. */
  leg: DiveLeg | null;
  member: number;
  /** The run time that the change is measured from. */
  baseMin?: number;
}

/** An alternative plan in a few lines. A tap opens its full table. */
export const CaseRow = ({
  name,
  leg,
  member,
  baseMin,
  children,
}: PropsWithChildren<Props>) => {
  const rules = useRules();
  const words = useWords();
  const {t, f} = words;
  const [isOpen, setOpen] = useState(false);
  const plan = leg && planOf(leg, member);
  const concerns = concernsText(words, leg, member);
  return (
    <>
      <Touchable
        style={[layout.row, styles.row, rules.below]}
        disabled={!leg}
        onPress={() => setOpen(true)}>
        <View style={layout.fill}>
          <Text bold>{name}</Text>
          {plan && (
            <View style={layout.pairs}>
              <Pair
                label={t('plan.firstStop')}
                value={firstStopText(words, plan)}
              />
              {children}
            </View>
          )}
          <Flag
            kind={concerns ? 'danger' : 'good'}
            title={concerns || t('whatIf.holds')}
          />
        </View>
        {plan && (
          <View style={styles.figures}>
            <Amount>{f.time(plan.totalRunTimeMin)}</Amount>
            {baseMin !== undefined && (
              <Text kind="small" tone="muted">
                {f.timeChange(baseMin, plan.totalRunTimeMin)}
              </Text>
            )}
          </View>
        )}
        <Icon name="forward" tone="muted" size={16} />
      </Touchable>
      {isOpen && leg && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          {plan && <PlanTotals leg={leg} member={member} plan={plan} />}
          <PlanDetails leg={leg} member={member} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: 8},
  figures: {alignItems: 'flex-end'},
});
