import {View} from 'react-native';
import type {Blend, Order} from '../../engine';
import type {Tone} from '../../stylesheets/colors';
import {GAP, RADIUS} from '../../stylesheets/metrics';
import {themedStyles, useTheme} from '../../stylesheets/theme';
import {Amount, Figures} from '../generic/Figures';
import {type Locale, useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {fractionsName} from '../plan/gas-names';
import {analysisText, gaugeText} from './blend-text';

type Possible = Extract<Blend, {kind: 'steps'}>;

/** The steps that move the gauge. */
const stepsOf = (locale: Locale, order: Order, result: Possible) => {
  const {t} = locale;
  const gas = fractionsName(locale, order.topUp);
  const steps: [label: string, tone: Tone, toBar: number][] = [
    [t('blender.drainTo'), 'caution', result.drainToBar ?? order.start.bar],
    [t('blender.heliumTo'), 'good', result.heliumToBar],
    [t('blender.oxygenTo'), 'oxygen', result.oxygenToBar],
    [t('blender.topUpTo', {gas}), 'label', order.wanted.bar],
  ];
  return steps.flatMap(([label, tone, toBar], index) => {
    const fromBar = index ? steps[index - 1][2] : order.start.bar;
    const gauge = gaugeText(locale, toBar);
    return gauge === gaugeText(locale, fromBar)
      ? []
      : {label, tone, gauge, addedBar: Math.max(0, toBar - fromBar)};
  });
};

const Recipe = ({order, result}: {order: Order; result: Possible}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const locale = useLocale();
  const {t} = locale;
  const steps = stepsOf(locale, order, result);
  const mix = analysisText(locale, result.mix);
  return (
    <>
      {mix === analysisText(locale, order.wanted.mix) ? (
        <Text kind="caption" tone="muted">
          {steps.length
            ? t('blender.order', {gas: fractionsName(locale, order.wanted.mix)})
            : t('blender.ready')}
        </Text>
      ) : (
        <Flag kind="caution" title={t('blender.nearest', {mix})} />
      )}
      <Figures>
        {steps.map(({label, tone, gauge}, index) => (
          <View key={tone} accessible>
            <Text kind="caption" bold tone={tone}>
              {`${index + 1}. ${label}`}
            </Text>
            <Amount kind="figure">{gauge}</Amount>
          </View>
        ))}
      </Figures>
      <View style={styles.layers}>
        <View style={{flexGrow: result.drainToBar ?? order.start.bar}} />
        {steps.map(({tone, addedBar}) => (
          <View
            key={tone}
            style={{flexGrow: addedBar, backgroundColor: colors[tone]}}
          />
        ))}
      </View>
    </>
  );
};

/** The answer, or why there is none. `result` is null while a field is invalid. */
export const Steps = ({
  order,
  result,
}: {
  order: Order;
  result: Blend | null;
}) => {
  const styles = useStyles();
  const {t} = useLocale();
  return (
    <View testID="blend" style={styles.answer}>
      {result?.kind === 'steps' ? (
        <Recipe order={order} result={result} />
      ) : (
        <View>
          <Flag
            kind="danger"
            title={t(result ? 'blender.impossible' : 'plan.checkInput')}
          />
          <Text kind="small">
            {t(`blender.${result?.obstacle ?? 'invalid'}`)}
          </Text>
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  answer: {
    // Retyping a number must not move the fields below.
    minHeight: 106,
    justifyContent: 'center',
    gap: 6,
    padding: GAP,
    borderRadius: RADIUS,
    backgroundColor: colors.badge,
  },
  layers: {
    flexDirection: 'row',
    height: 10,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.outline,
  },
}));
