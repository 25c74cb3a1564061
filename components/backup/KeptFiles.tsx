import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {shareFile} from '../../services/share-service';
import {useServices} from '../../state/services';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {useAction} from '../generic/useAction';

export const KeptFileLink = ({name}: {name: string}) => {
  const {t} = useLocale();
  const {device, storage} = useServices();
  const {run, notice} = useAction(name);
  const share = async () =>
    shareFile(device, {
      name,
      mimeType: 'application/json',
      text: await storage.readKept(name),
    });
  return (
    <>
      <LinkButton
        icon="share"
        label={t('storage.shareKept', {file: name})}
        onPress={() =>
          run(share, () => ({kind: 'danger', title: t('export.failed')}))
        }
      />
      {notice && <Note announce {...notice} />}
    </>
  );
};

/** Every damaged file that was set aside, also once its notice is gone. */
export const KeptFiles = () => {
  const {t} = useLocale();
  const {storage} = useServices();
  const [names, setNames] = useState<string[]>([]);
  useEffect(() => {
    storage.listKept().then(setNames, () => {});
  }, [storage]);
  return (
    names.length > 0 && (
      <>
        <Text kind="heading">{t('backup.keptTitle')}</Text>
        <Text kind="small" tone="muted">
          {t('backup.keptText')}
        </Text>
        <View>
          {names.map(name => (
            <KeptFileLink key={name} name={name} />
          ))}
        </View>
      </>
    )
  );
};
