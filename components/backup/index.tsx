import {useState} from 'react';
import {APP_NAME} from '../../assets/Logo';
import {isoDate, wallClockMin} from '../../models/clock';
import {
  type Backup,
  BackupRefused,
  backupText,
  readBackup,
} from '../../services/backup-service';
import {fileName} from '../../services/export/file-name';
import {shareFile} from '../../services/share-service';
import {useLibrary, useTrips} from '../../state/library';
import {useServices} from '../../state/services';
import {Button} from '../generic/Button';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {Picker} from '../generic/Picker';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useAction} from '../generic/useAction';
import type {ScreenProps} from '../routes';
import {OpenedSheet} from './OpenedSheet';

/** No id has a star in it. */
const EVERYTHING = '*';

export type BackupParams = {tripId?: string; fileId?: string};

export const BackupScreen = ({route, navigation}: ScreenProps<'Backup'>) => {
  const {t} = useLocale();
  const {device} = useServices();
  const library = useLibrary();
  const trips = useTrips();
  const {run, notice, isBusy} = useAction();
  const [chosen, setChosen] = useState(route.params.tripId ?? EVERYTHING);
  const [opened, setOpened] = useState<Backup>();

  const send = async () => {
    const trip = trips.find(each => each.id === chosen);
    await shareFile(device, {
      name: fileName(
        `${APP_NAME} ${trip?.name ?? isoDate(wallClockMin())}`,
        'json',
      ),
      mimeType: 'application/json',
      text: backupText(library, trip?.id),
    });
  };
  const open = async () => {
    const file = await device.pickFile();
    setOpened(file ? await readBackup(file) : undefined);
  };
  const failure =
    (title: string, otherwise: string) =>
    (error: unknown): Message => ({
      kind: 'danger',
      title,
      text:
        error instanceof BackupRefused
          ? t(`backup.${error.reason}`)
          : otherwise,
    });

  return (
    <Screen notice={notice}>
      <FormScroll>
        <Text kind="title">{t('backup.title')}</Text>
        <Text>{t('backup.about')}</Text>
        <Text kind="heading">{t('backup.sendTitle')}</Text>
        <Picker
          label={t('export.scope')}
          options={[
            {value: EVERYTHING, label: t('backup.everything')},
            ...trips.map(({id, name}) => ({value: id, label: name})),
          ]}
          value={chosen}
          onChange={setChosen}
        />
        <Button
          look="primary"
          label={t('backup.send')}
          disabled={isBusy || trips.length + library.divers.length === 0}
          onPress={() =>
            run(send, failure(t('export.failed'), t('export.failedText')))
          }
        />
        <Text kind="heading">{t('backup.openTitle')}</Text>
        <Text kind="small" tone="muted">
          {t('backup.openText')}
        </Text>
        <Button
          label={t('backup.open')}
          disabled={isBusy}
          onPress={() =>
            run(open, failure(t('backup.refused'), t('backup.unreadable')))
          }
        />
      </FormScroll>
      {opened && (
        <OpenedSheet
          backup={opened}
          onAdded={() => {
            setOpened(undefined);
            navigation.popToTop();
          }}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
};
