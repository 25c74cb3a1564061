import {View} from 'react-native';
import {roundDepthM} from '../../format/units';
import type {DiverProfile} from '../../models/diver';
import {RANGES} from '../../models/limits';
import {gradientProblems} from '../../models/rules';
import {COMMON_GRADIENTS} from '../../models/standards';
import {layout} from '../../stylesheets/layout';
import {Chip} from '../generic/Chip';
import {Field} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {OptionalNumbers} from '../generic/OptionalNumbers';
import {gradientsName} from '../plan/names';

interface Props<Key extends keyof DiverProfile> {
  value: Pick<DiverProfile, Key>;
  onChange(change: Partial<Pick<DiverProfile, Key>>): void;
}

// A profile and a dive edit these in the same way.

export const GradientFields = (props: Props<'gfLow' | 'gfHigh'>) => (
  <NumberFields
    ranges={{gfLow: RANGES.gf, gfHigh: RANGES.gf}}
    problems={gradientProblems(props.value)}
    {...props}
  />
);

export const GradientPairs = ({value, onChange}: Props<'gfLow' | 'gfHigh'>) => {
  const {t} = useLocale();
  const label = t('divers.commonGradients');
  return (
    <Field isGroup label={label}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {COMMON_GRADIENTS.map(pair => (
          <Chip
            key={gradientsName(pair)}
            label={gradientsName(pair)}
            group={label}
            chosen={gradientsName(pair) === gradientsName(value)}
            onPress={() => onChange(pair)}
          />
        ))}
      </View>
    </Field>
  );
};

export const SacFields = (props: Props<'sacBottom' | 'sacDeco'>) => (
  <NumberFields
    ranges={{sacBottom: RANGES.sac, sacDeco: RANGES.sac}}
    {...props}
  />
);

export const EndLimitField = ({
  value: {maxEndM},
  onChange,
}: Props<'maxEndM'>) => {
  const {t, f} = useLocale();
  return (
    <OptionalNumbers
      label={t('divers.ownEndLimit')}
      ranges={{maxEndM: RANGES.maxEndM}}
      initial={{maxEndM: roundDepthM(f.units, 30, 100)}}
      value={maxEndM === null ? null : {maxEndM}}
      onChange={limit => onChange(limit ?? {maxEndM: null})}
    />
  );
};
