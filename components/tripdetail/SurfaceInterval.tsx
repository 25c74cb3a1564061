import {themedStyles} from '../../stylesheets/theme';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';

export const SurfaceInterval = ({minutes}: {minutes: number}) => {
  const styles = useStyles();
  const {t, f} = useLocale();
  return (
    <Text kind="small" tone="muted" style={styles.band}>
      {`${t('dive.interval')} `}
      <Text kind="small" bold>
        {f.interval(Math.max(0, Math.round(minutes)))}
      </Text>
    </Text>
  );
};

const useStyles = themedStyles(colors => ({
  band: {padding: 6, textAlign: 'center', backgroundColor: colors.badge},
}));
