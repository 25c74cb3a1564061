import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  endMin,
  highestLimitBar,
  lastLevelIndex,
  type PlannedDive,
  readingAt,
  type Surfaced,
  waterAt,
} from '../../engine';
import {roundUp} from '../../format/rounding';
import {layout} from '../../stylesheets/layout';
import {ProfileChart} from '../chart/ProfileChart';
import {Scrubber} from '../chart/Scrubber';
import {IconButton} from '../generic/Button';
import {Fold} from '../generic/Fold';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {BarsKey} from './BarsKey';
import {CompartmentBars} from './CompartmentBars';
import {CompartmentTable} from './CompartmentTable';
import {HeatMap} from './HeatMap';
import {ReadOut} from './ReadOut';

/** The header, title, figures, key and gaps, which share the screen with the pictures. */
const TEXT_HEIGHT = 232;

/** What is left of one screen for the three pictures, within what stays legible. */
const usePicturesHeight = () => {
  const {height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  return Math.min(540, Math.max(280, height - top - bottom - TEXT_HEIGHT));
};

interface Props {
  title: string;
  tripDive: PlannedDive;
  plan: Surfaced;
}

/** The profile, its heat map and the compartments, read minute by minute. */
export const TissueLoading = ({title, tripDive, plan}: Props) => {
  const {t} = useLocale();
  const height = usePicturesHeight();
  const {segments, totalRunTimeMin: totalMin} = plan;
  const [timeMin, setTimeMin] = useState(
    endMin(segments[lastLevelIndex(segments)]),
  );
  const reading = readingAt(tripDive, plan, timeMin);
  return (
    <View style={styles.page}>
      <View>
        <View style={layout.row}>
          <Text kind="heading" aria-level={1} style={layout.fill}>
            {title}
          </Text>
          <IconButton
            icon="back"
            label={t('tissues.earlier')}
            disabled={timeMin === 0}
            onPress={() => setTimeMin(roundUp(timeMin) - 1)}
          />
          <IconButton
            icon="forward"
            label={t('tissues.later')}
            disabled={timeMin === totalMin}
            onPress={() => setTimeMin(Math.min(totalMin, roundUp(timeMin) + 1))}
          />
        </View>
        <Scrubber
          totalMin={totalMin}
          timeMin={timeMin}
          onDrag={setTimeMin}
          onTap={setTimeMin}>
          <ProfileChart
            tripDive={tripDive}
            plan={plan}
            height={Math.round(height * 0.37)}
          />
          <HeatMap
            tripDive={tripDive}
            plan={plan}
            height={Math.round(height * 0.19)}
          />
        </Scrubber>
      </View>
      <ReadOut reading={reading} />
      <CompartmentBars
        moment={reading}
        height={Math.round(height * 0.44)}
        topBar={highestLimitBar(segments, waterAt(tripDive))}
      />
      <BarsKey
        hasHelium={segments.some(({after}) =>
          after.pHe.some(bar => bar >= 0.005),
        )}
      />
      <Text kind="small" tone="muted">
        {t('tissues.hint')}
      </Text>
      <Fold title={t('tissues.table')}>
        <CompartmentTable moment={reading} />
      </Fold>
    </View>
  );
};

const styles = StyleSheet.create({page: {gap: 8}});
