import {dequal} from 'dequal';
import {memo} from 'react';
import {View} from 'react-native';
import type {NoStopRow} from '../../engine';
import {partsOf} from '../../format';
import type {Mix} from '../../models/gas';
import {layout, useRules} from '../../stylesheets/layout';
import {TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Amount} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Table} from '../generic/Table';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {fractionsName} from '../plan/gas-names';
import {limitFigure, limitText} from '../plan/plan-text';

const DEPTH_FLEX = 1.6;

export type OnPick = (mix: Mix, depthM: number, limitMin: number) => void;

interface RowProps extends NoStopRow {
  mixes: Mix[];
  /** The column of the plan on screen, in the row of its depth. */
  planned?: number;
  onPick: OnPick;
}

const LimitRow = memo(
  ({depthM, mixes, limitsMin, planned, onPick}: RowProps) => {
    const locale = useLocale();
    const styles = useStyles();
    const rules = useRules();
    const depth = locale.f.depth(depthM);
    return (
      <View
        role="row"
        style={[
          styles.row,
          rules.below,
          planned !== undefined && styles.planned,
        ]}>
        <Amount role="cell" style={styles.depth}>
          {depth}
        </Amount>
        {limitsMin.map((limitMin, column) => (
          <View key={column} role="cell" style={layout.fill}>
            {limitMin === null ? (
              <Text tone="muted" style={layout.right}>
                –
              </Text>
            ) : (
              <Touchable
                aria-label={[
                  depth,
                  fractionsName(locale, mixes[column]),
                  limitText(locale, limitMin),
                ].join(', ')}
                style={styles.limit}
                onPress={() => onPick(mixes[column], depthM, limitMin)}>
                <Text
                  bold={column === planned}
                  style={[layout.right, styles.tabular]}>
                  {partsOf(limitFigure(locale, limitMin)).number}
                </Text>
              </Touchable>
            )}
          </View>
        ))}
      </View>
    );
  },
  dequal,
);

interface Props {
  rows: NoStopRow[];
  mixes: Mix[];
  isLoop: boolean;
  planned?: {depthM: number; column: number};
  onPick: OnPick;
}

/** No-stop limits by depth and mix. A depth that no mix reaches is left out. */
export const LimitTable = ({rows, mixes, isLoop, planned, onPick}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const headOf = (mix: Mix) =>
    isLoop ? t('onLoop.title') : fractionsName(locale, mix);
  return (
    <Table
      label={t('noStop.title')}
      heads={[t('noStop.head'), ...mixes.map(headOf)]}
      widths={[DEPTH_FLEX, ...mixes.map(() => 1)]}>
      {rows
        .filter(row => row.limitsMin.some(Boolean))
        .map((row, index) => (
          <LimitRow
            key={index}
            {...row}
            mixes={mixes}
            planned={
              row.depthM === planned?.depthM ? planned.column : undefined
            }
            onPick={onPick}
          />
        ))}
    </Table>
  );
};

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  planned: {
    marginHorizontal: -6,
    paddingHorizontal: 6,
    backgroundColor: colors.badge,
  },
  depth: {flex: DEPTH_FLEX},
  limit: {minHeight: TARGET, justifyContent: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
}));
