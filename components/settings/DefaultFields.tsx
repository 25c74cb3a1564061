import type {UnitSystem} from '../../format/units';
import {RANGES} from '../../models/limits';
import {
  type Settings,
  settingsSchema,
  waterTypeField,
} from '../../models/settings';
import {Choice} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {lastStopName} from '../plan/names';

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

export const LimitFields = (props: Props<'ppO2Bottom' | 'ppO2Deco'>) => (
  <NumberFields
    ranges={{ppO2Bottom: RANGES.ppO2, ppO2Deco: RANGES.ppO2}}
    {...props}
  />
);

interface LastStopProps extends Pick<Props<'lastStopM'>, 'onChange'> {
  /** Of the stops, which need not be the user's. */
  units: UnitSystem;
  value: Settings['lastStopM'];
}

export const LastStopChoice = ({units, value, onChange}: LastStopProps) => {
  const locale = useLocale();
  return (
    <Choice
      label={locale.t('settings.lastStop')}
      options={[...settingsSchema.shape.lastStopM.values].map(lastStopM => ({
        value: lastStopM,
        label: lastStopName(locale, units, lastStopM),
      }))}
      value={value}
      onChange={lastStopM => onChange({lastStopM})}
    />
  );
};

export const WaterChoice = ({
  value,
  hint,
  onChange,
}: Props<'waterType'> & {hint?: string}) => {
  const {t} = useLocale();
  return (
    <Choice
      label={t('options.water')}
      options={waterTypeField.options.map(type => ({
        value: type,
        label: t(`options.${type}`),
      }))}
      hint={hint}
      value={value.waterType}
      onChange={waterType => onChange({waterType})}
    />
  );
};
