import {unitOf, type UnitSystem} from '../../format/units';
import {useLocale} from '../generic/locale';
import {Caption, CAPTION_HEIGHT} from './Caption';
import {scaleOf, ticks} from './scale';

/** The scale and grid of a chart of depth against time. */
export const axesOf = (
  width: number,
  height: number,
  timeMin: number,
  depthM: number,
  units: UnitSystem,
) => {
  const scale = scaleOf(width, height, timeMin, depthM * 1.04);
  const {left, right, top, bottom} = scale;
  const {perStored} = unitOf('depth', units);
  const maxTicks = Math.min(5, Math.floor((bottom - top) / CAPTION_HEIGHT) - 1);
  const times = ticks(timeMin * 0.97, 6).map(value => ({
    value,
    x: Math.round(scale.x(value)),
  }));
  const depths = ticks(depthM * perStored, maxTicks).map(value => ({
    value,
    y: Math.round(scale.y(value / perStored)),
  }));
  const grid = [
    `M${left} ${top}V${bottom}`,
    ...times.map(({x}) => `M${x} ${top}V${bottom}`),
    ...depths.map(({y}) => `M${left} ${y}H${right}`),
  ].join('');
  return {scale, times, depths, grid};
};

export const AxisCaptions = ({axes}: {axes: ReturnType<typeof axesOf>}) => {
  const {f} = useLocale();
  const {left, top, bottom} = axes.scale;
  return (
    <>
      <Caption x={left - 4} y={top} anchor="end">
        {f.unit('depth')}
      </Caption>
      {axes.depths.map(({value, y}, index) => (
        <Caption key={index} x={left - 4} y={y} anchor="end">
          {f.number(value)}
        </Caption>
      ))}
      <Caption x={left} y={bottom + 9}>
        {f.unit('minutes')}
      </Caption>
      {axes.times.map(({value, x}, index) => (
        <Caption key={index} x={x} y={bottom + 9}>
          {f.number(value)}
        </Caption>
      ))}
    </>
  );
};
