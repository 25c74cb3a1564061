import {StyleSheet, type TextStyle} from 'react-native';
import type {Tone} from '../../stylesheets/colors';
import {Text} from '../generic/Text';

export const CAPTION_HEIGHT = 14;
/** Room for an axis's number or unit. */
const MIDDLE_WIDTH = 28;

interface Props {
  x: number;
  /** Of its middle. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  tone?: Tone;
  children: string;
}

const placed = (x: number, anchor: Props['anchor']): TextStyle => {
  if (anchor === 'start') {
    return {left: x};
  }
  return anchor === 'end'
    ? {left: 0, width: x, textAlign: 'right'}
    : {left: x - MIDDLE_WIDTH / 2, width: MIDDLE_WIDTH, textAlign: 'center'};
};

/** A word laid over a drawing. As SVG text, Android would rebuild its typeface on each change. */
export const Caption = ({x, y, anchor, tone, children}: Props) => (
  <Text
    bold={tone !== undefined}
    tone={tone ?? 'muted'}
    allowFontScaling={false}
    style={[styles.caption, placed(x, anchor), {top: y - CAPTION_HEIGHT / 2}]}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  caption: {position: 'absolute', fontSize: 11, lineHeight: CAPTION_HEIGHT},
});
