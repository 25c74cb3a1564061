import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {RADIUS} from '../../stylesheets/metrics';
import {useTheme} from '../../stylesheets/theme';
import {Amount} from '../generic/Figures';
import {TableRow} from '../generic/Table';
import {Text} from '../generic/Text';
import type {CellText, DepthText, Labels} from './text';

/** Smaller than a `Tag`, so that it fits one of four columns on the narrowest phone. */
const GasTag = ({gas, tone}: Pick<Labels, 'gas' | 'tone'>) => {
  const {colors} = useTheme();
  return (
    <Text
      bold
      tone={tone}
      style={[styles.fine, styles.tag, {borderColor: colors[tone]}]}>
      {gas}
    </Text>
  );
};

interface Look {
  /** Four columns leave room for only the smaller type. */
  isTight: boolean;
  /** Of the longest run time, so that the stops stand under one another. */
  digits: number;
}

const StopCell = ({
  stop,
  runTime,
  gas,
  tone,
  remark,
  isTight,
  digits,
  isStacked,
}: CellText & Look & {isStacked: boolean}) => (
  <View
    role="cell"
    style={[styles.cell, styles.stop, isStacked && styles.stacked]}>
    {remark !== '' && (
      <Text tone="muted" style={[styles.fine, styles.remark, layout.right]}>
        {remark}
      </Text>
    )}
    {gas !== '' && <GasTag gas={gas} tone={tone} />}
    <View style={styles.figures}>
      <Text bold kind={isTight ? 'small' : 'body'} style={styles.tabular}>
        {stop}
      </Text>
      <Text
        kind="caption"
        tone="muted"
        style={[
          styles.tabular,
          layout.right,
          {minWidth: digits * DIGIT_WIDTH + (isTight ? 1 : 6)},
        ]}>
        {runTime}
      </Text>
    </View>
  </View>
);

type Props = Look & {row: DepthText; depthFlex: number};

/** Among more columns than this, a gas beside its stop could pass for the neighbour's. */
const MAX_COLUMNS_WITH_GAS_BESIDE = 2;

export const DepthRow = ({row, depthFlex, ...look}: Props) => {
  const isStacked =
    row.cells.length > MAX_COLUMNS_WITH_GAS_BESIDE &&
    row.cells.some(cell => cell?.gas);
  return (
    <TableRow>
      <View
        role="cell"
        style={[styles.cell, {flexGrow: depthFlex}, isStacked && styles.low]}>
        {row.isStop ? (
          <Amount kind={look.isTight ? 'small' : 'body'}>{row.depth}</Amount>
        ) : (
          <Text kind={look.isTight ? 'small' : 'body'} tone="muted">
            {row.depth}
          </Text>
        )}
        {row.gas !== '' && <GasTag gas={row.gas} tone={row.tone} />}
        {row.remark !== '' && (
          <Text tone="muted" style={[styles.fine, styles.remark]}>
            {row.remark}
          </Text>
        )}
      </View>
      {row.cells.map((cell, column) =>
        cell ? (
          <StopCell key={column} {...cell} {...look} isStacked={isStacked} />
        ) : (
          // A screen reader reads a row as one line, and must not skip a column.
          <Text
            key={column}
            role="cell"
            kind="caption"
            tone="muted"
            style={[layout.fill, layout.right, isStacked && styles.low]}>
            –
          </Text>
        ),
      )}
    </TableRow>
  );
};

const DIGIT_WIDTH = 8.5;

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
  },
  stop: {justifyContent: 'flex-end'},
  stacked: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'flex-end',
    alignSelf: 'flex-end',
  },
  low: {alignSelf: 'flex-end'},
  figures: {flexDirection: 'row', alignItems: 'baseline', gap: 3},
  tabular: {fontVariant: ['tabular-nums']},
  fine: {fontSize: 11, lineHeight: 15},
  tag: {paddingHorizontal: 3, borderWidth: 1, borderRadius: RADIUS},
  remark: {width: '100%'},
});
