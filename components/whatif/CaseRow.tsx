import {type PropsWithChildren, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import {bailoutOf, type PlannedDive, planOf} from '../../engine';
import {useDivers} from '../../state/library';
import {layout, useRules} from '../../stylesheets/layout';
import {Amount, Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {firstStopText} from '../plan/plan-text';
import {dangerTitles} from './case-text';
import {CasePlan} from './CasePlan';

interface Props {
  name: string;
  /** Null for a case beyond the planner's limits. */
  tripDive: PlannedDive | null;
  member: number;
  /** The run time that the change is measured from. */
  baseMin?: number;
  /** What it costs that is no danger, such as stops that the plan has none of. */
  cautions?: string[];
  /** The case changes only the bailout, so its figures are the bailout's. */
  isBailout?: boolean;
}

/** An alternative plan in a few lines. A tap unfolds its full table. */
export const CaseRow = ({
  name,
  tripDive,
  member,
  baseMin,
  cautions = [],
  isBailout,
  children,
}: PropsWithChildren<Props>) => {
  const rules = useRules();
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const [isOpen, setOpen] = useState(false);
  const planned = tripDive && planOf(tripDive, member);
  const bailout = tripDive && bailoutOf(tripDive, member);
  const plan = isBailout ? bailout : planned;
  const dangers = dangerTitles(locale, divers, tripDive, member);
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        style={[layout.row, styles.row, !isOpen && rules.below]}
        disabled={!tripDive}
        onPress={() => setOpen(!isOpen)}>
        <View style={layout.fill}>
          <Text bold>{name}</Text>
          {planned && !isBailout && (
            <View style={layout.pairs}>
              <Pair
                label={t('plan.firstStop')}
                value={firstStopText(locale, planned)}
              />
              {bailout && (
                <Pair
                  label={t('whatIf.bailoutTable')}
                  value={f.time(bailout.totalRunTimeMin)}
                />
              )}
              {children}
            </View>
          )}
          {dangers.map(title => (
            <Flag key={title} kind="danger" title={title} />
          ))}
          {cautions.map(title => (
            <Flag key={title} kind="caution" title={title} />
          ))}
          {dangers.length + cautions.length === 0 && (
            <Flag kind="good" title={t('whatIf.holds')} />
          )}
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
        <Icon name={isOpen ? 'up' : 'down'} tone="muted" size={16} />
      </Touchable>
      {isOpen && tripDive && (
        <View style={[layout.stack, styles.row, rules.below]}>
          <CasePlan tripDive={tripDive} member={member} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: 8},
  figures: {alignItems: 'flex-end'},
});
