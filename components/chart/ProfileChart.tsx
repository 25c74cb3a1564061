import Svg, {Circle, Path} from 'react-native-svg';
import {
  ceilingLine,
  outlineOf,
  type PlannedDive,
  type Segment,
  waterAt,
} from '../../engine';
import {useTheme} from '../../stylesheets/theme';
import {useLocale} from '../generic/locale';
import {axesOf, AxisCaptions} from './Axes';
import {Caption, CAPTION_HEIGHT} from './Caption';
import {isClearOf, marksOf} from './marks';
import {Line, Picture, Water} from './parts';
import {extentOf, type Point} from './scale';

const CEILING_WORD_WIDTH = 66;

const deepestOf = (points: Point[]) =>
  points.reduce((a, b) => (b[1] > a[1] ? b : a));

interface DrawingProps {
  width: number;
  height: number;
  segments: Segment[];
  outline: Point[];
  ceiling: Point[];
  behind?: Segment[];
}

const Drawing = (props: DrawingProps) => {
  const {width, height, segments, outline, ceiling} = props;
  const locale = useLocale();
  const {colors} = useTheme();
  const behind = props.behind ? outlineOf(props.behind) : [];
  const [timeMin, depthM] = extentOf([...outline, ...behind]);
  const axes = axesOf(width, height, timeMin, depthM, locale.f.units);
  const {scale} = axes;
  const {dots, names} = marksOf(locale, scale, segments);
  // Where there is no ceiling, the line would only blur the surface.
  const first = ceiling.findIndex(point => point[1] > 0);
  const ceilingPath = first > 0 && scale.path(ceiling.slice(first - 1));
  const [peakMin, peakM] = deepestOf(ceiling);
  const isThin = scale.y(peakM) - scale.top < 1.5 * CAPTION_HEIGHT;
  const wordX = Math.max(scale.x(peakMin) - 4, scale.left + CEILING_WORD_WIDTH);
  const wordY = (isThin ? scale.y(peakM) : scale.top) + 8;
  const isWordClear = names.every(name =>
    isClearOf(name, wordX - CEILING_WORD_WIDTH, wordY, CEILING_WORD_WIDTH),
  );
  return (
    <>
      <Svg width={width} height={height}>
        <Line d={axes.grid} tone="grid" />
        <Water d={scale.path(outline)} width={1.6} />
        {behind.length > 0 && (
          <Line d={scale.path(behind)} tone="muted" width={1.4} dashed />
        )}
        {ceilingPath && (
          <Path
            d={ceilingPath}
            fill={colors.danger}
            fillOpacity={0.1}
            stroke={colors.danger}
            strokeDasharray="4 3"
          />
        )}
        {dots.map(({x, y, tone}, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={4}
            fill={colors[tone]}
            stroke={colors.page}
          />
        ))}
      </Svg>
      <AxisCaptions axes={axes} />
      {ceilingPath && isWordClear && (
        <Caption x={wordX} y={wordY} anchor="end" tone="danger">
          {locale.t('chart.ceiling')}
        </Caption>
      )}
      {names.map(({name, ...place}, index) => (
        <Caption key={index} anchor="start" {...place}>
          {name}
        </Caption>
      ))}
    </>
  );
};

interface Props {
  tripDive: PlannedDive;
  /** A plan, or what was dived. */
  plan: {segments: Segment[]};
  /** Another profile, drawn as a dashed line. */
  behind?: Segment[];
  height: number;
}

/** Depth against time, with the ceiling and each change of gas or setpoint. */
export const ProfileChart = ({tripDive, plan, behind, height}: Props) => {
  const {t, f} = useLocale();
  const {segments} = plan;
  const outline = outlineOf(segments);
  const ceiling = ceilingLine(segments, waterAt(tripDive));
  const [timeMin, depthM] = extentOf(outline);
  const label = t('chart.profile', {
    depth: f.depth(depthM),
    time: f.time(timeMin),
    ceiling: f.ceiling(deepestOf(ceiling)[1]),
  });
  return (
    <Picture label={label} height={height}>
      {width => (
        <Drawing
          width={width}
          height={height}
          segments={segments}
          outline={outline}
          ceiling={ceiling}
          behind={behind}
        />
      )}
    </Picture>
  );
};
