import {View} from 'react-native';
import type {Tone} from '../../stylesheets/colors';
import {themedStyles, useTheme} from '../../stylesheets/theme';

/** A bar filled to `share` (0 to 1). The figure that it shows stands beside it. */
export const Meter = ({share, tone}: {share: number; tone: Tone}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const fill = {
    width: `${Math.min(1, share) * 100}%` as const,
    backgroundColor: colors[tone],
  };
  return (
    <View style={styles.track} aria-hidden>
      <View style={[styles.track, fill]} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {height: 7, borderRadius: 4, backgroundColor: colors.badge},
}));
