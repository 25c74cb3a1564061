import {useState} from 'react';
import {View} from 'react-native';
import type {TripDive} from '../../engine';
import {LIMITS} from '../../models/limits';
import type {Trip} from '../../models/trip';
import {deleteDive, duplicateDive, moveDive} from '../../state/edits/dives';
import {LinkButton} from '../generic/Button';
import {DeleteSheet} from '../generic/DeleteSheet';
import {useLocale} from '../generic/locale';
import {Overlay} from '../generic/Overlay';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';
import {diveName} from '../plan/names';

export const DiveMenu = ({
  trip,
  tripDive,
  onClose,
}: {
  trip: Trip;
  tripDive: TripDive;
  onClose(): void;
}) => {
  const locale = useLocale();
  const {t} = locale;
  const {save, notice} = useSave();
  const [isDeleting, setDeleting] = useState(false);
  const {id, index, dive} = tripDive;
  const name = diveName(locale, tripDive);
  const count = trip.diveIds.length;
  const move = (by: number) => save(moveDive(trip.id, id, index + by), onClose);
  return (
    <Overlay label={name}>
      {!isDeleting && (
        <Sheet title={name} notice={notice} onClose={onClose}>
          <View>
            {dive && (
              <>
                <LinkButton
                  icon="up"
                  label={t('dive.moveUp')}
                  disabled={index === 0}
                  onPress={() => move(-1)}
                />
                <LinkButton
                  icon="down"
                  label={t('dive.moveDown')}
                  disabled={index === count - 1}
                  onPress={() => move(1)}
                />
                <LinkButton
                  icon="copy"
                  label={t('dive.duplicate')}
                  disabled={count >= LIMITS.divesInTrip}
                  onPress={() => save(duplicateDive(dive), onClose)}
                />
              </>
            )}
            <LinkButton
              icon="trash"
              tone="danger"
              label={t('dive.delete')}
              onPress={() => setDeleting(true)}
            />
          </View>
        </Sheet>
      )}
      {isDeleting && (
        <DeleteSheet
          name={name}
          edit={deleteDive(trip.id, id)}
          onDeleted={onClose}
          onClose={onClose}>
          <Text>{t('dive.deleteText')}</Text>
        </DeleteSheet>
      )}
    </Overlay>
  );
};
