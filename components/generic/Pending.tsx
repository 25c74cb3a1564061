import type {PropsWithChildren} from 'react';
import {useLocale} from './locale';
import {Room} from './Room';
import {Text} from './Text';

/** Shows an answer, or else that it is being worked out, or what hinders that. */
export const Pending = ({
  hindrance,
  children,
}: PropsWithChildren<{hindrance?: string}>) => {
  const {t} = useLocale();
  return (
    <Room
      isBusy={!children && !hindrance}
      instead={
        <Text kind="small" tone="muted">
          {hindrance ?? t('common.pending')}
        </Text>
      }>
      {children}
    </Room>
  );
};
