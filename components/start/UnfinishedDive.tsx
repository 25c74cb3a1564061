import {placeIn} from '../../models/trip';
import {useTrips} from '../../state/library';
import {useDropEdits, useUnsaved} from '../../state/open-dive';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {diveName} from '../plan/names';
import {useRoutes} from '../routes';

/** Only a crash, or the system killing the app, leaves a dive's edits unsettled. */
export const UnfinishedDive = () => {
  const locale = useLocale();
  const {t, f} = locale;
  const navigation = useRoutes();
  const unsaved = useUnsaved();
  const dropEdits = useDropEdits();
  const trip = useTrips().find(({id}) => id === unsaved?.ids.tripId);
  if (!unsaved || !trip) {
    return null;
  }
  const {ids, dive} = unsaved;
  const index = placeIn(trip, dive.id);
  return (
    <Note
      kind="info"
      title={diveName(locale, {dive, index}) + f.dot + trip.name}
      text={t('storage.unfinished')}>
      <LinkButton
        icon="edit"
        label={t('leave.keepEditing')}
        onPress={() => navigation.navigate('Planner', ids)}
      />
      <LinkButton
        icon="trash"
        tone="danger"
        label={t('leave.discard')}
        onPress={() => dropEdits(dive.id)}
      />
    </Note>
  );
};
