import {View} from 'react-native';
import {Icon} from '../../assets/icons';
import type {Dive} from '../../models/dive';
import {deepestM} from '../../models/levels';
import {quickPlanIds, useQuickDive} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {GAP, RADIUS} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import type {Point} from '../chart/scale';
import {Thumbnail} from '../chart/Thumbnail';
import {type Locale, useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {fractionsName} from '../plan/gas-names';
import {bottomTimeText} from '../plan/plan-text';
import {useRoutes} from '../routes';

/** Only a sign: the plan itself depends on when it is opened. */
const OUTLINE: Point[] = [
  [0, 0],
  [0.05, 1],
  [0.9, 1],
  [1, 0],
];

const inputsText = (locale: Locale, dive: Dive) =>
  [
    locale.f.depth(deepestM(dive)),
    bottomTimeText(locale, dive),
    ...dive.team[0].gases.map(gas => fractionsName(locale, gas)),
  ].join(locale.f.dot);

/** The home screen's way into the quick plan, with the inputs that it remembers. */
export const QuickPlanRow = () => {
  const locale = useLocale();
  const {t} = locale;
  const styles = useStyles();
  const navigation = useRoutes();
  const dive = useQuickDive();
  return (
    <Touchable
      style={[layout.row, styles.row]}
      onPress={() => navigation.navigate('Planner', quickPlanIds())}>
      <Thumbnail outline={OUTLINE} />
      <View style={layout.fill}>
        <Text bold>{t('quickPlan.title')}</Text>
        <Text kind="small">{inputsText(locale, dive)}</Text>
        <Text kind="small" tone="muted">
          {t('quickPlan.noTrip')}
        </Text>
      </View>
      <Icon name="forward" size={16} />
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    gap: GAP,
    paddingHorizontal: GAP,
    paddingVertical: 10,
    borderRadius: RADIUS,
    backgroundColor: colors.badge,
  },
}));
