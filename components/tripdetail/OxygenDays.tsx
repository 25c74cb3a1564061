import {cnsLimitPassed, type OxygenDay} from '../../engine';
import {useLocale} from '../generic/locale';
import {Cell, Table, TableRow} from '../generic/Table';
import {Text} from '../generic/Text';

const WIDTHS = [5, 4, 2];

export const OxygenDays = ({days}: {days: OxygenDay[]}) => {
  const {t, f} = useLocale();
  return (
    <>
      <Text kind="heading">{t('trip.oxygen')}</Text>
      <Table
        label={t('trip.oxygen')}
        heads={[t('dive.day'), t('trip.peakCns'), t('plan.otu')]}
        widths={WIDTHS}>
        {days.map(({midnightMin, peakCnsPct, otu, over}) => (
          <TableRow key={midnightMin}>
            <Cell isFirst flex={WIDTHS[0]}>
              {f.shortDay(midnightMin)}
            </Cell>
            <Cell
              bold
              flex={WIDTHS[1]}
              tone={cnsLimitPassed(peakCnsPct)?.severity}>
              {f.load(peakCnsPct)}
            </Cell>
            <Cell bold flex={WIDTHS[2]} tone={over?.severity}>
              {f.otu(otu)}
            </Cell>
          </TableRow>
        ))}
      </Table>
    </>
  );
};
