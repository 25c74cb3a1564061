import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {KeepHeight} from './KeepHeight';
import {useLocale} from './locale';
import {Text} from './Text';

/**
 * The only busy view. It has a label and leaves with the wait, since TalkBack
 * goes on calling a view with no label "busy".
 */
export const Calculating = () => {
  const {t} = useLocale();
  return (
    <View accessible role="status" aria-busy aria-label={t('common.pending')}>
      <Text kind="small" tone="muted">
        {t('common.pending')}
      </Text>
    </View>
  );
};

/** Shows an answer, or else that it is being worked out, or what hinders that. */
export const Pending = ({
  hindrance,
  children,
}: PropsWithChildren<{hindrance?: string}>) => (
  <KeepHeight isWaiting={!children}>
    {children ||
      (hindrance ? (
        <Text kind="small" tone="muted">
          {hindrance}
        </Text>
      ) : (
        <Calculating />
      ))}
  </KeepHeight>
);
