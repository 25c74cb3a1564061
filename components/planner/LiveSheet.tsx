import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Sheet} from '../generic/Sheet';
import type {Editing} from './editing';
import {Status, statusStyles, useStatus} from './Status';

export interface LiveSheetProps {
  editing: Editing;
  onClose(): void;
}

/** A sheet whose entries change the dive at once, with the answer in its foot. */
export const LiveSheet = ({
  title,
  editing,
  onClose,
  children,
}: PropsWithChildren<LiveSheetProps & {title: string}>) => {
  const {t} = useLocale();
  const status = useStatus(editing.member);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <View accessible style={statusStyles.status}>
            <Status {...status} />
          </View>
          <Button look="primary" label={t('common.done')} onPress={onClose} />
        </>
      }>
      {children}
    </Sheet>
  );
};
