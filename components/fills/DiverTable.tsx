import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../generic/locale';
import {Cell, Table, TableRow} from '../generic/Table';
import {Text} from '../generic/Text';
import {gasTone} from '../plan/gas-names';
import type {FillLine} from './fill-line';
import {type FillFacts, fillHeads} from './fill-text';

const WIDTHS = [9, 4, 5, 6];

const LineRow = ({line}: {line: FillLine}) => (
  <TableRow>
    <Cell isFirst kind="small" flex={WIDTHS[0]}>
      {line.size}
    </Cell>
    <Cell
      kind="small"
      bold
      tone={gasTone(line.fill.wanted.mix)}
      flex={WIDTHS[1]}>
      {line.gas}
    </Cell>
    <Cell kind="small" bold flex={WIDTHS[2]}>
      {line.pressure}
    </Cell>
    <Cell kind="small" tone={line.problem ? 'danger' : 'text'} flex={WIDTHS[3]}>
      {line.least}
    </Cell>
  </TableRow>
);

/** One diver's cylinders on the picture, under the dives that need them. */
export const DiverTable = ({name, dives}: FillFacts['divers'][number]) => {
  const locale = useLocale();
  return (
    <View>
      <Text kind="heading">{name}</Text>
      <Table label={name} heads={fillHeads(locale)} widths={WIDTHS}>
        {dives.map(dive => (
          <Fragment key={dive.id}>
            <View role="row" style={styles.dive}>
              <Text role="rowheader" kind="caption" bold tone="muted">
                {dive.name + locale.f.dot + dive.start}
              </Text>
            </View>
            {dive.lines.map((line, index) => (
              <LineRow key={index} line={line} />
            ))}
          </Fragment>
        ))}
      </Table>
    </View>
  );
};

const styles = StyleSheet.create({dive: {paddingTop: 8}});
