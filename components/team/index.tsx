import {useState} from 'react';
import {useLocale} from '../generic/locale';
import {Opener} from '../generic/Opener';
import {Overlay} from '../generic/Overlay';
import {useEditing} from '../planner/editing';
import {TeamSheet} from './TeamSheet';

/** Team solo ›, and the sheet behind it. */
export const TeamOpener = () => {
  const {t} = useLocale();
  const editing = useEditing();
  const [isOpen, setOpen] = useState(false);
  if (!editing) {
    return null;
  }
  const {team, options} = editing.dive;
  const mode = options.sharedSchedule ? 'team.together' : 'team.apart';
  return (
    <>
      <Opener
        label={t('team.title')}
        value={
          team.length > 1 ? t(mode, {number: team.length}) : t('team.solo')
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Overlay label={t('team.title')}>
          <TeamSheet editing={editing} onClose={() => setOpen(false)} />
        </Overlay>
      )}
    </>
  );
};
