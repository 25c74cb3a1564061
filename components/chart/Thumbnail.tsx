import {dequal} from 'dequal';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg from 'react-native-svg';
import {Text} from '../generic/Text';
import {Line, Water} from './parts';
import {extentOf, type Point, scaleOf} from './scale';

const HEIGHT = 52;
const EDGE = {left: 1, right: 1, top: 1, bottom: 1};
const NO_PLAN: Point[] = [
  [0, 0],
  [0.06, 1],
  [0.9, 1],
  [1, 0],
  [0, 0],
];

interface Props {
  /** Empty draws a dashed shape: there is no profile to show. */
  outline: Point[];
  number?: number;
}

/** The small profile that starts a row. */
export const Thumbnail = memo(({outline, number}: Props) => {
  const screen = useWindowDimensions();
  const width = screen.width < 360 ? 52 : 72;
  const points = outline.length ? outline : NO_PLAN;
  const [maxX, maxY] = extentOf(points);
  const d = scaleOf(width, HEIGHT, maxX, maxY, EDGE).path(points);
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        {outline.length ? (
          <Water d={d} width={0.8} />
        ) : (
          <Line d={d} tone="outline" dashed />
        )}
      </Svg>
      {number !== undefined && (
        <Text
          kind="figure"
          tone="onProfile"
          allowFontScaling={false}
          style={[styles.number, number > 9 && styles.long]}>
          {number}
        </Text>
      )}
    </View>
  );
}, dequal);

const styles = StyleSheet.create({
  number: {position: 'absolute', left: 7, top: 4, fontSize: 20},
  long: {fontSize: 15},
});
