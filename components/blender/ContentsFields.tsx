import {View} from 'react-native';
import type {Contents} from '../../engine';
import {isSameMix, type Mix} from '../../models/gas';
import {type Range, RANGES} from '../../models/limits';
import {mixProblems} from '../../models/rules';
import {STANDARD_MIXES} from '../../models/standards';
import {layout} from '../../stylesheets/layout';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {Picker} from '../generic/Picker';
import {errorsOf} from '../generic/problems';
import {Text} from '../generic/Text';
import {fractionsName} from '../plan/gas-names';

const FRACTIONS = ['o2Pct', 'hePct'] as const;

interface FractionProps {
  /** Tells the screen's three mixes apart for screen readers. */
  group: string;
  value: Mix;
  onChange(mix: Mix): void;
}

export const FractionFields = ({group, value, onChange}: FractionProps) => {
  const locale = useLocale();
  const errorOf = errorsOf(locale, mixProblems(value));
  return (
    <Fields>
      {FRACTIONS.map(key => (
        <NumberField
          key={key}
          group={group}
          label={locale.t(`fields.${key}`)}
          range={RANGES[key]}
          value={value[key]}
          error={errorOf(key)}
          onChange={pct => onChange({...value, [key]: pct})}
        />
      ))}
    </Fields>
  );
};

interface Props {
  title: string;
  range: Range;
  value: Contents;
  onChange(contents: Contents): void;
}

/** A mix, picked or typed, and its pressure. */
export const ContentsFields = ({title, range, value, onChange}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const standard = STANDARD_MIXES.findIndex(mix => isSameMix(mix, value.mix));
  return (
    <View style={layout.tightStack}>
      <Text kind="heading">{title}</Text>
      <Fields>
        <Picker
          group={title}
          label={t('table.gas')}
          placeholder={t('blender.other')}
          options={STANDARD_MIXES.map((mix, index) => ({
            value: String(index),
            label: fractionsName(locale, mix),
          }))}
          value={String(standard)}
          onChange={index =>
            onChange({...value, mix: STANDARD_MIXES[Number(index)]})
          }
        />
        <NumberField
          group={title}
          label={t('blender.pressure')}
          range={range}
          value={value.bar}
          onChange={bar => onChange({...value, bar})}
        />
      </Fields>
      <FractionFields
        group={title}
        value={value.mix}
        onChange={mix => onChange({...value, mix})}
      />
    </View>
  );
};
