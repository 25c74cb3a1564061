import {LIMITS} from '../../models/limits';
import {useLocale} from '../generic/locale';
import {TextField} from '../generic/TextField';
import {LiveSheet, type LiveSheetProps} from './LiveSheet';

export const NameSheet = (props: LiveSheetProps) => {
  const {dive, change} = props.editing;
  const {t} = useLocale();
  return (
    <LiveSheet title={t('dive.nameAndNotes')} {...props}>
      <TextField
        autoFocus
        label={t('dive.name')}
        value={dive.name}
        onChange={name => change({name})}
      />
      <TextField
        multiline
        label={t('dive.notes')}
        most={LIMITS.notesLength}
        value={dive.notes}
        onChange={notes => change({notes})}
      />
    </LiveSheet>
  );
};
