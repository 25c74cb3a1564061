import Svg, {Path} from 'react-native-svg';
import {outlineOf, type Segment} from '../../engine';
import {useTheme} from '../../stylesheets/theme';
import {useLocale} from '../generic/locale';
import {axesOf, AxisCaptions} from './Axes';
import {Line, Picture, Water} from './parts';
import {extentOf} from './scale';

/** Each has a pattern as well as a colour. */
const STROKES = [
  {tone: 'label', dashes: undefined},
  {tone: 'caution', dashes: '7 3'},
  {tone: 'oxygen', dashes: '2 2'},
] as const;

const Stroke = ({d, index}: {d: string; index: number}) => {
  const {colors} = useTheme();
  const {tone, dashes} = STROKES[index % STROKES.length];
  return (
    <Path
      d={d}
      fill="none"
      stroke={colors[tone]}
      strokeWidth={2}
      strokeLinejoin="round"
      strokeDasharray={dashes}
    />
  );
};

/** A piece of one profile's line, for a key. */
export const StrokeSample = ({index}: {index: number}) => (
  <Svg width={26} height={4} aria-hidden>
    <Stroke d="M0 2H26" index={index} />
  </Svg>
);

interface Props {
  profiles: {name: string; plan: {segments: Segment[]} | null}[];
  /** The one that is filled with water. */
  filled: number;
  height: number;
}

export const OverlaidProfiles = ({profiles, filled, height}: Props) => {
  const {t, f} = useLocale();
  const outlines = profiles.map(({plan}) =>
    plan ? outlineOf(plan.segments) : [],
  );
  const [timeMin, depthM] = extentOf(outlines.flat());
  const names = profiles.map(({name}) => name).join('; ');
  return (
    timeMin > 0 && (
      <Picture label={t('chart.profiles', {names})} height={height}>
        {width => {
          const axes = axesOf(width, height, timeMin, depthM, f.units);
          const paths = outlines.map(
            outline => outline.length > 0 && axes.scale.path(outline),
          );
          return (
            <>
              <Svg width={width} height={height}>
                <Line d={axes.grid} tone="grid" />
                {paths[filled] && <Water d={paths[filled]} width={0} />}
                {paths.map(
                  (d, index) => d && <Stroke key={index} d={d} index={index} />,
                )}
              </Svg>
              <AxisCaptions axes={axes} />
            </>
          );
        }}
      </Picture>
    )
  );
};
