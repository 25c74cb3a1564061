import {
  Children,
  type PropsWithChildren,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {type ScaledSize, useWindowDimensions, View} from 'react-native';
import {GAP, GUTTER, RADIUS, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {FormContext} from './form-context';
import {Text} from './Text';
import {useAnnounce} from './useAnnounce';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export interface GroupedFieldProps extends FieldProps {
  /** Tells it, for screen readers, from other fields with the same label. */
  group?: string;
}

export const spokenLabel = (label: string, group?: string) =>
  group ? `${group} ${label}` : label;

interface Props extends FieldProps {
  /** Its controls are named otherwise, so screen readers need the label too. */
  isGroup?: boolean;
}

/** A label above a control, and its error or hint below. */
export const Field = ({
  label,
  hint,
  error,
  isGroup,
  children,
}: PropsWithChildren<Props>) => {
  const styles = useFieldStyles();
  const reportError = useContext(FormContext)?.reportError;
  useAnnounce(error);
  const view = useRef<View>(null);
  useEffect(
    () => (error && view.current ? reportError?.(view.current) : undefined),
    [error, reportError],
  );
  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <Text kind="caption" tone="label" aria-hidden={!isGroup}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text kind="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text kind="small" tone="muted" style={styles.hint}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
};

const NARROWEST_FIELD = 136;
const COLUMN_GAP = 8;

export const fitsTwoFields = ({width, fontScale}: ScaledSize) =>
  2 * (NARROWEST_FIELD * fontScale + GUTTER) + COLUMN_GAP <= width;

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

export const useFieldStyles = themedStyles(colors => ({
  field: {gap: 1},
  // An empty hint holds its line, so that nothing jumps when it fills.
  hint: {minHeight: 20},
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: 8,
  },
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
}));
