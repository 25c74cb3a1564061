import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import {type CellRendererProps, StyleSheet, View} from 'react-native';
import type {Chain, Slot} from '../../engine/trip/chain';
import type {Rows} from './useRows';

const PARTS = ['frame', 'picture', 'words', 'controls'] as const;
const READABLE = PARTS.indexOf('words') + 1;

const PartsDrawn = createContext<number>(PARTS.length);

export const Part = ({
  name,
  children,
}: PropsWithChildren<{name: (typeof PARTS)[number]}>) =>
  PARTS.indexOf(name) < useContext(PartsDrawn) && children;

/** A list hands its cells nothing of ours, so they find it here. */
export const Cells = createContext<{chain: Chain; rows: Rows} | null>(null);

const leastDue = (rows: Rows) => (rows.isBehind() ? READABLE : 0);

/**
 * The room for one dive. Away from the screen it starts empty, so that it never
 * shows an older plan, and gains its `Part`s in turn.
 */
export const TimelineCell = ({
  index,
  onLayout,
  onFocusCapture,
  children,
}: CellRendererProps<Slot>) => {
  const {chain, rows} = useContext(Cells)!;
  const leg = chain.legAt(index);
  const afresh = (least: number) => ({
    leg,
    count: rows.isInView(index) ? PARTS.length : least,
  });
  const [drawn, setDrawn] = useState(() => afresh(leastDue(rows)));
  if (drawn.leg !== leg) {
    setDrawn(afresh(0));
  }
  const {count} = drawn;
  const isReadable = count >= READABLE;
  const isWhole = count === PARTS.length;
  useEffect(() => {
    const step = () =>
      setDrawn({leg, count: Math.max(count + 1, leastDue(rows))});
    return isWhole ? undefined : rows.inTurn({index, isReadable, step});
  }, [rows, leg, index, count, isReadable, isWhole]);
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
        <Part name="frame">{children}</Part>
      </PartsDrawn>
    </View>
  );
};

// A clipped cell is not painted again when the list grows.
const styles = StyleSheet.create({cell: {overflow: 'hidden'}});
