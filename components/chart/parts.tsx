import {type ReactNode, useId, useState} from 'react';
import {View} from 'react-native';
import {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import type {Tone} from '../../stylesheets/colors';
import {useTheme} from '../../stylesheets/theme';

interface PictureProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  height: number;
  children(width: number): ReactNode;
}

// Charts are mostly equally wide, so a new one need not wait to be measured.
let lastWidth = 0;
const remember = (width: number) => (lastWidth = width);

/** A picture as wide as its place, made of drawings and the captions over them. */
export const Picture = ({label, height, children}: PictureProps) => {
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
