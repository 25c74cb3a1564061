import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import {View} from 'react-native';
import type {Leg} from '../../engine/trip/leg';
import type {Rows} from './useRows';

const PARTS = ['frame', 'picture', 'words', 'controls'] as const;

const PartsDrawn = createContext<number>(PARTS.length);

export const Part = ({
  name,
  children,
}: PropsWithChildren<{name: (typeof PARTS)[number]}>) =>
  PARTS.indexOf(name) < useContext(PartsDrawn) && children;

const progress = (leg: Leg, isDue: boolean, count = 0) => ({
  leg,
  count: isDue ? PARTS.length : count,
});

/**
 * The room for one dive. Away from the screen it starts empty, so that it never
 * shows an older plan, and gains one `Part` a frame.
 */
export const TimelineCell = ({
  leg,
  rows,
  children,
}: PropsWithChildren<{leg: Leg; rows: Rows}>) => {
  const [drawn, setDrawn] = useState(() => progress(leg, rows.isUrgent(leg)));
  if (drawn.leg !== leg) {
    setDrawn(progress(leg, rows.isInView(leg)));
  }
  const {count} = drawn;
  const isWhole = count === PARTS.length;
  useEffect(() => {
    const step = () => setDrawn(progress(leg, rows.isUrgent(leg), count + 1));
    return isWhole ? undefined : rows.inTurn(leg.index, step);
  }, [rows, leg, count, isWhole]);
  return (
    <View
      aria-busy={!isWhole}
      style={!isWhole && {height: rows.heightOf(leg.index)}}
      onLayout={event =>
        rows.measured(leg.index, event.nativeEvent.layout.height)
      }>
      <PartsDrawn value={count}>
        <Part name="frame">{children}</Part>
      </PartsDrawn>
    </View>
  );
};
