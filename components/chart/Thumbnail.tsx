import {dequal} from 'dequal';
import {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import {svgFont, useTheme} from '../../stylesheets/theme';
import {Line, Water} from './parts';
import {type Point, scaleOf} from './scale';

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
  const {colors, fonts} = useTheme();
  const width = screen.width < 360 ? 52 : 72;
  const points = outline.length ? outline : NO_PLAN;
  const [maxX, maxY] = [0, 1].map(axis =>
    Math.max(...points.map(point => point[axis])),
  );
  const d = scaleOf(width, HEIGHT, maxX, maxY, EDGE).path(points);
  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      {outline.length ? (
        <Water d={d} width={0.8} />
      ) : (
        <Line d={d} tone="outline" dashed />
      )}
      {number !== undefined && (
        <Text
          x={7}
          y={24}
          {...svgFont(fonts.bold)}
          fontSize={number > 9 ? 15 : 20}
          fill={colors.onProfile}>
          {String(number)}
        </Text>
      )}
    </Svg>
  );
}, dequal);
