import {View} from 'react-native';
import {blend, type Contents, type Order, toppedUp} from '../../engine';
import {isValidMix} from '../../models/gas';
import {isInRange, RANGES} from '../../models/limits';
import {AIR, defaultCylinder} from '../../models/standards';
import {layout} from '../../stylesheets/layout';
import {FormScroll} from '../generic/FormScroll';
import {KeepHeight} from '../generic/KeepHeight';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useForm} from '../generic/useForm';
import {fractionsName} from '../plan/gas-names';
import type {ScreenProps} from '../routes';
import {analysisText, gaugeText} from './blend-text';
import {ContentsFields, FractionFields} from './ContentsFields';
import {Steps} from './Steps';

export type BlenderParams = {start?: Contents; wanted: Contents} | undefined;

const EAN32 = {o2Pct: 32, hePct: 0};
const FROM_EMPTY = {...RANGES.pressureBar, min: 0};

export const BlenderScreen = ({route: {params}}: ScreenProps<'Blender'>) => {
  const locale = useLocale();
  const {t, f} = locale;
  const {value: order, change} = useForm<Order>({
    start: params?.start ?? {mix: AIR, bar: 0},
    wanted: params?.wanted ?? {
      mix: EAN32,
      bar: defaultCylinder(f.units).workingPressureBar,
    },
    topUp: AIR,
  });
  const {start, wanted, topUp} = order;
  const isValid =
    [start.mix, wanted.mix, topUp].every(isValidMix) &&
    isInRange(start.bar, FROM_EMPTY) &&
    isInRange(wanted.bar, RANGES.pressureBar);
  const result = isValid ? blend(order) : null;
  const plain = isValid && toppedUp(order);

  return (
    <Screen>
      <FormScroll
        header={
          <Text kind="title" style={layout.besideInput}>
            {t('blender.open')}
          </Text>
        }
        pinned={
          <KeepHeight isWaiting={result?.kind !== 'steps'}>
            <Steps order={order} result={result} />
          </KeepHeight>
        }>
        <ContentsFields
          title={t('blender.wanted')}
          range={RANGES.pressureBar}
          value={wanted}
          onChange={contents => change({wanted: contents})}
        />
        <ContentsFields
          title={t('blender.start')}
          range={FROM_EMPTY}
          value={start}
          onChange={contents => change({start: contents})}
        />
        <View style={layout.tightStack}>
          <Text kind="heading">{t('blender.topUp')}</Text>
          <FractionFields
            group={t('blender.topUp')}
            value={topUp}
            onChange={mix => change({topUp: mix})}
          />
          {plain && (
            <Text kind="small">
              {t('blender.plain', {
                gas: fractionsName(locale, topUp),
                pressure: gaugeText(locale, wanted.bar),
                mix: analysisText(locale, plain),
              })}
            </Text>
          )}
        </View>
        <Note
          kind="caution"
          title={t('blender.analyse')}
          text={t('blender.care', {
            temperature: t(`blender.temperature.${f.units}`),
          })}
        />
      </FormScroll>
    </Screen>
  );
};
