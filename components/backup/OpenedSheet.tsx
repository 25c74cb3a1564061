import {useMemo} from 'react';
import {View} from 'react-native';
import {type Backup, mergeBackup} from '../../services/backup-service';
import {useLibrary} from '../../state/library';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';

interface Props {
  backup: Backup;
  onAdded(): void;
  onClose(): void;
}

const Line = ({name, details}: {name: string; details: string[]}) => {
  const {f} = useLocale();
  return (
    <View accessible>
      <Text bold>{name}</Text>
      <Text kind="small" tone="muted">
        {details.join(f.dot)}
      </Text>
    </View>
  );
};

/** Shows what a file holds, and what adding it would do, before anything changes. */
export const OpenedSheet = ({backup, onAdded, onClose}: Props) => {
  const {t} = useLocale();
  const library = useLibrary();
  const {save, notice} = useSave();
  const {changes, trips, divers} = useMemo(
    () => mergeBackup(library, backup),
    [library, backup],
  );
  const addsAnything = Object.keys(changes).length > 0;
  return (
    <EditorSheet
      title={t('backup.holds')}
      isEdited={false}
      canSave={addsAnything}
      saveLabel={t('backup.add')}
      notice={notice}
      onSave={() =>
        save(current => mergeBackup(current, backup).changes, onAdded)
      }
      onClose={onClose}>
      {!addsAnything && <Note kind="info" text={t('backup.nothingNew')} />}
      {trips.length > 0 && <Text kind="heading">{t('trips.title')}</Text>}
      {trips.map(({name, diveCount, outcome, restoredCount}, index) => (
        <Line
          key={index}
          name={name}
          details={[
            t('dive.count', {count: diveCount}),
            t(`backup.${restoredCount ? 'restored' : outcome}`),
          ]}
        />
      ))}
      {divers.length > 0 && <Text kind="heading">{t('divers.title')}</Text>}
      {divers.map(({name, outcome}, index) => (
        <Line key={index} name={name} details={[t(`backup.${outcome}`)]} />
      ))}
    </EditorSheet>
  );
};
