import {memo} from 'react';
import Svg, {G, Rect} from 'react-native-svg';
import type {Tone} from '../stylesheets/colors';
import {useTheme} from '../stylesheets/theme';

/** No single cylinder is larger, so anything above is drawn as a twinset. */
const LARGEST_SINGLE_L = 20;

export const CylinderPicture = memo(
  ({tone, volumeL}: {tone: Tone; volumeL: number}) => {
    const {colors} = useTheme();
    return (
      <Svg width={36} height={56} aria-hidden>
        {(volumeL > LARGEST_SINGLE_L ? [0, 19] : [9.5]).map(x => (
          <G key={x}>
            <Rect
              x={x + 6}
              y={2}
              width={5}
              height={9}
              rx={1}
              fill={colors.outline}
            />
            <Rect
              x={x + 3.5}
              y={0}
              width={10}
              height={4}
              rx={2}
              fill={colors.outline}
            />
            <Rect
              x={x}
              y={9}
              width={17}
              height={47}
              rx={8}
              fill={colors[tone === 'label' ? 'brand' : tone]}
            />
          </G>
        ))}
      </Svg>
    );
  },
);
