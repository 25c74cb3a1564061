import type {TripDive} from '../../engine';
import {isOnTeam} from '../../models/team';
import {type ExportTrip, isExportable} from '../../services/export-service';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {diveName, tripName} from '../plan/names';

interface Props {
  trips: ExportTrip[];
  /** Null for each dive's lead. */
  diverId: string | null;
  count: number;
}

/** How many dives the file will hold, and by name those that it cannot. */
export const Contents = ({trips, diverId, count}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const namesOf = (isMeant: (tripDive: TripDive) => boolean) =>
    trips
      .flatMap(({trip, tripDives}) => {
        const names = tripDives
          .filter(isMeant)
          .map(tripDive => diveName(locale, tripDive));
        return names.length
          ? t('common.labelled', {
              label: tripName(locale, trip),
              value: names.join(f.dot),
            })
          : [];
      })
      .join('\n');
  const isAbsent = ({dive}: TripDive) =>
    dive !== null && diverId !== null && !isOnTeam(dive, diverId);
  const absent = namesOf(isAbsent);
  const withoutPlan = namesOf(
    tripDive => !isAbsent(tripDive) && !isExportable(tripDive, diverId),
  );
  return (
    <>
      <Note
        kind="info"
        title={t('dive.count', {count})}
        text={t(count ? 'export.about' : 'export.nothing')}
      />
      {withoutPlan !== '' && (
        <Note kind="caution" title={t('export.leftOut')} text={withoutPlan} />
      )}
      {absent !== '' && (
        <Note kind="info" title={t('export.notOnTeam')} text={absent} />
      )}
    </>
  );
};
