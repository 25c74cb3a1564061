import {View} from 'react-native';
import {
  type Bailout,
  cnsLimitPassed,
  hasPlan,
  type Surfaced,
} from '../../engine';
import {layout} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {SideBySide} from '../sidebyside';
import {loopColumns} from './table-text';

export const LoopTable = ({
  plan,
  bailout,
}: {
  plan: Surfaced;
  bailout: Bailout;
}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const cnsOf = (each: Surfaced | Bailout) => ({
    text: hasPlan(each) ? f.load(each.cnsPct) : '–',
    tone: cnsLimitPassed(each.cnsPct) ? ('caution' as const) : undefined,
  });
  return (
    <View style={layout.tightStack}>
      <SideBySide
        label={t('table.title')}
        columns={loopColumns(locale, plan, bailout)}
        totals={[{label: t('plan.cns'), values: [plan, bailout].map(cnsOf)}]}
      />
      <Text kind="caption" tone="muted">
        {t('sideBySide.key')}
      </Text>
    </View>
  );
};
