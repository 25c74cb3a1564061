import {themedStyles} from '../../stylesheets/theme';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';

/** With units, since it stands among clock times. `minutes` is null before a fixed time, if the dive before has no plan. */
export const SurfaceInterval = ({minutes}: {minutes: number | null}) => {
  const styles = useStyles();
  const {t, f} = useLocale();
  return (
    <Text kind="small" tone="muted" style={styles.band}>
      {`${t('dive.interval')} `}
      <Text kind="small" bold>
        {minutes === null ? '–' : f.duration(Math.max(0, Math.round(minutes)))}
      </Text>
    </Text>
  );
};

const useStyles = themedStyles(colors => ({
  band: {padding: 6, textAlign: 'center', backgroundColor: colors.badge},
}));
