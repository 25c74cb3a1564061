import Svg, {Path} from 'react-native-svg';
import {COMPARTMENTS, type Moment} from '../../engine';
import {useTheme} from '../../stylesheets/theme';
import {Caption} from '../chart/Caption';
import {Line, Picture} from '../chart/parts';
import {scaleOf, ticks} from '../chart/scale';
import {type Locale, useLocale} from '../generic/locale';
import {barText} from './bar-text';

interface Frame {
  width: number;
  height: number;
  /** The same through the dive, so that a bar moves only when its gas does. */
  topBar: number;
}

const scaleFor = ({width, height, topBar}: Frame) => {
  const scale = scaleOf(width, height, COMPARTMENTS, topBar);
  return {...scale, y: (bar: number) => scale.y(Math.max(0, topBar - bar))};
};

/** Under this width, only every other compartment is numbered. */
const ALL_NUMBERS_FROM = 340;

const AxisCaptions = (frame: Frame) => {
  const {f} = useLocale();
  const {x, y, left, bottom} = scaleFor(frame);
  const every = frame.width < ALL_NUMBERS_FROM ? 2 : 1;
  return (
    <>
      {[0, ...ticks(frame.topBar, 4)].map(bar => (
        <Caption key={bar} x={left - 4} y={y(bar)} anchor="end">
          {bar ? f.number(bar) : f.unit('ppO2')}
        </Caption>
      ))}
      {Array.from({length: COMPARTMENTS / every}, (_, i) => (
        <Caption key={i} x={x((i + 1) * every - 0.5)} y={bottom + 9}>
          {f.number((i + 1) * every)}
        </Caption>
      ))}
    </>
  );
};

const Bars = ({moment, ...frame}: Frame & {moment: Moment}) => {
  const {colors} = useTheme();
  const {x, y, left, right} = scaleFor(frame);
  const {pN2, pHe, limitsBar, ambientBar} = moment;
  const across = (i: number, bar: number) =>
    `M${x(i + 0.1)} ${y(bar)}H${x(i + 0.9)}`;
  const block = (i: number, fromBar: number, toBar: number) =>
    `${across(i, fromBar)}V${y(toBar)}H${x(i + 0.1)}Z`;
  return (
    <Svg width={frame.width} height={frame.height}>
      <Path
        d={pN2.map((n2, i) => block(i, 0, n2)).join('')}
        fill={colors.nitrogen}
      />
      <Path
        d={pN2.map((n2, i) => block(i, n2, n2 + pHe[i])).join('')}
        fill={colors.helium}
      />
      <Line d={`M${left} ${y(ambientBar)}H${right}`} tone="text" dashed />
      <Line
        d={limitsBar.map((bar, i) => across(i, bar)).join('')}
        tone="danger"
        width={2}
      />
    </Svg>
  );
};

const describe = (locale: Locale, moment: Moment) => {
  const {pN2, pHe, limitsBar} = moment;
  const shares = limitsBar.map((limit, i) => (pN2[i] + pHe[i]) / limit);
  const nearest = shares.indexOf(Math.max(...shares));
  return locale.t('chart.bars', {
    time: locale.f.time(moment.timeMin),
    ambient: barText(locale, moment.ambientBar),
    number: nearest + 1,
    limit: barText(locale, limitsBar[nearest]),
    nitrogen: barText(locale, pN2[nearest]),
    helium: barText(locale, pHe[nearest]),
  });
};

/** Each compartment's nitrogen, and its helium on top, against ambient pressure and its limit. */
export const CompartmentBars = ({
  moment,
  height,
  topBar,
}: Omit<Frame, 'width'> & {moment: Moment}) => {
  const locale = useLocale();
  return (
    <Picture label={describe(locale, moment)} height={height}>
      {width => (
        <>
          <Bars moment={moment} width={width} height={height} topBar={topBar} />
          <AxisCaptions width={width} height={height} topBar={topBar} />
        </>
      )}
    </Picture>
  );
};
