import {Fragment, memo, useMemo} from 'react';
import {Circle, Path} from 'react-native-svg';
import {
  ceilingLine,
  outlineOf,
  type PlannedDive,
  type Segment,
  type Surfaced,
  switchesOf,
  waterAt,
} from '../../engine';
import {unitOf} from '../../format/units';
import {deepestM} from '../../models/levels';
import {useTheme} from '../../stylesheets/theme';
import {useLocale} from '../generic/locale';
import {fractionsName, gasTone} from '../plan/gas-names';
import {Canvas, Label, Line, Water} from './parts';
import {type Point, type Scale, scaleOf, ticks} from './scale';

const LABEL_HEIGHT = 12;
const LABEL_WIDTH = 46;

const Axes = ({
  scale,
  timeMin,
  depthM,
}: {
  scale: Scale;
  timeMin: number;
  depthM: number;
}) => {
  const {f} = useLocale();
  const {x, y, left, right, top, bottom} = scale;
  const {perStored} = unitOf('depth', f.units);
  const times = ticks(timeMin * 0.98, 6);
  const depths = ticks(depthM * perStored, 5);
  const grid = [
    ...times.map(time => `M${x(time)} ${top}V${bottom}`),
    ...depths.map(depth => `M${left} ${y(depth / perStored)}H${right}`),
  ];
  return (
    <>
      <Line d={`M${left} ${top}V${bottom}${grid.join('')}`} tone="grid" />
      <Label x={left - 5} y={top} anchor="end">
        {f.unit('depth')}
      </Label>
      <Label x={left} y={bottom + 11}>
        {f.unit('minutes')}
      </Label>
      {times.map((time, index) => (
        <Label key={index} x={x(time)} y={bottom + 11}>
          {f.number(time)}
        </Label>
      ))}
      {depths.map((depth, index) => (
        <Label key={index} x={left - 5} y={y(depth / perStored)} anchor="end">
          {f.number(depth)}
        </Label>
      ))}
    </>
  );
};

const Ceiling = ({scale, points}: {scale: Scale; points: Point[]}) => {
  const {t} = useLocale();
  const {colors} = useTheme();
  const [peakMin, peakM] = points.reduce((a, b) => (b[1] > a[1] ? b : a));
  // Where there is no ceiling, the line would only blur the surface.
  const first = points.findIndex(([, depthM]) => depthM > 0);
  if (first < 0) {
    return null;
  }
  const d = scale.path(points.slice(first - 1));
  const isThin = scale.y(peakM) - scale.top < 2 * LABEL_HEIGHT;
  return (
    <>
      <Path d={d} fill={colors.danger} fillOpacity={0.1} />
      <Line d={d} tone="danger" dashed />
      <Label
        x={Math.max(scale.x(peakMin), scale.left + LABEL_WIDTH + 16)}
        y={(isThin ? scale.y(peakM) : scale.top) + 9}
        anchor="end"
        tone="danger">
        {t('chart.ceiling')}
      </Label>
    </>
  );
};

/** A dot at each switch. A gas is named once, and only where its name has room. */
const Switches = ({scale, segments}: {scale: Scale; segments: Segment[]}) => {
  const locale = useLocale();
  const {colors} = useTheme();
  const named: {id: string; x: number; y: number}[] = [];
  return switchesOf(segments).map(({gas, startMin, fromM}, index) => {
    const x = scale.x(startMin);
    const y = scale.y(fromM);
    const hasRoom = named.every(
      other =>
        other.id !== gas.id &&
        (Math.abs(other.y - y) >= LABEL_HEIGHT || x - other.x > LABEL_WIDTH),
    );
    if (hasRoom) {
      named.push({id: gas.id, x, y});
    }
    return (
      <Fragment key={index}>
        <Circle
          cx={x}
          cy={y}
          r={4.5}
          fill={colors[gasTone(gas)]}
          stroke={colors.page}
        />
        {hasRoom && (
          <Label
            x={Math.min(x + 6, scale.right - LABEL_WIDTH + 10)}
            y={y + 10}
            anchor="start"
            tone={gasTone(gas)}>
            {fractionsName(locale, gas)}
          </Label>
        )}
      </Fragment>
    );
  });
};

interface Props {
  tripDive: PlannedDive;
  plan: Surfaced;
  height: number;
}

export const ProfileChart = memo(({tripDive, plan, height}: Props) => {
  const {t, f} = useLocale();
  const {segments, totalRunTimeMin: timeMin} = plan;
  const depthM = deepestM(tripDive.dive);
  const ceiling = useMemo(
    () => ceilingLine(segments, waterAt(tripDive)),
    [segments, tripDive],
  );
  const label = t('chart.profile', {
    depth: f.depth(depthM),
    time: f.time(timeMin),
    ceiling: f.ceiling(Math.max(...ceiling.map(point => point[1]))),
  });
  return (
    <Canvas label={label} height={height}>
      {width => {
        const scale = scaleOf(width, height, timeMin, depthM * 1.04);
        return (
          <>
            <Axes scale={scale} timeMin={timeMin} depthM={depthM} />
            <Water d={scale.path(outlineOf(segments))} width={1.6} />
            <Ceiling scale={scale} points={ceiling} />
            <Switches scale={scale} segments={segments} />
          </>
        );
      }}
    </Canvas>
  );
});
