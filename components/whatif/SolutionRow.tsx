import {StyleSheet, View} from 'react-native';
import {planAt, type PlannedDive, planOf, type Solution} from '../../engine';
import type {Dive} from '../../models/dive';
import {useDivers} from '../../state/library';
import {layout, useRules} from '../../stylesheets/layout';
import {Button} from '../generic/Button';
import {Amount, Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {dayAndTime} from '../plan/history-text';
import {stopsText} from '../plan/plan-text';
import {obstacleText, solvedText, type SolverName} from './solver-text';

interface Props {
  solver: SolverName;
  name: 'noStops' | 'withStops';
  solution: Solution;
  /** What to say if there is no answer. */
  none: string;
  tripDive: PlannedDive;
  member: number;
  /** Left out where the answer can only be read. */
  onUse?(dive: Dive, value: string): void;
}

/** What the dive would be with the answer in it. */
const Outcome = ({
  solver,
  tripDive,
  member,
  dive,
}: Pick<Props, 'solver' | 'tripDive' | 'member'> & {dive: Dive}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const planned = planAt(tripDive, dive);
  const plan = planOf(planned, member);
  return (
    <View style={layout.pairs}>
      {solver === 'shortest' && (
        <Pair
          label={t('dive.startsAt')}
          value={dayAndTime(locale, planned.startMin)}
        />
      )}
      {plan && (
        <Pair label={t('plan.runTime')} value={f.time(plan.totalRunTimeMin)} />
      )}
      {plan?.kind === 'deco' && (
        <Text kind="small">{stopsText(locale, plan)}</Text>
      )}
    </View>
  );
};

/** One of a solver's answers by name, and why it goes no further. */
export const SolutionRow = ({
  name,
  solution,
  none,
  onUse,
  ...subject
}: Props) => {
  const rules = useRules();
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const {solver, tripDive} = subject;
  const {minutes, dive, obstacle, laterGainingStops: count} = solution;
  const value = minutes === null ? '–' : solvedText(locale, solver, minutes);
  return (
    <View style={[layout.tightStack, styles.row, rules.above]}>
      <View accessible style={layout.row}>
        <Text bold tone="label" style={layout.fill}>
          {t(`solver.${name}`)}
        </Text>
        {/* An interval is two amounts: hours and minutes. */}
        {value.split(' ').map(amount => (
          <Amount key={amount} kind="figure">
            {amount}
          </Amount>
        ))}
      </View>
      {dive ? (
        <Outcome {...subject} dive={dive} />
      ) : (
        <Text kind="small" bold>
          {none}
        </Text>
      )}
      {obstacle && (
        <Text kind="small">
          {obstacleText(locale, divers, tripDive, solver, obstacle)}
        </Text>
      )}
      {solution.planPassesBeyond && (
        <Text kind="small" tone="muted">
          {t(`${solver}.planPasses`)}
        </Text>
      )}
      {count > 0 && (
        <Flag kind="caution" title={t('solver.laterStops', {count})} />
      )}
      {dive && onUse && (
        <Button
          label={t(`solver.use.${name}`, {value})}
          onPress={() => onUse(dive, value)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({row: {paddingVertical: 10}});
