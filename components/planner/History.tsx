import type {PlannedDive} from '../../engine';
import {useDivers} from '../../state/library';
import {useUncountedTrip} from '../../state/summaries';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {assumptionsOf} from '../plan/history-text';

export const History = ({tripDive}: {tripDive: PlannedDive}) => {
  const divers = useDivers();
  const locale = useLocale();
  const assumptions = assumptionsOf(locale, divers, tripDive);
  const uncounted = useUncountedTrip(tripDive.dive.tripId, tripDive.startMin);
  return (
    <>
      {assumptions.length > 0 && (
        <Note kind="info" text={assumptions.join('\n')} />
      )}
      {uncounted && (
        <Note
          kind="caution"
          text={locale.t('trip.uncounted', {name: uncounted.name})}
        />
      )}
    </>
  );
};
