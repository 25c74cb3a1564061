import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useUnsavedDive} from '../../state/open-dive';
import {useServices} from '../../state/services';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {useRoutes} from '../routes';
import {FileRouter} from '../start/FileRouter';

/** Only a crash leaves the planner without settling its edits. */
const UnfinishedDive = () => {
  const dive = useUnsavedDive();
  const {t} = useLocale();
  const navigation = useRoutes();
  return (
    dive && (
      <Note kind="info" text={t('trips.unfinished')}>
        <LinkButton
          icon="edit"
          label={t('leave.keepEditing')}
          onPress={() =>
            navigation.navigate('Planner', {
              tripId: dive.tripId,
              diveId: dive.id,
            })
          }
        />
      </Note>
    )
  );
};

/** What the user must know about their data before going on. */
export const StartNotices = () => {
  const {storage} = useServices();
  const isFocused = useIsFocused();
  const {t} = useLocale();
  const [notices, setNotices] = useState(storage.notices);
  return (
    <>
      {notices.map(notice => (
        <Note
          key={notice.collection}
          announce
          kind="danger"
          title={t('storage.cannotRead', {
            collection: t(`storage.collections.${notice.collection}`),
          })}
          text={
            notice.kind === 'newer'
              ? t('storage.newer')
              : t('storage.unreadable', {file: notice.keptAs})
          }>
          <LinkButton
            icon="check"
            label={t('common.dismiss')}
            onPress={() => setNotices(notices.filter(each => each !== notice))}
          />
        </Note>
      ))}
      <FileRouter />
      {isFocused && <UnfinishedDive />}
    </>
  );
};
