export type Point = readonly [number, number];

/** The margins that a chart keeps for its axis labels. */
export const MARGIN = {left: 28, right: 4, top: 7, bottom: 17};

const tenths = (value: number) => Math.round(value * 10) / 10;

/** Maps `0..maxX` and `0..maxY` into a box, with y growing downward. */
export const scaleOf = (
  width: number,
  height: number,
  maxX: number,
  maxY: number,
  margin = MARGIN,
) => {
  const right = width - margin.right;
  const bottom = height - margin.bottom;
  const x = (value: number) =>
    margin.left + (value / maxX) * (right - margin.left);
  const y = (value: number) =>
    margin.top + (value / maxY) * (bottom - margin.top);
  return {
    x,
    y,
    left: margin.left,
    top: margin.top,
    right,
    bottom,
    path: (points: readonly Point[]) =>
      `M${points.map(([a, b]) => `${tenths(x(a))} ${tenths(y(b))}`).join('L')}`,
  };
};

export type Scale = ReturnType<typeof scaleOf>;

/** Round values above 0 and up to `max`, at most `most` of them. */
export const ticks = (max: number, most: number): number[] => {
  const decade = 10 ** Math.max(0, Math.floor(Math.log10(max / most)));
  const step =
    decade * ([1, 2, 5].find(each => max / (each * decade) < most + 1) ?? 10);
  return Array.from({length: Math.floor(max / step)}, (_, i) => (i + 1) * step);
};

/** The greatest value on each axis. */
export const extentOf = (points: readonly Point[]): Point => {
  let maxX = 0;
  let maxY = 0;
  for (const point of points) {
    maxX = Math.max(maxX, point[0]);
    maxY = Math.max(maxY, point[1]);
  }
  return [maxX, maxY];
};
