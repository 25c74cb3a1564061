import {
  Children,
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {GAP, RADIUS, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Text} from './Text';
import {useAnnounce} from './useAnnounce';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Where a form's fields make it known that they have an error. */
export const WrongFields = createContext<Set<View | null> | null>(null);

/** A label above a control, and its error or hint below. */
export const Field = ({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) => {
  const styles = useFieldStyles();
  const wrongFields = useContext(WrongFields);
  useAnnounce(error);
  const view = useRef<View>(null);
  useEffect(() => {
    const {current} = view;
    if (error) {
      wrongFields?.add(current);
    }
    return () => {
      wrongFields?.delete(current);
    };
  }, [error, wrongFields]);
  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <Text kind="small" tone="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text kind="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text kind="small" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
};

const NARROWEST_FIELD = 136;

/** Two fields side by side, which stack when the text is large. */
export const Fields = ({children}: PropsWithChildren) => {
  const {fontScale} = useWindowDimensions();
  const styles = useFieldStyles();
  const basis = {flexBasis: NARROWEST_FIELD * fontScale};
  return (
    <View style={styles.fields}>
      {Children.map(
        children,
        child => child && <View style={[styles.column, basis]}>{child}</View>,
      )}
    </View>
  );
};

export const useFieldStyles = themedStyles((colors, fonts) => ({
  field: {gap: 2},
  fields: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: GAP},
  column: {flexGrow: 1, flexShrink: 1},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET + 2,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  inset: {paddingHorizontal: GAP},
  invalid: {borderColor: colors.danger},
  input: {
    width: '100%',
    minHeight: TARGET,
    paddingVertical: 0,
    fontSize: 16,
    fontFamily: fonts.regular,
    color: colors.text,
  },
}));
