import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import {
  type Explanation,
  explanationsOf,
  type PlannedDive,
  residualCost,
  type Surfaced,
} from '../../engine';
import {layout} from '../../stylesheets/layout';
import {type Locale, useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {factPairs} from './fact-pairs';
import {costText} from './history-text';
import {Pairs} from './Pairs';

const explanationText = ({t, f}: Locale, each: Explanation) =>
  t(`explained.${each.code}`, {
    depth: f.stopDepth(each.depthM),
    ceiling: f.ceiling(each.depthM),
    stop: 'firstStopM' in each ? f.stopDepth(each.firstStopM) : '',
  });

const Remark = ({text}: {text: string}) => (
  <View style={styles.remark}>
    <Icon name="info" tone="muted" size={16} />
    <Text kind="caption" tone="muted" style={layout.fill}>
      {text}
    </Text>
  </View>
);

interface Props {
  tripDive: PlannedDive;
  member: number;
  plan: Surfaced;
}

/** The small print of a table: further figures, and why some look contradictory. */
export const PlanFacts = ({tripDive, member, plan}: Props) => {
  const locale = useLocale();
  const cost = residualCost(tripDive, member);
  return (
    <View style={styles.facts}>
      <Pairs pairs={factPairs(locale, tripDive, member, plan)} />
      {cost && (
        <Text kind="small" tone="caution">
          {costText(locale, tripDive.dive, cost)}
        </Text>
      )}
      {explanationsOf(tripDive, member, plan).map(each => (
        <Remark key={each.code} text={explanationText(locale, each)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {gap: 6},
  remark: {flexDirection: 'row', gap: 6},
});
