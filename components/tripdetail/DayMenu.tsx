import {useState} from 'react';
import {View} from 'react-native';
import {newId} from '../../models/ids';
import {isFull} from '../../models/trip';
import type {OpenTrip} from '../../state/open-trip';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Overlay} from '../generic/Overlay';
import {Sheet} from '../generic/Sheet';
import {useLeaveFor} from '../trips/useLeaveFor';
import {RepeatDaySheet} from './RepeatDaySheet';

interface Props extends OpenTrip {
  midnightMin: number;
  onClose(): void;
}

export const DayMenu = (props: Props) => {
  const {trip, midnightMin, onClose} = props;
  const {t, f} = useLocale();
  const leaveFor = useLeaveFor(onClose);
  const [isRepeating, setRepeating] = useState(false);
  const tripId = trip.id;
  return (
    <Overlay label={f.day(midnightMin)}>
      {isRepeating ? (
        <RepeatDaySheet {...props} />
      ) : (
        <Sheet title={f.day(midnightMin)} onClose={onClose}>
          <View>
            <LinkButton
              icon="plus"
              label={t('trip.addToDay')}
              disabled={isFull(trip)}
              onPress={() =>
                leaveFor('Planner', {
                  tripId,
                  diveId: newId(),
                  dayMin: midnightMin,
                })
              }
            />
            <LinkButton
              icon="copy"
              label={t('trip.repeatDay')}
              onPress={() => setRepeating(true)}
            />
            <LinkButton
              icon="cylinder"
              label={t('fills.title')}
              onPress={() => leaveFor('Fills', {tripId, midnightMin})}
            />
            <LinkButton
              icon="print"
              label={t('pdf.openDay')}
              onPress={() => leaveFor('Print', {tripId, midnightMin})}
            />
          </View>
        </Sheet>
      )}
    </Overlay>
  );
};
