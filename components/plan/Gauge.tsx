import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {Tone} from '../../stylesheets/colors';
import {layout} from '../../stylesheets/layout';
import {MAX_WIDTH} from '../../stylesheets/metrics';
import {themedStyles, useTheme} from '../../stylesheets/theme';
import {Text} from '../generic/Text';
import type {Mark} from './gauge-text';

const TRACKS: Partial<Record<Tone, Tone>> = {
  good: 'goodTrack',
  oxygen: 'oxygenTrack',
  danger: 'dangerTrack',
};

/** Three labels fit under the gauge of the narrowest phone, also at their largest. */
const LABEL_WIDTH = 56;
const LABEL_SCALE = 1.3;
/** The gutters and the cylinder's picture. */
const BESIDE_GAUGE = 76;

const percent = (share: number) => `${share * 100}%` as const;

/** Moves centres, which are in order from 0 to 1, until labels of this width are apart. */
const spreadOut = (centres: number[], width: number) => {
  const last = centres.length - 1;
  return centres.map((_, index) => {
    const wanted = centres.map((centre, i) => centre + (index - i) * width);
    const pushedRight = Math.max(...wanted.slice(0, index + 1));
    const pushedLeft = Math.min(...wanted.slice(index));
    return Math.min(
      1 - (last - index + 0.5) * width,
      Math.max((index + 0.5) * width, (pushedRight + pushedLeft) / 2),
    );
  });
};

const GaugeMark = memo(
  ({
    share,
    figure,
    word,
    centre,
    width,
  }: Mark & {centre: number; width: number}) => {
    const styles = useStyles();
    return (
      <>
        <View style={[styles.tick, {left: percent(share)}]} />
        <Text
          bold
          maxFontSizeMultiplier={LABEL_SCALE}
          style={[
            styles.label,
            styles.fine,
            layout.centred,
            {left: percent(centre), width, marginLeft: -width / 2},
          ]}>
          {figure}
          <Text
            maxFontSizeMultiplier={LABEL_SCALE}
            style={styles.fine}>{`\n${word}`}</Text>
        </Text>
      </>
    );
  },
);

interface Props {
  /** What is left of the start pressure. */
  share: number;
  tone: Tone;
  marks: Mark[];
}

/** A pressure gauge from empty to the start pressure, filled as far as the end pressure. */
export const Gauge = ({share, tone, marks}: Props) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const window = useWindowDimensions();
  const scale = Math.min(LABEL_SCALE, window.fontScale);
  const width = LABEL_WIDTH * scale;
  const centres = spreadOut(
    marks.map(mark => mark.share),
    width / (Math.min(window.width, MAX_WIDTH) - BESIDE_GAUGE),
  );
  return (
    <View style={{height: 21 + 26 * scale}}>
      <View
        style={[
          styles.track,
          {backgroundColor: colors[TRACKS[tone] ?? 'labelTrack']},
        ]}>
        <View
          style={[
            layout.fill,
            {width: percent(share), backgroundColor: colors[tone]},
          ]}
        />
      </View>
      {marks.map((mark, index) => (
        <GaugeMark
          key={mark.word}
          {...mark}
          centre={centres[index]}
          width={width}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {height: 14, marginTop: 3, borderRadius: 3, overflow: 'hidden'},
  tick: {
    position: 'absolute',
    width: 2,
    height: 20,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
  label: {position: 'absolute', top: 21},
  fine: {fontSize: 11, lineHeight: 13},
}));
