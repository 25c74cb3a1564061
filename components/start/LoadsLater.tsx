import {
  type ComponentType,
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';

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
 * Stands for a component that is loaded later. `React.lazy` would hold back its
 * first showing by 300 ms, however long the code has been there.
 */
export const later = <Name extends keyof Later>(name: Name) =>
  function OnceLoaded(props: object) {
    const Component = useContext(Loaded)?.[name] as ComponentType | undefined;
    return Component && <Component {...props} />;
  } as Later[Name];
