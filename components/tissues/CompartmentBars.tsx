import {memo} from 'react';
import {Path} from 'react-native-svg';
import {COMPARTMENTS, type Moment} from '../../engine';
import {useTheme} from '../../stylesheets/theme';
import {Canvas, Label, Line} from '../chart/parts';
import {scaleOf} from '../chart/scale';
import {useLocale} from '../generic/locale';

const HEIGHT = 170;
const TOP_PCT = 110;
/** Compartments further under ambient pressure than this are cut off. */
const BOTTOM_PCT = -50;
const RULES_PCT = [0, 50, 100];

const scaleFor = (width: number) => {
  const scale = scaleOf(width, HEIGHT, COMPARTMENTS, TOP_PCT - BOTTOM_PCT);
  const y = (pct: number) =>
    scale.y(TOP_PCT - Math.min(TOP_PCT, Math.max(BOTTOM_PCT, pct)));
  return {
    ...scale,
    y,
    across: (pct: number) => `M${scale.left} ${y(pct)}H${scale.right}`,
  };
};

const Axes = memo(({width}: {width: number}) => {
  const {f} = useLocale();
  const {x, y, left, bottom, across} = scaleFor(width);
  return (
    <>
      <Line d={RULES_PCT.map(across).join('')} tone="hairline" />
      {RULES_PCT.map(pct => (
        <Label key={pct} x={left - 5} y={y(pct)} anchor="end">
          {f.number(pct)}
        </Label>
      ))}
      {Array.from({length: COMPARTMENTS}, (_, i) => (
        <Label key={i} x={x(i + 0.5)} y={bottom + 11}>
          {f.number(i + 1)}
        </Label>
      ))}
    </>
  );
});

export const CompartmentBars = ({moment}: {moment: Moment}) => {
  const {t, f} = useLocale();
  const {colors} = useTheme();
  const {gfPcts, allowedGfPct} = moment;
  return (
    <Canvas
      label={t('chart.bars', {values: gfPcts.map(f.load).join('; ')})}
      height={HEIGHT}>
      {width => {
        const {x, y, right, across} = scaleFor(width);
        const bars = (clip: (a: number, b: number) => number) =>
          gfPcts
            .map(
              (pct, i) =>
                `M${x(i + 0.1)} ${y(0)}V${y(clip(0, pct))}H${x(i + 0.9)}V${y(
                  0,
                )}Z`,
            )
            .join('');
        return (
          <>
            <Axes width={width} />
            <Path d={bars(Math.max)} fill={colors.brand} />
            <Path d={bars(Math.min)} fill={colors.hairline} />
            <Line d={across(allowedGfPct)} tone="danger" dashed />
            <Label x={right} y={y(allowedGfPct) - 8} anchor="end" tone="danger">
              {t('tissues.gfAllowed')}
            </Label>
          </>
        );
      }}
    </Canvas>
  );
};
