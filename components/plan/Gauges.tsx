import {StyleSheet, View} from 'react-native';
import {CylinderPicture} from '../../assets/CylinderPicture';
import {Icon} from '../../assets/icons';
import type {CylinderUse} from '../../engine';
import {layout, useRules} from '../../stylesheets/layout';
import {Amount, Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {gasTone} from './gas-names';
import {Gauge} from './Gauge';
import {gaugeText} from './gauge-text';

interface RowProps {
  use: CylinderUse;
  all: CylinderUse[];
  isFirst: boolean;
}

const CylinderRow = ({use, all, isFirst}: RowProps) => {
  const locale = useLocale();
  const {t} = locale;
  const rules = useRules();
  const {
    name,
    about,
    start,
    end,
    shareLeft,
    tone,
    marks,
    uses,
    available,
    remarks,
  } = gaugeText(locale, use, all);
  const {hasDanger} = use;
  const {volumeL, rig} = use.cylinder;
  return (
    <View accessible style={[styles.row, !isFirst && rules.above]}>
      <CylinderPicture tone={gasTone(use.gas)} volumeL={volumeL} rig={rig} />
      <View style={styles.body}>
        <View style={styles.head}>
          <Text bold style={layout.shrink}>
            {name}
            <Text kind="small" tone="muted">{` ${about}`}</Text>
          </Text>
          <View
            accessible
            role="group"
            aria-label={`${t('supply.start')} ${start}, ${t(
              'supply.end',
            )} ${end}`}
            style={styles.pressures}>
            {hasDanger && <Icon name="danger" tone="danger" size={16} />}
            <Amount>{start}</Amount>
            <Icon name="arrowRight" tone="text" size={16} />
            <Amount tone={hasDanger ? 'danger' : undefined}>{end}</Amount>
          </View>
        </View>
        <Gauge share={shareLeft} tone={tone} marks={marks} />
        <View style={layout.pairs}>
          <Pair label={t('supply.uses')} value={uses} />
          {available !== null && (
            <Pair label={t('supply.available')} value={available} />
          )}
        </View>
        {remarks !== '' && (
          <Text kind="caption" tone="muted">
            {remarks}
          </Text>
        )}
      </View>
    </View>
  );
};

interface Props {
  title: string;
  /** Those to show, out of `all` that the diver carries. */
  cylinders: CylinderUse[];
  all: CylinderUse[];
}

/** Each cylinder as one gauge from its start to its end pressure. */
export const Gauges = ({title, cylinders, all}: Props) =>
  cylinders.length > 0 && (
    <View>
      <Text kind="heading">{title}</Text>
      {cylinders.map((use, index) => (
        <CylinderRow key={index} use={use} all={all} isFirst={index === 0} />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8, paddingVertical: 10},
  body: {flex: 1, gap: 3},
  head: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  pressures: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginLeft: 'auto',
  },
});
