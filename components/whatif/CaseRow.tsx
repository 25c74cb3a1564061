import {type PropsWithChildren, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import {type PlannedDive, planOf} from '../../engine';
import {layout, useRules} from '../../stylesheets/layout';
import {Amount, Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {firstStopText} from '../plan/plan-text';
import {PlanDetails} from '../plan/PlanDetails';
import {PlanTotals} from '../plan/PlanTotals';
import {concernsText} from '../plan/what-if-text';

interface Props {
  name: string;
  /** Null for a case beyond the planner's limits. */
  tripDive: PlannedDive | null;
  member: number;
  /** The run time that the change is measured from. */
  baseMin?: number;
}

/** An alternative plan in a few lines. A tap opens its full table. */
export const CaseRow = ({
  name,
  tripDive,
  member,
  baseMin,
  children,
}: PropsWithChildren<Props>) => {
  const rules = useRules();
  const locale = useLocale();
  const {t, f} = locale;
  const [isOpen, setOpen] = useState(false);
  const plan = tripDive && planOf(tripDive, member);
  const concerns = concernsText(locale, tripDive, member);
  return (
    <>
      <Touchable
        style={[layout.row, styles.row, rules.below]}
        disabled={!tripDive}
        onPress={() => setOpen(true)}>
        <View style={layout.fill}>
          <Text bold>{name}</Text>
          {plan && (
            <View style={layout.pairs}>
              <Pair
                label={t('plan.firstStop')}
                value={firstStopText(locale, plan)}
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
      {isOpen && tripDive && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          {plan && (
            <PlanTotals tripDive={tripDive} member={member} plan={plan} />
          )}
          <PlanDetails tripDive={tripDive} member={member} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: 8},
  figures: {alignItems: 'flex-end'},
});
