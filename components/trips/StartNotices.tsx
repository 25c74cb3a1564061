import {useIsFocused} from '@react-navigation/native';
import {useNotices} from '../../state/library';
import {useServices} from '../../state/services';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {LossNotice} from '../start/LossNotice';
import {RulesChangedNotice} from '../start/RulesChangedNotice';
import {cannotReadText} from '../start/storage-text';
import {StrayDives} from '../start/StrayDives';
import {UnfinishedDive} from '../start/UnfinishedDive';

/** What the user must know about their data before going on. */
export const StartNotices = () => {
  const locale = useLocale();
  const {newer} = useServices().storage;
  const notices = useNotices();
  const isFocused = useIsFocused();
  const damage = notices.filter(notice => notice.kind !== 'rulesChanged');
  const rulesChanged = notices.find(notice => notice.kind === 'rulesChanged');
  return (
    <>
      {newer.length > 0 && (
        <Note
          announce
          kind="danger"
          title={cannotReadText(locale, newer)}
          text={locale.t('storage.newer')}
        />
      )}
      {damage.length > 0 && <LossNotice notices={damage} />}
      {!newer.includes('trips') && <StrayDives />}
      {rulesChanged && <RulesChangedNotice notice={rulesChanged} />}
      {isFocused && <UnfinishedDive />}
    </>
  );
};
