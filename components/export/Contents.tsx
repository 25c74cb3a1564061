import {memo} from 'react';
import {type ExportTrip, isExportable} from '../../services/export-service';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {diveName} from '../plan/names';

/** How many dives the file will hold, and by name those that it cannot. */
export const Contents = memo(
  ({trips, count}: {trips: ExportTrip[]; count: number}) => {
    const locale = useLocale();
    const {t} = locale;
    const leftOut = trips.flatMap(({trip, tripDives}) => {
      const names = tripDives
        .filter(tripDive => !isExportable(tripDive))
        .map(tripDive => diveName(locale, tripDive));
      return names.length
        ? t('common.labelled', {
            label: trip.name,
            value: names.join(locale.f.dot),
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
