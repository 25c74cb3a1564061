import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Cell, Table, TableRow} from '../generic/Table';
import type {FillFacts} from './fill-text';

const WIDTHS = [4, 3, 3];

/** The oxygen and helium that the fills take, and any dive that they leave out. */
export const Totals = ({facts}: {facts: FillFacts}) => {
  const {t} = useLocale();
  return (
    <>
      {facts.omissions.map((title, index) => (
        <Flag key={index} kind="danger" title={title} />
      ))}
      <Table
        label={t('fills.totals')}
        heads={[t('fills.totals'), t('fills.oxygen'), t('fills.helium')]}
        widths={WIDTHS}>
        {facts.totals.map(({label, pairs}) => (
          <TableRow key={label}>
            <Cell isFirst kind="small" flex={WIDTHS[0]}>
              {label}
            </Cell>
            {pairs.map(([gas, amount]) => (
              <Cell key={gas} kind="small" bold flex={WIDTHS[1]}>
                {amount}
              </Cell>
            ))}
          </TableRow>
        ))}
      </Table>
    </>
  );
};
