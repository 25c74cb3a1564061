import {StyleSheet, View} from 'react-native';
import type {Kit} from '../../models/kit';
import type {Level} from '../../models/levels';
import {ALTITUDE_FROM_M} from '../../models/trip';
import {useDiveTrip} from '../../state/open-dive';
import {useRules} from '../../stylesheets/layout';
import {GAP, GUTTER} from '../../stylesheets/metrics';
import {Aside} from '../generic/Aside';
import {type Locale, useLocale} from '../generic/locale';
import {Opener} from '../generic/Opener';
import {fractionsName} from '../plan/gas-names';
import {TeamOpener} from '../team';
import {useEditing} from './editing';
import type {SheetName} from './fault';
import {OptionsOpener} from './OptionsOpener';

/** Their number, and all of them that the pinned fields do not show. */
const levelsText = (locale: Locale, levels: Level[], kit: Kit) => {
  const {t, f} = locale;
  const details = levels.map(({depthM, timeMin, isResting, gasIds}, index) => {
    const gas = kit.gases.find(({id}) => id === gasIds[kit.diverId]);
    return [
      index > 0 &&
        depthM + timeMin > 0 &&
        `${f.depth(depthM)} ${f.minutes(timeMin)}`,
      gas && !kit.rebreather && fractionsName(locale, gas),
      isResting && t('levels.isResting'),
    ]
      .filter(Boolean)
      .join(' ');
  });
  return [levels.length, ...details].filter(Boolean).join(f.dot);
};

/** The one line from which levels, team and options open. */
export const OpenerLine = ({onOpen}: {onOpen(sheet: SheetName): void}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const rules = useRules();
  const editing = useEditing();
  const elevationM = useDiveTrip()?.trip.elevationM ?? 0;
  if (!editing) {
    return null;
  }
  const {dive, kit, changeOptions} = editing;
  const levels = levelsText(locale, dive.levels, kit);
  const isSaltLake =
    elevationM > ALTITUDE_FROM_M && dive.options.waterType === 'salt';
  return (
    <View style={[styles.block, rules.below]}>
      <View style={styles.line}>
        <View style={styles.opener}>
          <Opener
            label={t('levels.title')}
            value={levels}
            onPress={() => onOpen('levels')}
          />
        </View>
        <TeamOpener />
        <OptionsOpener
          options={dive.options}
          diverId={kit.diverId}
          sacBottom={kit.sacBottom}
          sacDeco={kit.sacDeco}
          maxEndM={kit.maxEndM}
          onPress={() => onOpen('options')}
        />
      </View>
      {isSaltLake && (
        <View style={styles.aside}>
          <Aside
            text={t('dive.saltAtAltitude', {
              elevation: f.elevation(elevationM),
            })}
            label={t('dive.useFresh')}
            onPress={() => changeOptions({waterType: 'fresh'})}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  block: {marginHorizontal: -GUTTER, paddingHorizontal: GUTTER},
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: 8,
    alignItems: 'center',
    marginBottom: -4,
  },
  opener: {maxWidth: '100%'},
  aside: {paddingVertical: GAP},
});
