import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactNode, useRef, useState} from 'react';
import {Button} from './Button';
import {useLocale} from './locale';
import type {Message} from './Note';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {useLatest} from './useLatest';

/** Holds back leaving a screen, by button, gesture or Back, while it has edits. */
export const useLeaveGuard = (isEdited: boolean) => {
  const navigation = useNavigation();
  const [pending, setPending] = useState<{go(): void}>();
  const isFree = useRef(false);
  // Kept apart, so that the first edit does not draw the whole screen again.
  const hasEdits = useLatest(isEdited);

  /** Goes at once if nothing would be lost, and otherwise asks. */
  const guard = (go: () => void) =>
    hasEdits.current && !isFree.current ? setPending({go}) : go();

  usePreventRemove(isEdited, ({data}) =>
    guard(() => navigation.dispatch(data.action)),
  );

  return {
    guard,
    isAsking: pending !== undefined,
    stay: () => setPending(undefined),
    /** Goes where the user was heading, else `onward`, without asking. */
    leave: (onward?: () => void) => {
      isFree.current = true;
      setPending(undefined);
      (pending?.go ?? onward ?? navigation.goBack)();
    },
  };
};

interface Props {
  guard: ReturnType<typeof useLeaveGuard>;
  title?: string;
  canSave: boolean;
  notice?: Message;
  onSave(): void;
  onDiscard?(): void;
  /** Further ways to keep the edits. */
  children?: ReactNode;
}

export const LeaveSheet = ({
  guard,
  title,
  canSave,
  notice,
  onSave,
  onDiscard,
  children,
}: Props) => {
  const {t} = useLocale();
  const discard = () => {
    onDiscard?.();
    guard.leave();
  };
  return (
    guard.isAsking && (
      <Sheet
        title={title ?? t('leave.title')}
        onClose={guard.stay}
        notice={notice}>
        {canSave ? (
          <>
            <Button look="primary" label={t('common.save')} onPress={onSave} />
            {children}
          </>
        ) : (
          <Text>{t('leave.invalid')}</Text>
        )}
        <Button look="danger" label={t('leave.discard')} onPress={discard} />
        <Button label={t('leave.keepEditing')} onPress={guard.stay} />
      </Sheet>
    )
  );
};
