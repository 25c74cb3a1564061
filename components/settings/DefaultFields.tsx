import {RANGES} from '../../models/limits';
import {type Settings, waterTypeField} from '../../models/settings';
import {Choice} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';

interface Props<Key extends keyof Settings> {
  value: Pick<Settings, Key>;
  onChange(change: Partial<Pick<Settings, Key>>): void;
}

// Settings holds the defaults for these, and each dive its own.

export const RateFields = (props: Props<'descentRate' | 'ascentRate'>) => (
  <NumberFields
    ranges={{descentRate: RANGES.rate, ascentRate: RANGES.rate}}
    {...props}
  />
);

export const WaterChoice = ({value, onChange}: Props<'waterType'>) => {
  const {t} = useLocale();
  return (
    <Choice
      label={t('options.water')}
      options={waterTypeField.options.map(type => ({
        value: type,
        label: t(`options.${type}`),
      }))}
      value={value.waterType}
      onChange={waterType => onChange({waterType})}
    />
  );
};
