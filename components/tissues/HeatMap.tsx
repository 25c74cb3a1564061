import {memo, useMemo} from 'react';
import {Path} from 'react-native-svg';
import {
  COMPARTMENTS,
  HEAT_COLUMNS,
  heatColumns,
  type PlannedDive,
  type Surfaced,
  waterAt,
} from '../../engine';
import {HEAT} from '../../stylesheets/colors';
import {Canvas, Label} from '../chart/parts';
import {MARGIN, scaleOf} from '../chart/scale';
import {useLocale} from '../generic/locale';

const ROW_HEIGHT = 6;
const HEIGHT = COMPARTMENTS * ROW_HEIGHT;

export const HeatMap = memo(
  ({tripDive, plan}: {tripDive: PlannedDive; plan: Surfaced}) => {
    const {t, f} = useLocale();
    const columns = useMemo(
      () => heatColumns(plan.segments, waterAt(tripDive), HEAT_COLUMNS),
      [tripDive, plan],
    );
    const label = t('chart.heat', {peak: f.load(Math.max(...columns.flat()))});
    return (
      <Canvas label={label} height={HEIGHT}>
        {width => {
          const {x, left} = scaleOf(width, HEIGHT, HEAT_COLUMNS, 1);
          // One path for each colour is far lighter than a shape for each cell.
          const paths = HEAT.map(() => '');
          columns.forEach((gfPcts, column) => {
            const from = Math.round(x(column));
            const to = Math.round(x(column + 1));
            gfPcts.forEach((gfPct, row) => {
              const shade = HEAT.findIndex(({belowPct}) => gfPct < belowPct);
              paths[shade] += `M${from} ${
                row * ROW_HEIGHT
              }H${to}v${ROW_HEIGHT}H${from}Z`;
            });
          });
          return (
            <>
              {HEAT.map(
                ({color}, shade) =>
                  paths[shade] !== '' && (
                    <Path key={color} d={paths[shade]} fill={color} />
                  ),
              )}
              <Label x={left - 5} y={MARGIN.top} anchor="end">
                {f.number(1)}
              </Label>
              <Label x={left - 5} y={HEIGHT - MARGIN.top} anchor="end">
                {f.number(COMPARTMENTS)}
              </Label>
            </>
          );
        }}
      </Canvas>
    );
  },
);
