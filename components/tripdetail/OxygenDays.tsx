import type {OxygenDay} from '../../engine/trip/exposure';
import {Amount} from '../generic/Figures';
import {Table, TableRow} from '../generic/Table';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {Notes} from '../plan/Notes';

const WIDTHS = [5, 4, 2];

export const OxygenDays = ({days}: {days: OxygenDay[]}) => {
  const {t, f} = useWords();
  return (
    <>
      <Text kind="heading">{t('trip.oxygen')}</Text>
      <Table
        label={t('trip.oxygen')}
        heads={[t('dive.day'), t('trip.peakCns'), t('plan.otu')]}
        widths={WIDTHS}>
        {days.map(({midnightMin, peakCnsPct, otu, over}) => (
          <TableRow key={midnightMin} widths={WIDTHS}>
            <Text>{f.shortDay(midnightMin)}</Text>
            <Amount>{f.load(peakCnsPct)}</Amount>
            <Amount tone={over?.severity}>{f.otu(otu)}</Amount>
          </TableRow>
        ))}
      </Table>
      <Notes
        messages={days.map(
          ({midnightMin, otu, over}) =>
            over && {
              kind: over.severity,
              text: t('trip.otuOver', {
                day: f.shortDay(midnightMin),
                otu: f.otu(otu),
                limit: over.limit,
              }),
            },
        )}
      />
    </>
  );
};
