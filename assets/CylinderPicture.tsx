import Svg, {G, Rect} from 'react-native-svg';
import type {Tone} from '../stylesheets/colors';
import {useTheme} from '../stylesheets/theme';

const WIDTH = 36;
const HEIGHT = 56;
/** Smaller cylinders are drawn shorter. */
const FULL_HEIGHT_L = 10;

/** A twinset stands close under its manifold, and a sidemount pair apart. */
const RIGS = {
  single: {width: 17, centres: [18]},
  twin: {width: 17, centres: [9, 27]},
  sidemount: {width: 14, centres: [7, 29]},
};

interface Props {
  tone: Tone;
  /** Of one cylinder, also in a pair. */
  volumeL: number;
  rig?: keyof typeof RIGS;
}

export const CylinderPicture = ({tone, volumeL, rig = 'single'}: Props) => {
  const {colors} = useTheme();
  const {width, centres} = RIGS[rig];
  const top =
    volumeL < FULL_HEIGHT_L ? 2 * (FULL_HEIGHT_L - Math.max(0, volumeL)) : 0;
  return (
    <Svg width={WIDTH} height={HEIGHT} fill={colors.outline} aria-hidden>
      {rig === 'twin' && <Rect x={9} y={top + 1} width={18} height={3} />}
      {centres.map(x => (
        <G key={x}>
          <Rect x={x - 2.5} y={top + 2} width={5} height={9} rx={1} />
          <Rect x={x - 5} y={top} width={10} height={4} rx={2} />
          <Rect
            x={x - width / 2}
            y={top + 9}
            width={width}
            height={HEIGHT - top - 9}
            rx={width / 2}
            fill={colors[tone === 'label' ? 'brand' : tone]}
          />
        </G>
      ))}
    </Svg>
  );
};
