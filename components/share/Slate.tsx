import {View} from 'react-native';
import {type PlannedDive, planOf, type WhatIf} from '../../engine';
import {partsOf} from '../../format';
import {layout, useRules} from '../../stylesheets/layout';
import {themedStyles} from '../../stylesheets/theme';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {tableText} from '../plan/table-text';
import {concernsText, variationName} from '../plan/what-if-text';

const Schedule = ({
  tripDive,
  member,
}: {
  tripDive: PlannedDive | null;
  member: number;
}) => {
  const styles = useStyles();
  const rules = useRules();
  const locale = useLocale();
  const plan = tripDive && planOf(tripDive, member);
  const concerns = concernsText(locale, tripDive, member);
  const rows = plan ? tableText(locale, plan.segments) : [];
  return (
    <View style={styles.column}>
      {rows.map((row, index) => (
        <View key={index} style={row.isSwitch && rules.above}>
          {(row.isSwitch || index === 0) && (
            <Text bold style={styles.fine}>
              {row.gas}
            </Text>
          )}
          <View style={styles.figures}>
            <Text kind="small" bold style={layout.fill}>
              {index === rows.length - 1
                ? locale.f.number(0)
                : partsOf(row.depth).number}
            </Text>
            <Text kind="small" style={styles.stop}>
              {partsOf(row.stop).number}
            </Text>
            <Text kind="small" style={[layout.fill, layout.right]}>
              {row.runTime}
            </Text>
          </View>
        </View>
      ))}
      {concerns !== '' && (
        <Text bold style={[styles.fine, rules.above]}>{`▲ ${concerns}`}</Text>
      )}
    </View>
  );
};

interface Props {
  tripDive: PlannedDive;
  member: number;
  cases: WhatIf[];
}

/** The plan and its what-ifs side by side, each as depth, stop and run time. */
export const Slate = ({tripDive, member, cases}: Props) => {
  const styles = useStyles();
  const locale = useLocale();
  const {t, f} = locale;
  const columns = [
    {name: t('share.plan'), tripDive},
    ...cases.map(each => ({
      name: variationName(locale, tripDive.dive, each.variation),
      tripDive: each.tripDive,
    })),
  ];
  return (
    <>
      <Text kind="small">{t('card.slateKey', {unit: f.unit('depth')})}</Text>
      <View style={styles.grid}>
        {columns.map((column, place) => (
          <View key={place} style={styles.box}>
            <Text kind="small" bold style={styles.name}>
              {column.name}
            </Text>
            <Schedule tripDive={column.tripDive} member={member} />
          </View>
        ))}
      </View>
    </>
  );
};

const useStyles = themedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8},
  box: {width: '33.3%', borderWidth: 1, borderColor: colors.hairline},
  name: {
    minHeight: 50,
    padding: 4,
    borderBottomWidth: 2,
    borderColor: colors.hairline,
  },
  column: {padding: 4},
  figures: {flexDirection: 'row'},
  stop: {width: 28, textAlign: 'right'},
  fine: {fontSize: 11, lineHeight: 15},
}));
