import {memo} from 'react';
import {type ExportTrip, isExportable} from '../../services/export-service';
import {Note} from '../generic/Note';
import {useWords} from '../generic/words';
import {diveName} from '../plan/names';

/** How many dives the file will hold, and by name those that it cannot. */
export const Contents = memo(
  ({trips, count}: {trips: ExportTrip[]; count: number}) => {
    const words = useWords();
    const {t} = words;
    const leftOut = trips.flatMap(({trip, legs}) => {
      const names = legs
        .filter(leg => !isExportable(leg))
        .map(leg => diveName(words, leg));
      return names.length
        ? t('common.labelled', {
            label: trip.name,
            value: names.join(words.f.dot),
          })
        : [];
    });
    return (
      <>
        <Note
          kind="info"
          title={t('dive.count', {count})}
          text={t(count ? 'export.about' : 'export.nothing')}
        />
        {leftOut.length > 0 && (
          <Note
            kind="caution"
            title={t('export.leftOut')}
            text={leftOut.join('\n')}
          />
        )}
      </>
    );
  },
);
