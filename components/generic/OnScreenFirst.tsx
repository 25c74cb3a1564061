import {
  createContext,
  type PropsWithChildren,
  useContext,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {themedStyles} from '../../stylesheets/theme';

/** Parts of a form, each with a way to be told whether it lies below the screen. */
export type Parts = Map<View | null, (isBelow: boolean) => void>;

export const FormParts = createContext<Parts | null>(null);

/**
 * While this part of a form is below the screen, it is drawn just after what is on
 * screen, and a further edit can interrupt that. In view it never lags. Until it is
 * current it is hidden, since the edit or a screen reader may pull it into view.
 */
export const OnScreenFirst = ({
  startsBelow = false,
  children,
}: PropsWithChildren<{startsBelow?: boolean}>) => {
  const styles = useStyles();
  const parts = useContext(FormParts);
  const view = useRef<View>(null);
  const [isBelow, setBelow] = useState(startsBelow);
  useEffect(() => {
    const {current} = view;
    parts?.set(current, setBelow);
    return () => {
      parts?.delete(current);
    };
  }, [parts]);
  const deferred = useDeferredValue(children, null);
  const isBehind = isBelow && deferred !== children;
  return (
    <View
      ref={view}
      collapsable={false}
      aria-busy={isBehind}
      aria-hidden={isBehind}
      style={layout.stack}>
      {isBehind ? deferred : children}
      {isBehind && <View style={styles.cover} />}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  // Changing the part's opacity instead would have all of it painted again.
  cover: {position: 'absolute', inset: 0, backgroundColor: colors.page},
}));
