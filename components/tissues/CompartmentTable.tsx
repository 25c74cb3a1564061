import type {Moment} from '../../engine';
import {useLocale} from '../generic/locale';
import {Cell, Table, TableRow} from '../generic/Table';
import {Text} from '../generic/Text';
import {barFigure, barText} from './bar-text';

const WIDTHS = [1, 1.5, 1.5, 2, 1.5];

/** All that the bars show, as text. */
export const CompartmentTable = ({moment}: {moment: Moment}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const {pN2, pHe, limitsBar, gfPcts} = moment;
  const rows = gfPcts.map((gfPct, i) => [
    f.number(i + 1),
    ...[pN2[i], pHe[i], limitsBar[i]].map(bar => barFigure(locale, bar)),
    f.load(gfPct),
  ]);
  return (
    <>
      <Text kind="small">
        {t('tissues.tableKey', {
          time: f.time(moment.timeMin),
          ambient: barText(locale, moment.ambientBar),
        })}
      </Text>
      <Table
        label={t('tissues.table')}
        heads={[
          t('tissues.number'),
          t('tissues.nitrogen'),
          t('tissues.helium'),
          t('tissues.gfAllowed'),
          t('plan.gf'),
        ]}
        widths={WIDTHS}>
        {rows.map((row, i) => (
          <TableRow key={i}>
            {row.map((text, column) => (
              <Cell key={column} flex={WIDTHS[column]} isFirst={column === 0}>
                {text}
              </Cell>
            ))}
          </TableRow>
        ))}
      </Table>
    </>
  );
};
