import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import {Pressable, StyleSheet} from 'react-native';

/** Outlasts a double tap, and is over before anyone has read what is new. */
const PAUSE_MS = 350;

const IsPausedContext = createContext(false);
const PauseContext = createContext(() => {});

const usePause = (startsPaused: boolean) => {
  // Counted, so that a further pause starts the time again.
  const [pauses, setPauses] = useState(Number(startsPaused));
  useEffect(() => {
    if (pauses === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setPauses(0), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [pauses]);
  const pause = useCallback(() => setPauses(count => count + 1), []);
  return {isPaused: pauses > 0, pause};
};

/** Lies over its parent and takes the taps. */
const Shield = () => (
  <Pressable
    testID="tap-shield"
    accessible={false}
    tabIndex={-1}
    android_disableSound
    style={StyleSheet.absoluteFill}
  />
);

export const useAreTapsPaused = () => useContext(IsPausedContext);
export const usePauseTaps = () => useContext(PauseContext);

/** Pauses all taps when the caller appears, shows other `content`, or goes. */
export const useTapGuard = (content?: unknown) => {
  const pause = usePauseTaps();
  useLayoutEffect(() => {
    pause();
    return pause;
  }, [pause, content]);
};

/** A modal is a window of its own, and needs this as its last child. */
export const TapShield = () => useAreTapsPaused() && <Shield />;

/** As the last child of what appears unasked, pauses the taps on that alone. */
export const ArrivalShield = () => usePause(true).isPaused && <Shield />;

/** Keeps taps from controls that have only just appeared or been uncovered. */
export const TapGuard = ({children}: PropsWithChildren) => {
  const {isPaused, pause} = usePause(false);
  return (
    <PauseContext value={pause}>
      <IsPausedContext value={isPaused}>
        {children}
        <TapShield />
      </IsPausedContext>
    </PauseContext>
  );
};
