import {alternativesOf, countedTrips, type TripDive} from '../../engine';
import type {Trip} from '../../models/trip';
import {countBoth, markAlternative} from '../../state/edits/trips';
import {useTripsAndDives} from '../../state/open-trip';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {useSave} from '../generic/useSave';

/** Which other trips this one counts and which are its alternatives, with a tap to change that. */
export const OtherTrips = ({
  trip,
  tripDives,
}: {
  trip: Trip;
  tripDives: TripDive[];
}) => {
  const {t} = useLocale();
  const library = useTripsAndDives();
  const {save, notice} = useSave();
  return (
    <>
      {countedTrips(tripDives).map(({id, name}) => (
        <Note key={id} kind="info" text={t('history.countsTrip', {name})}>
          <LinkButton
            icon="swap"
            label={t('history.markAlternative')}
            onPress={() => save(markAlternative(trip.id, id))}
          />
        </Note>
      ))}
      {alternativesOf(trip, library).map(
        ({trip: {id, name}, startsTogether}) => (
          <Note
            key={id}
            kind="info"
            text={t(
              startsTogether ? 'history.startsTogether' : 'history.alternative',
              {name},
            )}>
            {!startsTogether && (
              <LinkButton
                icon="plus"
                label={t('history.countBoth')}
                onPress={() => save(countBoth(trip.id, id))}
              />
            )}
          </Note>
        ),
      )}
      {notice && <Note announce {...notice} />}
    </>
  );
};
