import {type PropsWithChildren, useState} from 'react';
import {Button} from './Button';
import {useLocale} from './locale';
import {Sheet, type SheetProps} from './Sheet';

interface Props extends Omit<SheetProps, 'footer'> {
  isEdited: boolean;
  canSave: boolean;
  saveLabel?: string;
  onSave(): void;
}

/** A sheet with Cancel and Save, which asks before it drops an edit. */
export const EditorSheet = ({
  isEdited,
  canSave,
  saveLabel,
  onSave,
  onClose,
  notice,
  ...sheet
}: PropsWithChildren<Props>) => {
  const {t} = useLocale();
  const [isAsking, setAsking] = useState(false);
  const close = () => (isEdited ? setAsking(true) : onClose());
  return (
    <Sheet
      {...sheet}
      onClose={close}
      notice={
        isAsking ? {kind: 'caution', title: t('leave.discardTitle')} : notice
      }
      footer={
        isAsking ? (
          <>
            <Button
              label={t('leave.keepEditing')}
              onPress={() => setAsking(false)}
            />
            <Button
              look="danger"
              label={t('leave.discard')}
              onPress={onClose}
            />
          </>
        ) : (
          <>
            <Button label={t('common.cancel')} onPress={close} />
            <Button
              look="primary"
              label={saveLabel ?? t('common.save')}
              disabled={!canSave}
              onPress={onSave}
            />
          </>
        )
      }
    />
  );
};
