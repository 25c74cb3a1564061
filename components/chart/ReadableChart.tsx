import {useState} from 'react';
import {View} from 'react-native';
import {Icon} from '../../assets/icons';
import {type PlannedDive, readingAt, type Surfaced} from '../../engine';
import {useDiveIds} from '../../state/open-dive';
import {RADIUS, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {useRoutes} from '../routes';
import {ProfileChart} from './ProfileChart';
import {readingText} from './reading-text';
import {MARGIN} from './scale';
import {Scrubber} from './Scrubber';

interface Subject {
  tripDive: PlannedDive;
  plan: Surfaced;
}

/** Stands on the half of the chart that the finger is not on. */
const ReadOut = ({tripDive, plan, timeMin}: Subject & {timeMin: number}) => {
  const styles = useStyles();
  const locale = useLocale();
  const {f} = locale;
  const reading = readingAt(tripDive, plan, timeMin);
  const isLate = timeMin > plan.totalRunTimeMin / 2;
  return (
    <View
      accessible
      testID="read-out"
      style={[styles.readOut, isLate ? styles.left : styles.right]}>
      <Text kind="caption" bold>
        {`${f.time(timeMin)}${f.dot}${f.depthFelt(reading.depthM)}`}
      </Text>
      {Object.entries(readingText(locale, reading)).map(
        ([key, [label, value]]) => (
          <Text key={key} kind="caption" tone="label">
            {`${label} `}
            <Text kind="caption">{value}</Text>
          </Text>
        ),
      )}
    </View>
  );
};

/** The planner's chart. A drag reads it until the plan changes, and a tap opens the tissues. */
export const ReadableChart = ({
  tripDive,
  plan,
  member,
  height,
}: Subject & {member: number; height: number}) => {
  const styles = useStyles();
  const {t} = useLocale();
  const navigation = useRoutes();
  const ids = useDiveIds();
  const [read, setRead] = useState<{plan: Surfaced; timeMin: number}>();
  const timeMin = read?.plan === plan ? read.timeMin : null;
  const open = () => navigation.navigate('Tissues', {...ids, member});
  return (
    <View>
      <Scrubber
        totalMin={plan.totalRunTimeMin}
        timeMin={timeMin}
        onDrag={minute => setRead({plan, timeMin: minute})}
        onTap={open}>
        <ProfileChart tripDive={tripDive} plan={plan} height={height} />
      </Scrubber>
      <Touchable
        aria-label={t('tissues.open')}
        style={styles.expand}
        onPress={open}>
        <Icon name="expand" size={16} />
      </Touchable>
      {timeMin !== null && (
        <ReadOut tripDive={tripDive} plan={plan} timeMin={timeMin} />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  expand: {
    position: 'absolute',
    right: 0,
    bottom: MARGIN.bottom,
    width: TARGET,
    height: TARGET,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 2,
  },
  readOut: {
    position: 'absolute',
    bottom: MARGIN.bottom + 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  left: {left: 0},
  right: {right: 0},
}));
