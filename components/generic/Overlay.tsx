import {
  createContext,
  type PropsWithChildren,
  type RefObject,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {themedStyles} from '../../stylesheets/theme';
import {KeyboardFrame} from './keyboard';
import {TapShield} from './TapGuard';

type Props = PropsWithChildren<{label: string; onBack?(): void}>;

const BackContext = createContext<RefObject<Props['onBack']> | null>(null);

/**
 * The dimmed layer under a sheet. One inside another reuses it, so a sheet can
 * give way to the next: iOS can strand a modal when two change at once.
 */
export const Overlay = ({label, onBack, children}: Props) => {
  const styles = useStyles();
  const outer = useContext(BackContext);
  const ownRef = useRef(onBack);
  const backRef = outer ?? ownRef;
  useImperativeHandle(onBack ? backRef : null, () => onBack, [onBack]);
  return outer ? (
    children
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={() => backRef.current?.()}>
      <BackContext value={backRef}>
        {/* On Android a modal lies outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.scrim}>
          <KeyboardFrame>{children}</KeyboardFrame>
          <TapShield />
        </GestureHandlerRootView>
      </BackContext>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
}));
