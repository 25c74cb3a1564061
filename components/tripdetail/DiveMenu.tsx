import {useState} from 'react';
import {View} from 'react-native';
import {hasDive, hasOutcome, type TripDive} from '../../engine';
import {isDived} from '../../models/dived';
import {isFull} from '../../models/trip';
import {canMove, deleteDive, duplicateDive} from '../../state/edits/dives';
import {useTrips} from '../../state/library';
import type {OpenTrip} from '../../state/open-trip';
import {DivedSheet} from '../dived/DivedSheet';
import {LinkButton} from '../generic/Button';
import {DeleteSheet} from '../generic/DeleteSheet';
import {useLocale} from '../generic/locale';
import {Overlay} from '../generic/Overlay';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';
import {diveName} from '../plan/names';
import {useLeaveFor} from '../trips/useLeaveFor';
import {TransferSheet} from './TransferSheet';
import {useMoveDive} from './useMoveDive';

export type DiveStep = 'dived' | 'transfer' | 'delete';

interface Props extends OpenTrip {
  tripDive: TripDive;
  /** Skips the menu. */
  first?: DiveStep;
  onClose(): void;
}

export const DiveMenu = ({trip, chain, tripDive, first, onClose}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const {save, notice} = useSave();
  const moving = useMoveDive(chain, onClose);
  const leaveFor = useLeaveFor(onClose);
  const [step, setStep] = useState(first);
  const {id, index, dive} = tripDive;
  const name = diveName(locale, tripDive);
  const hasOtherTrips = useTrips().some(
    each => each.id !== trip.id && !isFull(each),
  );
  const keepsTime = dive !== null && isDived(dive);
  const isReorderable = !keepsTime && chain.slots.length > 1;
  const moveTo = (to: number) => ({
    disabled: !canMove(chain.slots, index, to),
    onPress: () => moving.move(index, to),
  });
  return (
    <Overlay label={name}>
      {!step && (
        <Sheet title={name} notice={notice ?? moving.notice} onClose={onClose}>
          <View>
            {dive && (
              <>
                <LinkButton
                  icon="check"
                  label={t('dived.open')}
                  onPress={() => setStep('dived')}
                />
                <LinkButton
                  icon="table"
                  label={t('trip.noStopAfter')}
                  disabled={!hasOutcome(tripDive)}
                  onPress={() =>
                    leaveFor('NoStop', {tripId: trip.id, afterDiveId: id})
                  }
                />
                {isReorderable && (
                  <>
                    <LinkButton
                      icon="up"
                      label={t('dive.moveUp')}
                      {...moveTo(index - 1)}
                    />
                    <LinkButton
                      icon="down"
                      label={t('dive.moveDown')}
                      {...moveTo(index + 1)}
                    />
                  </>
                )}
                {(!keepsTime || hasOtherTrips) && (
                  <LinkButton
                    icon="calendar"
                    label={t('trip.transfer')}
                    onPress={() => setStep('transfer')}
                  />
                )}
                <LinkButton
                  icon="copy"
                  label={t('dive.duplicate')}
                  disabled={isFull(trip)}
                  onPress={() =>
                    save(
                      duplicateDive(dive),
                      onClose,
                      t('trip.duplicated', {name}),
                    )
                  }
                />
              </>
            )}
            <LinkButton
              icon="trash"
              tone="danger"
              label={t('dive.delete')}
              onPress={() => setStep('delete')}
            />
          </View>
        </Sheet>
      )}
      {step === 'dived' && hasDive(tripDive) && (
        <DivedSheet tripDive={tripDive} onClose={onClose} />
      )}
      {step === 'transfer' && hasDive(tripDive) && (
        <TransferSheet tripDive={tripDive} onClose={onClose} />
      )}
      {step === 'delete' && (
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
