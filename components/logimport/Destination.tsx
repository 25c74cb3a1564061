import {useDivers, useTrips} from '../../state/library';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Picker} from '../generic/Picker';
import {TextField} from '../generic/TextField';
import {diverName} from '../plan/names';
import {SiteFields} from '../trips/SiteFields';
import type {Import} from './useImport';

/** No trip's id has a space. */
const NEW_TRIP = 'new trip';
/** More than any weather changes the pressure by. */
const ELEVATION_DOUBT_M = 500;

/** Whose dives these are, and the trip that they go into. */
export const Destination = ({state}: {state: Import}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const trips = useTrips();
  const divers = useDivers();
  const {trip, isNewTrip, diverId, elevationM, choices, choose, rematch} =
    state;
  const diverIds = [...new Set([...divers.map(diver => diver.id), diverId])];
  const change = (patch: Partial<Import['trip']>) =>
    choose({newTrip: {...choices.newTrip, ...patch}});
  return (
    <>
      {(trips.length > 0 || diverIds.length > 1) && (
        <Fields>
          {trips.length > 0 && (
            <Picker
              label={t('logs.trip')}
              options={[
                {value: NEW_TRIP, label: t('logs.newTrip')},
                ...trips.map(({id, name}) => ({value: id, label: name})),
              ]}
              value={isNewTrip ? NEW_TRIP : trip.id}
              onChange={id => rematch({tripId: id === NEW_TRIP ? null : id})}
            />
          )}
          {diverIds.length > 1 && (
            <Picker
              label={t('logs.diver')}
              options={diverIds.map(value => ({
                value,
                label: diverName(locale, divers, value),
              }))}
              value={diverId}
              onChange={id => rematch({diverId: id})}
            />
          )}
        </Fields>
      )}
      {isNewTrip && (
        <SiteFields value={trip} startMin={state.startMin} onChange={change}>
          <TextField
            label={t('logs.tripName')}
            error={trip.name.trim() ? undefined : t('logs.nameMissing')}
            value={trip.name}
            onChange={name => change({name})}
          />
        </SiteFields>
      )}
      {elevationM !== null &&
        Math.abs(elevationM - trip.elevationM) > ELEVATION_DOUBT_M && (
          <Note
            kind="caution"
            text={t('logs.elevation', {
              logged: f.elevation(elevationM),
              trip: f.elevation(trip.elevationM),
            })}
          />
        )}
    </>
  );
};
