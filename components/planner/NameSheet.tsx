import type {PropsWithChildren} from 'react';
import {LIMITS} from '../../models/limits';
import {useLocale} from '../generic/locale';
import {TextField} from '../generic/TextField';
import {LiveSheet, type LiveSheetProps} from './LiveSheet';

export const NameSheet = ({
  children,
  ...props
}: PropsWithChildren<LiveSheetProps>) => {
  const {dive, change} = props.editing;
  const {t} = useLocale();
  return (
    <LiveSheet title={t('dive.nameAndNotes')} {...props}>
      <TextField
        label={t('dive.name')}
        value={dive.name}
        onChange={name => change({name})}
      />
      {children}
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
