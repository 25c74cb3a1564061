import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {Tone} from '../stylesheets/colors';
import {useTheme} from '../stylesheets/theme';

/** Strokes on a 24 by 24 grid. */
const PATHS = {
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  up: 'M5 15l7-7 7 7',
  down: 'M5 9l7 7 7-7',
  plus: 'M12 6v12M6 12h12',
  minus: 'M6 12h12',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 13l4.5 4.5L19 7',
  more: 'M5 11.3v1.4h.6v-1.4zM11.7 11.3v1.4h.6v-1.4zM18.4 11.3v1.4h.6v-1.4z',
  grip: 'M5 9h14M5 15h14',
  diver:
    'M12 3.5a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM4 21c.5-4.5 3.5-6.5 8-6.5s7.5 2 8 6.5',
  settings: 'M3 8h18M3 16h18M9 4.5v7M15 12.5v7',
  export: 'M5 2.5h10l4 4v15H5zM12 17.5v-8M8.8 12.5L12 9.3l3.2 3.2',
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  copy: 'M9 9h11v11H9zM15 5.5V4H4v11h1.5',
  trash: 'M4 7h16M9 7V4h6v3M6.5 7l1 13h9l1-13',
  file: 'M6 3h8l4 4v14H6zM13.5 3.5v4h4',
  expand: 'M14 4h6v6M20 4l-6 6M10 20H4v-6M4 20l6-6',
  share: 'M5 12v8h14v-8M12 15V3.5M8 7.5l4-4 4 4',
  import: 'M5 12v8h14v-8M12 3.5V15M8 11l4 4 4-4',
  arrowRight: 'M4 12h16M14 6l6 6-6 6',
  undo: 'M9 4L4 9l5 5M4 9h10.5a5.5 5.5 0 0 1 0 11H10',
  swap: 'M4 8h15M15 4l4 4-4 4M20 16H5M9 12l-4 4 4 4',
  print: 'M7 8V3h10v5M7 17H3V8h18v9h-4M7 13h10v8H7z',
  table: 'M3 4h18v16H3zM3 9.5h18M3 14.8h18M9.5 4v16',
  calendar: 'M4 5.5h16V21H4zM4 10.5h16M8 3v4M16 3v4',
  star: 'M12 3l2.8 5.8 6.2.9-4.5 4.4 1.1 6.3-5.6-3-5.6 3 1.1-6.3L3 9.7l6.2-.9z',
  cylinder: 'M8 21.5V11a4 4 0 0 1 8 0v10.5zM12 7V2.5M9.5 2.5h5M8 13h8',
  loop: 'M4.2 10A8 8 0 0 1 19 8M19.5 3.5V8H15M19.8 14A8 8 0 0 1 5 16M4.5 20.5V16H9',
  danger: 'M12 3.5L22 20.5H2zM12 10v4.5M12 17.4v.1',
  caution: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5v5.5M12 16.4v.1',
  info: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 11v5.5M12 7.5v.1',
};

export type IconName = keyof typeof PATHS;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(({name, tone = 'label', size = 22}: Props) => {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
