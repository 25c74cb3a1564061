import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Text} from 'react-native-svg';
import {svgFont, useTheme} from '../stylesheets/theme';
import {MARK} from './mark';

export const APP_NAME = 'Shotline';

export const Mark = ({color}: {color: string}) => (
  <>
    <Path
      d={MARK.line}
      fill="none"
      stroke={color}
      strokeWidth={MARK.lineWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
    <Circle {...MARK.buoy} fill={color} />
  </>
);

export const Logo = memo(() => {
  const {colors} = useTheme();
  const {logo} = colors;
  return (
    <View accessible role="img" aria-label={APP_NAME}>
      <Svg width={128} height={30} viewBox="0 0 136 32">
        <Mark color={logo} />
        <Text
          x={37}
          y={25}
          {...svgFont('Inter-Bold')}
          fontSize={23}
          fill={logo}>
          {APP_NAME}
        </Text>
      </Svg>
    </View>
  );
});
