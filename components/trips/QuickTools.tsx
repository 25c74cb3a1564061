import {StyleSheet, View} from 'react-native';
import {layout, useRules} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {useLocale} from '../generic/locale';
import {Opener} from '../generic/Opener';
import {QuickPlanRow} from '../planner/QuickPlanRow';
import {useRoutes} from '../routes';

/** What can be asked without a trip. */
export const QuickTools = () => {
  const {t} = useLocale();
  const rules = useRules();
  const navigation = useRoutes();
  return (
    <View style={[styles.tools, rules.below]}>
      <QuickPlanRow />
      <View style={[layout.pairs, layout.spread]}>
        <Opener
          label={t('noStop.title')}
          onPress={() => navigation.navigate('NoStop', {})}
        />
        <Opener
          label={t('blender.open')}
          onPress={() => navigation.navigate('Blender')}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tools: {paddingHorizontal: GUTTER, paddingTop: GUTTER},
});
