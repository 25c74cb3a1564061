import {StyleSheet, View} from 'react-native';
import {isLoss, lostCollections, type Notice} from '../../models/notices';
import {acknowledge, putBack} from '../../state/edits/recovery';
import {useLastGood} from '../../state/last-good';
import {useLibrary} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {momentText} from '../backup/difference-text';
import {KeptFileLink} from '../backup/KeptFiles';
import {Button, LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';
import {useRoutes} from '../routes';
import {cannotReadText} from './storage-text';

type Damage = Exclude<Notice, {kind: 'rulesChanged'}>;

/** Says what was lost, with every way to get it back. */
export const LossNotice = ({notices}: {notices: Damage[]}) => {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useRoutes();
  const library = useLibrary();
  const lastGood = useLastGood();
  const {save, notice: failure} = useSave();
  if (lastGood === undefined) {
    return null;
  }
  const lost = [...lostCollections(notices)];
  const kinds = [...new Set(notices.map(notice => notice.kind))];
  const restore = lastGood && putBack(lastGood.library);
  const canRestore = restore && Object.keys(restore(library)).length > 0;
  return (
    <>
      <Note
        announce
        kind="danger"
        title={
          lost.length ? cannotReadText(locale, lost) : t('storage.saveFailed')
        }
        text={kinds.map(kind => t(`storage.${kind}`)).join(' ')}>
        {canRestore && (
          <View style={[layout.tightStack, styles.restore]}>
            <Button
              look="primary"
              label={t('storage.putBack')}
              onPress={() =>
                save(
                  current => ({...restore(current), keepsStamps: true}),
                  undefined,
                  t('storage.putBackDone'),
                )
              }
            />
            <Text kind="small" tone="muted">
              {t('storage.putBackText', {
                time: lastGood.savedAt
                  ? momentText(locale, lastGood.savedAt)
                  : t('storage.beforeUpgrade'),
              })}
            </Text>
          </View>
        )}
        <LinkButton
          icon="file"
          label={t('storage.openBackup')}
          onPress={() => navigation.navigate('Backup', {})}
        />
        {notices
          .filter(isLoss)
          .map(
            ({id, keptAs}) => keptAs && <KeptFileLink key={id} name={keptAs} />,
          )}
        <LinkButton
          icon="check"
          label={t(canRestore ? 'storage.goOnWithout' : 'common.dismiss')}
          onPress={() =>
            save(
              acknowledge(notices),
              undefined,
              canRestore ? t('storage.goneOnWithout') : undefined,
            )
          }
        />
      </Note>
      {failure && <Note announce {...failure} />}
    </>
  );
};

const styles = StyleSheet.create({restore: {paddingTop: 8}});
