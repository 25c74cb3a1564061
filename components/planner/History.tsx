import {StyleSheet, View} from 'react-native';
import type {PlannedDive} from '../../engine';
import {setPartIn} from '../../state/edits/trips';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {TextButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';
import {
  type Assumption,
  assumptionsAbout,
  countedLines,
} from '../plan/history-text';
import {diverName} from '../plan/names';
import {HigherSite} from './HigherSite';

const CORRECTIONS = [
  {part: 'assumed', key: 'history.useAssumed'},
  {part: 'ownGases', key: 'history.useOwnGases'},
  {part: 'satOut', key: 'history.useSatOut'},
] as const;

/** A correction belongs to the earlier dives, so it is saved at once. */
const AssumptionNote = ({kits, part, diveIds, text}: Assumption) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const {save, notice} = useSave();
  return (
    <>
      <Note kind="info" text={text}>
        {kits.map(kit => {
          const name = diverName(locale, divers, kit.diverId);
          return (
            <View key={kit.diverId}>
              {kits.length > 1 && (
                <Text kind="small" bold style={styles.name}>
                  {name}
                </Text>
              )}
              <View style={[layout.pairs, styles.corrections]}>
                {CORRECTIONS.filter(each => each.part !== part).map(each => (
                  <TextButton
                    key={each.part}
                    label={t(each.key)}
                    spoken={t('common.labelled', {
                      label: name,
                      value: t(each.key),
                    })}
                    onPress={() => save(setPartIn(diveIds, each.part, kit))}
                  />
                ))}
              </View>
            </View>
          );
        })}
      </Note>
      {notice && <Note announce {...notice} />}
    </>
  );
};

/** Which other trips the plan counts, and what it assumes of each diver's earlier dives. */
export const History = ({tripDive}: {tripDive: PlannedDive}) => {
  const divers = useDivers();
  const locale = useLocale();
  const counted = countedLines(locale, tripDive).join('\n');
  return (
    <>
      {counted !== '' && <Note kind="info" text={counted} />}
      {counted !== '' && <HigherSite tripDive={tripDive} />}
      {assumptionsAbout(locale, divers, tripDive).map(each => (
        <AssumptionNote key={each.kits[0].diverId + each.part} {...each} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  name: {marginTop: 6, marginBottom: -8},
  corrections: {columnGap: 20},
});
