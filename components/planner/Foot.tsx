import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDiveIds, useOpenPlan} from '../../state/open-dive';
import {Button, IconButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Touchable} from '../generic/Touchable';
import {useAnnounceChange} from '../generic/useAnnounce';
import {useRoutes} from '../routes';
import {Status, statusStyles, useStatus} from './Status';

/** In a narrower window, a second worded button would leave the answer no room. */
const WORDS_FROM_WIDTH = 360;

interface Props {
  member: number;
  onPress(): void;
}

const Answer = ({member, onPress}: Props) => {
  const status = useStatus(member);
  useAnnounceChange(status.spoken);
  return (
    <Touchable
      testID="status"
      aria-label={status.spoken}
      style={statusStyles.status}
      onPress={onPress}>
      <Status {...status} />
    </Touchable>
  );
};

const ShareButton = ({member}: Pick<Props, 'member'>) => {
  const {t} = useLocale();
  const navigation = useRoutes();
  const ids = useDiveIds();
  const {width, fontScale} = useWindowDimensions();
  const disabled = !useOpenPlan(member).plan;
  const button = {
    label: t('share.open'),
    disabled,
    onPress: () => navigation.navigate('Share', {...ids, member, card: 'plan'}),
  };
  return width / fontScale < WORDS_FROM_WIDTH ? (
    <IconButton icon="share" {...button} />
  ) : (
    <Button {...button} />
  );
};

/** What never leaves the screen: the answer, the way to the card, and the main button. */
export const Foot = ({member, onPress, children}: PropsWithChildren<Props>) => (
  <>
    <Answer member={member} onPress={onPress} />
    <View style={styles.buttons}>
      <ShareButton member={member} />
      {children}
    </View>
  </>
);

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: 8,
    minWidth: 120,
  },
});
