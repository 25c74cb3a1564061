import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Segment} from '../../engine';
import {partsOf, UNIT_SPACE} from '../../format';
import {Tag} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {Cell, Table, TableRow} from '../generic/Table';
import {Text} from '../generic/Text';
import {type RowText, tableText} from './table-text';

const WIDTHS = [5.4, 4.2, 4.7, 4.2];

/** A stop's figure in bold and its unit plain. Other rows step back. */
const Quantity = ({text, isStop}: {text: string; isStop: boolean}) => {
  const {number, unit} = partsOf(text);
  return isStop ? (
    <>
      <Text bold style={styles.tight}>
        {number}
      </Text>
      {UNIT_SPACE + unit}
    </>
  ) : (
    text
  );
};

const StopRow = memo(
  ({depth, stop, runTime, gas, remark, tone, isStop, isSwitch}: RowText) => {
    const ink = isStop ? 'text' : 'muted';
    return (
      <TableRow>
        <Cell isFirst flex={WIDTHS[0]} tone={ink} style={styles.depth}>
          <Quantity text={depth} isStop={isStop} />
          {remark !== '' && (
            <Text kind="caption" tone="muted">{`\n${remark}`}</Text>
          )}
        </Cell>
        <Cell flex={WIDTHS[1]} tone={ink} style={styles.stop}>
          <Quantity text={stop} isStop={isStop} />
        </Cell>
        <Cell flex={WIDTHS[2]} tone={ink} style={styles.tight}>
          {runTime}
        </Cell>
        {isSwitch ? (
          <View role="cell" style={styles.switch}>
            <Tag label={gas} tone={tone} />
          </View>
        ) : (
          <Cell flex={WIDTHS[3]} tone={ink} style={styles.tight}>
            {gas}
          </Cell>
        )}
      </TableRow>
    );
  },
);

export const StopTable = ({segments}: {segments: Segment[]}) => {
  const locale = useLocale();
  const {t} = locale;
  return (
    <Table
      label={t('table.title')}
      heads={[
        t('table.depth'),
        t('table.stop'),
        t('plan.runTime'),
        t('table.gas'),
      ]}
      widths={WIDTHS}>
      {tableText(locale, segments).map((row, index, rows) => (
        // Stops count from the surface: an edit adds or drops the deepest.
        <StopRow key={index && rows.length - index} {...row} />
      ))}
    </Table>
  );
};

/** Lets six stops fit under the inputs. */
const TIGHT = {lineHeight: 20};

const styles = StyleSheet.create({
  tight: TIGHT,
  // These two overlap, since no row has both a long word and a long stop.
  depth: {...TIGHT, flexBasis: 16, marginRight: -16},
  stop: {...TIGHT, flexBasis: 16, marginLeft: -16},
  switch: {flex: WIDTHS[3], alignItems: 'flex-end'},
});
