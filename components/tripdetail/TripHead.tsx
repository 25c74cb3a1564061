import {StyleSheet, View} from 'react-native';
import {cnsLimitPassed, peakCnsPct, type TripDive} from '../../engine';
import {ALTITUDE_FROM_M, hasValidSite} from '../../models/trip';
import type {OpenTrip} from '../../state/open-trip';
import {layout} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {IconButton, LinkButton} from '../generic/Button';
import {Figure, Figures} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {acclimatisationText} from '../plan/history-text';
import {AfterDiving} from './AfterDiving';
import {OtherTrips} from './OtherTrips';

export type TripSheetName = 'edit' | 'menu' | 'flying' | 'goingUp';

interface Props extends OpenTrip {
  /** Undefined until the whole trip is planned. */
  tripDives?: TripDive[];
  onOpen(sheet: TripSheetName): void;
}

export const TripHead = ({trip, site, chain, tripDives, onOpen}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const edit = () => onOpen('edit');
  const isValid = hasValidSite(trip);
  const cnsPct = tripDives ? peakCnsPct(tripDives) : null;
  const unknown = tripDives ? '–' : '…';

  return (
    <View style={[layout.padded, styles.head]}>
      <View style={styles.title}>
        <Text kind="title" style={layout.fill}>
          {trip.name}
        </Text>
        <IconButton icon="edit" label={t('trips.edit')} onPress={edit} />
        <IconButton
          icon="more"
          label={t('common.actionsFor', {name: trip.name})}
          onPress={() => onOpen('menu')}
        />
      </View>
      <Touchable onPress={edit}>
        <Figures badge>
          <Figure
            label={t('fields.elevationM')}
            value={f.elevation(trip.elevationM)}
          />
          <Figure
            label={t('trip.surfacePressure')}
            value={isValid ? f.surfacePressure(site.surfaceBar) : '–'}
          />
          <Figure
            label={t('trip.peakCns')}
            value={cnsPct === null ? unknown : f.load(cnsPct)}
            tone={cnsLimitPassed(cnsPct ?? 0)?.severity}
          />
        </Figures>
      </Touchable>
      {trip.diveIds.length > 0 && (
        <>
          <AfterDiving trip={trip} last={tripDives?.at(-1)} onOpen={onOpen} />
          <OtherTrips trip={trip} tripDives={tripDives ?? [chain.diveAt(0)]} />
        </>
      )}
      {!isValid && (
        <Note kind="danger" text={t('trip.invalid')}>
          <LinkButton icon="edit" label={t('trips.edit')} onPress={edit} />
        </Note>
      )}
      {isValid && trip.elevationM > ALTITUDE_FROM_M && (
        <Note kind="info" text={acclimatisationText(locale, trip)}>
          <LinkButton icon="edit" label={t('trip.setArrival')} onPress={edit} />
        </Note>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  head: {paddingBottom: 4},
  // Its menu lines up with those of the rows.
  title: {flexDirection: 'row', alignItems: 'center', marginRight: -GUTTER},
});
