import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  type ExposurePoint,
  outlineOf,
  planFollowed,
  type TripDive,
} from '../../engine';
import {DAY_MIN, midnightOf} from '../../models/clock';
import {useTheme} from '../../stylesheets/theme';
import {Caption} from '../chart/Caption';
import {Line, Picture, Water} from '../chart/parts';
import {MARGIN, type Point, scaleOf} from '../chart/scale';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';

const HEIGHT = 220;
const DIVES_HEIGHT = 64;
/** Night is drawn from 18:00 to 06:00. */
const HALF_NIGHT_MIN = 360;
const DATE_WIDTH = 52;

interface Props {
  tripDives: TripDive[];
  diverId: string;
  track: ExposurePoint[];
}

/** The dives along the top, and under them tissue loading and CNS. */
export const TripChart = ({tripDives, diverId, track}: Props) => {
  const {t, f} = useLocale();
  const {colors} = useTheme();
  const fromMin = track[0].clockMin - 30;
  const spanMin = track[track.length - 1].clockMin - fromMin;
  const peak = (key: 'loadingPct' | 'cnsPct') =>
    Math.max(...track.map(point => point[key]));
  const topPct =
    100 * Math.ceil(Math.max(1, peak('cnsPct'), peak('loadingPct')) / 100);
  const series = (key: 'loadingPct' | 'cnsPct') =>
    track.map(
      (point): Point => [point.clockMin - fromMin, topPct - point[key]],
    );
  const profile = tripDives.flatMap(tripDive =>
    outlineOf(planFollowed(tripDive, diverId)?.segments ?? []).map(
      ([timeMin, depthM]): Point => [
        tripDive.startMin + timeMin - fromMin,
        depthM,
      ],
    ),
  );
  const deepestM = profile.reduce(
    (most, [, depthM]) => Math.max(most, depthM),
    1,
  );
  const midnights = Array.from(
    {length: Math.ceil(spanMin / DAY_MIN) + 2},
    (_, day) => midnightOf(fromMin) + day * DAY_MIN - fromMin,
  );

  return (
    <View>
      <Picture
        height={HEIGHT}
        label={t('trip.chart', {
          loading: f.load(peak('loadingPct')),
          cns: f.load(peak('cnsPct')),
        })}>
        {width => {
          const dives = scaleOf(width, DIVES_HEIGHT, spanMin, deepestM, {
            ...MARGIN,
            bottom: 0,
          });
          const loads = scaleOf(width, HEIGHT, spanMin, topPct, {
            ...MARGIN,
            top: DIVES_HEIGHT + 14,
          });
          const {left, right, bottom, y} = loads;
          const x = (minutes: number) =>
            loads.x(Math.min(spanMin, Math.max(0, minutes)));
          const nights = midnights.map(
            at =>
              `M${x(at - HALF_NIGHT_MIN)} ${dives.top}V${bottom}H${x(
                at + HALF_NIGHT_MIN,
              )}V${dives.top}Z`,
          );
          const every = Math.ceil(
            (DATE_WIDTH * spanMin) / DAY_MIN / (right - left),
          );
          const levels = [0, topPct / 2, topPct];
          return (
            <>
              <Svg width={width} height={HEIGHT}>
                <Path d={nights.join('')} fill={colors.badge} />
                <Line
                  d={levels.map(pct => `M${left} ${y(pct)}H${right}`).join('')}
                  tone="hairline"
                />
                <Water d={dives.path(profile)} width={0.8} />
                <Line
                  d={loads.path(series('loadingPct'))}
                  tone="label"
                  width={2}
                />
                <Line
                  d={loads.path(series('cnsPct'))}
                  tone="oxygen"
                  width={1.5}
                  dashed
                />
              </Svg>
              {levels.map(pct => (
                <Caption
                  key={pct}
                  x={left - 5}
                  y={y(topPct - pct)}
                  anchor="end">
                  {f.number(pct)}
                </Caption>
              ))}
              {midnights
                .filter(
                  (at, day) =>
                    day % every === 0 &&
                    (day === 0 || at + DAY_MIN / 2 < spanMin),
                )
                .map(at => (
                  <Caption
                    key={at}
                    anchor="start"
                    x={Math.min(
                      x(at + DAY_MIN / 2) - DATE_WIDTH / 3,
                      width - DATE_WIDTH,
                    )}
                    y={bottom + 11}>
                    {f.dayAndMonth(fromMin + at)}
                  </Caption>
                ))}
            </>
          );
        }}
      </Picture>
      <Text kind="small" tone="muted">
        {t('trip.chartKey')}
      </Text>
    </View>
  );
};
