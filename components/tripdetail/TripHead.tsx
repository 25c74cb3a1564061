import {useState} from 'react';
import {View} from 'react-native';
import {hasPlan, type TripDive} from '../../engine';
import {tripStartMin} from '../../models/clock';
import {ALTITUDE_FROM_M} from '../../models/trip';
import type {OpenTrip} from '../../state/open-trip';
import {useUncountedTrip} from '../../state/summaries';
import {layout} from '../../stylesheets/layout';
import {IconButton, LinkButton} from '../generic/Button';
import {Figure, Figures} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {acclimatisationText} from '../plan/history-text';
import {TripSheet} from '../trips/TripSheet';

/** `tripDives` is undefined until the whole trip is planned. */
export const TripHead = ({
  trip,
  site,
  tripDives,
}: OpenTrip & {tripDives?: TripDive[]}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const [isEditing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  const close = () => setEditing(false);
  const uncounted = useUncountedTrip(
    trip.id,
    tripStartMin(trip),
    tripDives?.at(-1)?.startMin,
  );
  const results = tripDives?.flatMap(tripDive => tripDive.results) ?? [];
  const plans = results.filter(hasPlan);
  const isPeakKnown = plans.length > 0 && plans.length === results.length;
  const unknown = tripDives ? '–' : '…';

  return (
    <View style={layout.padded}>
      <View style={layout.row}>
        <Text kind="title" style={layout.fill}>
          {trip.name}
        </Text>
        <IconButton icon="edit" label={t('trips.edit')} onPress={edit} />
      </View>
      <Touchable onPress={edit}>
        <Figures badge>
          <Figure
            label={t('fields.elevationM')}
            value={f.elevation(trip.elevationM)}
          />
          <Figure
            label={t('trip.surfacePressure')}
            value={f.surfacePressure(site.surfaceBar)}
          />
          <Figure
            label={t('trip.peakCns')}
            value={
              isPeakKnown
                ? f.load(Math.max(...plans.map(plan => plan.cnsPct)))
                : unknown
            }
          />
        </Figures>
      </Touchable>
      {trip.elevationM > ALTITUDE_FROM_M && (
        <Note kind="info" text={acclimatisationText(locale, trip)}>
          <LinkButton icon="edit" label={t('trip.setArrival')} onPress={edit} />
        </Note>
      )}
      {uncounted && (
        <Note
          kind="caution"
          text={t('trip.uncounted', {name: uncounted.name})}
        />
      )}
      {isEditing && (
        <TripSheet purpose="edit" trip={trip} onSaved={close} onClose={close} />
      )}
    </View>
  );
};
