import {StyleSheet, View} from 'react-native';
import type {TripDive} from '../../engine';
import {deepestM} from '../../models/levels';
import {layout, useRules} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {diveName} from '../plan/names';
import {bottomTimeText} from '../plan/plan-text';
import {slatedOn} from './contents';

interface Props {
  tripDives: TripDive[];
  diverId: string | null;
}

/** The dives to print, and which of them lack a slate. */
export const DiveList = ({tripDives, diverId}: Props) => {
  const rules = useRules();
  const locale = useLocale();
  const {t, f} = locale;
  return (
    <View style={rules.above}>
      {tripDives.map(tripDive => {
        const {id, dive, startMin} = tripDive;
        const wanted = dive?.team.filter(kit =>
          [null, kit.diverId].includes(diverId),
        ).length;
        return (
          wanted !== 0 && (
            <View key={id} accessible style={[styles.dive, rules.below]}>
              <View style={layout.row}>
                <Text kind="small" tone="muted">
                  {f.clock(startMin)}
                </Text>
                <Text bold style={layout.fill}>
                  {diveName(locale, tripDive)}
                </Text>
                {dive && (
                  <Text kind="small" style={layout.shrink}>
                    {f.depth(deepestM(dive)) +
                      f.dot +
                      bottomTimeText(locale, dive)}
                  </Text>
                )}
              </View>
              {slatedOn(tripDive, diverId).length !== wanted && (
                <Flag kind="danger" title={t('pdf.noPlan')} />
              )}
            </View>
          )
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({dive: {paddingVertical: 8}});
