import {useState} from 'react';
import {APP_NAME} from '../../assets/Logo';
import {isoDateTime, wallClockMin} from '../../models/clock';
import {lostCollections} from '../../models/notices';
import {
  BACKUP_TYPE,
  BackupRefused,
  backupText,
  someTrips,
} from '../../services/backup-service';
import {fileName} from '../../services/export/file-name';
import {saveToFiles, shareFile} from '../../services/share-service';
import {useCountedTrips} from '../../state/counted-trips';
import {useLibrary, useTrips} from '../../state/library';
import {useServices} from '../../state/services';
import {Button, Buttons} from '../generic/Button';
import {Check} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {type Message, Note} from '../generic/Note';
import {Calculating} from '../generic/Pending';
import {Picker} from '../generic/Picker';
import {Text} from '../generic/Text';
import {useAction} from '../generic/useAction';
import {LacksNote} from './LacksNote';

/** No id has a star in it. */
const EVERYTHING = '*';

/** `2027-06-12 0930`, so that a later file never takes the place of an earlier one. */
const timeForName = () =>
  isoDateTime(wallClockMin()).replace(/T(..):(..).*/, ' $1$2');

export const SendSection = ({tripId = EVERYTHING}: {tripId?: string}) => {
  const {t, f} = useLocale();
  const {device, storage} = useServices();
  const library = useLibrary();
  const trips = useTrips();
  const [chosenId, setChosenId] = useState(tripId);
  const {run, notice, isBusy} = useAction(chosenId);
  const trip = trips.find(each => each.id === chosenId);
  const [sendsCounted, setSendsCounted] = useState(true);
  const counted = useCountedTrips(trip);
  const sent = trip && [trip, ...(sendsCounted && counted ? counted : [])];
  const records = sent
    ? someTrips(
        library,
        sent.map(({id}) => id),
      )
    : library;
  const isWaiting = isBusy || (trip !== undefined && !counted);
  const isEmpty =
    [trips, library.dives, library.divers].every(list => !list.length) &&
    !library.quickPlan.dive;

  const file = () => ({
    name: fileName(
      [APP_NAME, trip?.name, timeForName()].join(' '),
      BACKUP_TYPE.extension,
    ),
    mimeType: BACKUP_TYPE.mimeType,
    text: backupText(records),
  });
  const save = async (): Promise<Message | void> => {
    if ((await saveToFiles(device, file())) === 'saved') {
      return {kind: 'good', title: t('backup.saved')};
    }
  };
  const failure = (error: unknown): Message => ({
    kind: 'danger',
    title: t('export.failed'),
    text: t(
      error instanceof BackupRefused ? 'backup.tooLarge' : 'export.failedText',
    ),
  });

  return (
    <>
      <Text kind="heading">{t('backup.sendTitle')}</Text>
      <Picker
        label={t('backup.contents')}
        options={[
          {value: EVERYTHING, label: t('backup.everything')},
          ...trips.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={chosenId}
        onChange={setChosenId}
      />
      {trip && !counted && <Calculating />}
      {counted && counted.length > 0 && (
        <>
          <Check
            label={t('backup.withCounted', {
              names: counted.map(({name}) => name).join(f.dot),
            })}
            value={sendsCounted}
            onChange={setSendsCounted}
          />
          {!sendsCounted && (
            <Note kind="caution" text={t('backup.withoutCounted')} />
          )}
        </>
      )}
      <LacksNote
        records={records}
        damaged={
          trip ? [] : [...lostCollections(library.notices), ...storage.newer]
        }
      />
      <Buttons>
        <Button
          look="primary"
          label={t('backup.send')}
          disabled={isWaiting || isEmpty}
          onPress={() => run(async () => shareFile(device, file()), failure)}
        />
        <Button
          label={t('backup.save')}
          disabled={isWaiting || isEmpty}
          onPress={() => run(save, failure)}
        />
      </Buttons>
      {notice && <Note announce {...notice} />}
    </>
  );
};
