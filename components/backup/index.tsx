import {useEffect, useEffectEvent, useState} from 'react';
import {
  type Backup,
  BackupRefused,
  readBackup,
  withSenderNamed,
} from '../../services/backup-service';
import type {PickedFile} from '../../services/device';
import {useDivers} from '../../state/library';
import {useOpenedFile, useOpenFile} from '../../state/opened-file';
import {useServices} from '../../state/services';
import {Button} from '../generic/Button';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useAction} from '../generic/useAction';
import type {ScreenProps} from '../routes';
import {KeptFiles} from './KeptFiles';
import {OpenedSheet} from './OpenedSheet';
import {SendSection} from './SendSection';

export type BackupParams = {tripId?: string; fileId?: string};

/** A file can arrive on top of these, and must not cost what was typed there. */
const EDITORS = ['Planner', 'DiverEditor'];

export const BackupScreen = ({route, navigation}: ScreenProps<'Backup'>) => {
  const {t} = useLocale();
  const {device} = useServices();
  const hasDivers = useDivers().length > 0;
  const file = useOpenedFile(route.params.fileId);
  const openFile = useOpenFile();
  const {run, runEach, notice, isBusy} = useAction(file);
  const [opened, setOpened] = useState<{file: PickedFile; backup: Backup}>();

  const refusal = (error: unknown): Message => ({
    kind: 'danger',
    title: t('backup.refused'),
    text: t(
      `backup.${error instanceof BackupRefused ? error.reason : 'unreadable'}`,
    ),
  });
  const read = useEffectEvent((arrived: PickedFile) =>
    runEach(async () => {
      const backup = await readBackup(arrived);
      const library = hasDivers
        ? withSenderNamed(backup.library, t('divers.me'))
        : backup.library;
      setOpened({file: arrived, backup: {...backup, library}});
    }, refusal),
  );
  useEffect(() => {
    if (file) {
      read(file);
    }
  }, [file]);

  const pick = async () => {
    const picked = await device.pickFile();
    if (picked) {
      await openFile(picked);
    }
  };
  const leave = () => {
    setOpened(undefined);
    if (
      !navigation.getState().routes.some(({name}) => EDITORS.includes(name))
    ) {
      navigation.popToTop();
    }
  };

  return (
    <Screen notice={notice}>
      <FormScroll>
        <Text kind="title">{t('backup.title')}</Text>
        <Text>{t('backup.about')}</Text>
        <SendSection tripId={route.params.tripId} />
        <Text kind="heading">{t('backup.openTitle')}</Text>
        <Text kind="small" tone="muted">
          {t('backup.openText')}
        </Text>
        <Button
          label={t('backup.open')}
          disabled={isBusy}
          onPress={() => run(pick, refusal)}
        />
        <KeptFiles />
      </FormScroll>
      {opened && opened.file === file && (
        <OpenedSheet
          backup={opened.backup}
          onTaken={leave}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
};
