import {memo, useEffect, useState} from 'react';
import {View} from 'react-native';
import {type EntryProps, TimelineEntry} from './TimelineEntry';
import type {Rows} from './useRows';

const [EMPTY, WITHOUT_TEXT, WHOLE] = [0, 1, 2];

type Props = Omit<EntryProps, 'hasText'> & {rows: Rows};

/**
 * An entry in view is drawn at once. Any other is built up over three frames,
 * from empty, so that it neither holds up a frame nor shows an older plan.
 */
export const TimelineCell = memo(({rows, ...entry}: Props) => {
  const {leg} = entry;
  const start = {leg, stage: rows.isInView(leg) ? WHOLE : EMPTY};
  const [drawn, setDrawn] = useState(start);
  if (drawn.leg !== leg) {
    setDrawn(start);
  }
  const {stage} = drawn;
  const isWhole = stage === WHOLE;
  useEffect(
    () =>
      isWhole
        ? undefined
        : rows.inTurn(leg.index, () => setDrawn({leg, stage: stage + 1})),
    [rows, leg, stage, isWhole],
  );
  return (
    <View
      aria-busy={!isWhole}
      style={!isWhole && {height: rows.heightOf(leg.index)}}
      onLayout={event =>
        rows.measured(leg.index, event.nativeEvent.layout.height)
      }>
      {stage >= WITHOUT_TEXT && <TimelineEntry {...entry} hasText={isWhole} />}
    </View>
  );
});
