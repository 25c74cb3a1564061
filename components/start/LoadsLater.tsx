import {
  type ComponentType,
  createContext,
  Fragment,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

type Later = typeof import('../later');

const Loaded = createContext<Later | null>(null);

/** Loads the rest of the app's code while the first screen is already there. */
export const LoadsLater = ({children}: PropsWithChildren) => {
  const [loaded, setLoaded] = useState<Later | null>(null);
  useEffect(() => {
    import('../later').then(setLoaded, error =>
      setLoaded(() => {
        throw error;
      }),
    );
  }, []);
  return <Loaded value={loaded}>{children}</Loaded>;
};

/**
 * Stands for a component that is loaded later, and shows `Frame` if it is asked for
 * sooner. `React.lazy` would hold back its first showing by 300 ms, however long
 * the code has been there.
 */
export const later = <Name extends keyof Later>(
  name: Name,
  Frame: ComponentType<PropsWithChildren> = Fragment,
) =>
  function OnceLoaded(props: object) {
    const Component = useContext(Loaded)?.[name] as ComponentType | undefined;
    return Component ? (
      <Component {...props} />
    ) : (
      <Frame>
        <View aria-busy style={StyleSheet.absoluteFill} />
      </Frame>
    );
  } as Later[Name];
