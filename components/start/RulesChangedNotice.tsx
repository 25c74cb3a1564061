import {useState} from 'react';
import type {RulesChanged} from '../../models/notices';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Overlay} from '../generic/Overlay';
import {StopUnitsSheet} from '../settings/StopUnits';
import {RulesChangedSheet} from './RulesChangedSheet';

/** Stays until the user has seen what is now planned differently. */
export const RulesChangedNotice = ({notice}: {notice: RulesChanged}) => {
  const {t} = useLocale();
  const [sheet, setSheet] = useState<'rules' | 'feet'>();
  return (
    <>
      <Note
        kind="caution"
        title={t('rulesChanged.title')}
        text={t('rulesChanged.text')}>
        <LinkButton
          icon="info"
          label={t('rulesChanged.open')}
          onPress={() => setSheet('rules')}
        />
      </Note>
      {sheet && (
        <Overlay label={t('rulesChanged.title')}>
          {sheet === 'rules' ? (
            <RulesChangedSheet
              notice={notice}
              onMoveToFeet={() => setSheet('feet')}
              onClose={() => setSheet(undefined)}
            />
          ) : (
            <StopUnitsSheet onClose={() => setSheet('rules')} />
          )}
        </Overlay>
      )}
    </>
  );
};
