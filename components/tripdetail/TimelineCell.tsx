import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import {type CellRendererProps, StyleSheet, View} from 'react-native';
import type {Chain, Slot, TripDive} from '../../engine';
import {layout} from '../../stylesheets/layout';
import type {Rows} from './useRows';

const PARTS = ['frame', 'picture', 'locale', 'controls'] as const;
const READABLE = PARTS.indexOf('locale') + 1;

const PartsDrawn = createContext<number>(PARTS.length);

export const Part = ({
  name,
  children,
}: PropsWithChildren<{name: (typeof PARTS)[number]}>) =>
  PARTS.indexOf(name) < useContext(PartsDrawn) && children;

/** A list hands its cells nothing of ours, so they find it here. */
export const Cells = createContext<{chain: Chain; rows: Rows} | null>(null);

const progress = (tripDive: TripDive, rows: Rows, count: number) => ({
  tripDive,
  count: rows.isUrgent(tripDive.index) ? Math.max(count, READABLE) : count,
});

/**
 * The room for one dive. Away from the screen it starts empty, so that it never
 * shows an older plan, and gains its `Part`s in turn. They stay hidden until the
 * words are there, which name the row's button.
 */
export const TimelineCell = ({
  index,
  onLayout,
  onFocusCapture,
  children,
}: CellRendererProps<Slot>) => {
  const {chain, rows} = useContext(Cells)!;
  const tripDive = chain.diveAt(index);
  const [drawn, setDrawn] = useState(() => progress(tripDive, rows, 0));
  if (drawn.tripDive !== tripDive) {
    setDrawn({tripDive, count: rows.isInView(index) ? PARTS.length : 0});
  }
  const {count} = drawn;
  const isReadable = count >= READABLE;
  const isWhole = count === PARTS.length;
  useEffect(() => {
    const step = () => setDrawn(progress(tripDive, rows, count + 1));
    return isWhole ? undefined : rows.inTurn({index, isReadable, step});
  }, [rows, tripDive, index, count, isReadable, isWhole]);
  return (
    <View
      {...{onFocusCapture}}
      aria-busy={!isWhole}
      style={[styles.cell, !isReadable && {height: rows.heightOf(index)}]}
      onLayout={event => {
        rows.measured(index, event.nativeEvent.layout.height);
        onLayout?.(event);
      }}>
      <PartsDrawn value={count}>
        <Part name="frame">
          <View style={!isReadable && layout.hidden}>{children}</View>
        </Part>
      </PartsDrawn>
    </View>
  );
};

// A clipped cell is not painted again when the list grows.
const styles = StyleSheet.create({cell: {overflow: 'hidden'}});
