import {memo, type ReactNode, useId, useState} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop, Text} from 'react-native-svg';
import type {Tone} from '../../stylesheets/colors';
import {svgFont, useTheme} from '../../stylesheets/theme';

interface CanvasProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  height: number;
  children(width: number): ReactNode;
}

// Charts are mostly equally wide, so a new one need not wait to be measured.
let lastWidth = 0;
const remember = (width: number) => (lastWidth = width);

/** A picture as wide as its place, made of drawings and the captions over them. */
export const Picture = ({label, height, children}: CanvasProps) => {
  const [width, setWidth] = useState(lastWidth);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{height}}
      // A screen under another can measure as empty.
      onLayout={({nativeEvent}) =>
        setWidth(remember(nativeEvent.layout.width || width))
      }>
      {width > 0 && children(width)}
    </View>
  );
};

/** A picture that is one drawing. */
export const Canvas = ({label, height, children}: CanvasProps) => (
  <Picture label={label} height={height}>
    {width => (
      <Svg width={width} height={height}>
        {children(width)}
      </Svg>
    )}
  </Picture>
);

interface LabelProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  tone?: Tone;
  children: string;
}

export const Label = memo(
  ({x, y, anchor = 'middle', tone, children}: LabelProps) => {
    const {colors, fonts} = useTheme();
    return (
      <Text
        x={x}
        y={y + 4}
        textAnchor={anchor}
        fontSize={11}
        {...svgFont(tone ? fonts.medium : fonts.regular)}
        fill={colors[tone ?? 'muted']}>
        {children}
      </Text>
    );
  },
);

interface LineProps {
  d: string;
  tone: Tone;
  width?: number;
  dashed?: boolean;
}

export const Line = ({d, tone, width = 1, dashed}: LineProps) => {
  const {colors} = useTheme();
  return (
    <Path
      d={d}
      fill="none"
      stroke={colors[tone]}
      strokeWidth={width}
      strokeLinejoin="round"
      strokeDasharray={dashed ? '4 3' : undefined}
    />
  );
};

/** A dive profile, filled from pale at the surface to blue at depth. */
export const Water = ({d, width}: {d: string; width: number}) => {
  const {colors} = useTheme();
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.profileTop} />
          <Stop offset="1" stopColor={colors.profileBottom} />
        </LinearGradient>
      </Defs>
      <Path
        d={`${d}Z`}
        fill={`url(#${id})`}
        stroke={colors.label}
        strokeWidth={width}
        strokeLinejoin="round"
      />
    </>
  );
};
