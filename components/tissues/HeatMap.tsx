import Svg, {Path} from 'react-native-svg';
import {
  COMPARTMENTS,
  HEAT_COLUMNS,
  heatColumns,
  type PlannedDive,
  type Surfaced,
  waterAt,
} from '../../engine';
import {type Theme, useTheme} from '../../stylesheets/theme';
import {Caption} from '../chart/Caption';
import {Picture} from '../chart/parts';
import {MARGIN, type Scale, scaleOf} from '../chart/scale';
import {type Locale, useLocale} from '../generic/locale';

const EDGES = {...MARGIN, top: 0, bottom: 0};
/** A compartment that lacks this much of the gas breathed gets the strongest blue. */
const FULL_LACK_PCT = 80;

const colorOf = ({onGassing, offGassing}: Theme['heat'], pct: number) => {
  const shades = pct < 0 ? onGassing : offGassing;
  const share = pct < 0 ? -pct / FULL_LACK_PCT : pct / 100;
  return shades[Math.min(shades.length - 1, Math.floor(share * shades.length))];
};

/** One path for each colour, of runs along the rows: far lighter than a shape a cell. */
const pathsOf = (columns: number[][], heat: Theme['heat'], scale: Scale) => {
  const paths = new Map<string, string>();
  const x = (column: number) => Math.round(scale.x(column));
  const y = (row: number) => Math.round(scale.y(row));
  for (let row = 0; row < COMPARTMENTS; row++) {
    const colors = columns.map(column => colorOf(heat, column[row]));
    let from = 0;
    colors.forEach((color, column) => {
      if (color !== colors[column + 1]) {
        const run = `M${x(from)} ${y(row)}H${x(column + 1)}V${y(row + 1)}`;
        paths.set(color, `${paths.get(color) ?? ''}${run}H${x(from)}Z`);
        from = column + 1;
      }
    });
  }
  return [...paths];
};

const describe = ({t, f}: Locale, columns: number[][], totalMin: number) => {
  const highest = columns.map(column => Math.max(...column));
  const timeOf = (column: number) =>
    f.time(((column + 1) * totalMin) / columns.length);
  const numberAt = (column: number) =>
    columns[column].indexOf(highest[column]) + 1;
  const peak = highest.indexOf(Math.max(...highest));
  const first = highest.findIndex(pct => pct >= Math.min(0, highest[peak]));
  return t('chart.heat', {
    first: numberAt(first),
    from: timeOf(first),
    peak: f.load(highest[peak]),
    number: numberAt(peak),
    time: timeOf(peak),
  });
};

interface Props {
  tripDive: PlannedDive;
  plan: Surfaced;
  height: number;
}

/** A row for each compartment, on the time axis of the profile above it. */
export const HeatMap = ({tripDive, plan, height}: Props) => {
  const locale = useLocale();
  const {f} = locale;
  const {heat} = useTheme();
  const columns = heatColumns(plan.segments, waterAt(tripDive), HEAT_COLUMNS);
  return (
    <Picture
      label={describe(locale, columns, plan.totalRunTimeMin)}
      height={height}>
      {width => {
        const scale = scaleOf(width, height, HEAT_COLUMNS, COMPARTMENTS, EDGES);
        return (
          <>
            <Svg width={width} height={height}>
              {pathsOf(columns, heat, scale).map(([color, d]) => (
                <Path key={color} d={d} fill={color} />
              ))}
            </Svg>
            <Caption x={scale.left - 4} y={6} anchor="end">
              {f.number(1)}
            </Caption>
            <Caption x={scale.left - 4} y={height - 6} anchor="end">
              {f.number(COMPARTMENTS)}
            </Caption>
          </>
        );
      }}
    </Picture>
  );
};
