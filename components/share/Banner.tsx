import {View} from 'react-native';
import {Logo} from '../../assets/Logo';
import {layout} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';

/** The blue head of a picture. */
export const Banner = ({date}: {date: string}) => {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.band, styles.banner]}>
      <Logo />
      <Text
        kind="small"
        bold
        tone="onBrand"
        style={[layout.fill, layout.right]}>
        {date}
      </Text>
    </View>
  );
};

export const SafetyBand = () => {
  const styles = useStyles();
  const {t} = useLocale();
  return (
    <Text kind="caption" style={styles.band}>
      {t('safety.text')}
    </Text>
  );
};

const useStyles = themedStyles(colors => ({
  band: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.badge,
  },
  banner: {backgroundColor: colors.brand},
}));
