import type {OpeningFailure} from '../../state/services';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Interruption} from './Interruption';
import {cannotReadText} from './storage-text';

export const OpeningFailed = ({unreadable, retry}: OpeningFailure) => {
  const locale = useLocale();
  const {t} = locale;
  return (
    <Interruption about="openFailed" onPress={() => retry([])}>
      {unreadable.length > 0 && (
        <Note
          announce
          kind="danger"
          title={cannotReadText(locale, unreadable)}
          text={t('openFailed.setAsideText')}>
          <LinkButton
            icon="file"
            tone="danger"
            label={t('openFailed.setAside')}
            onPress={() => retry(unreadable)}
          />
        </Note>
      )}
    </Interruption>
  );
};
