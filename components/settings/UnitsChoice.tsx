import {UNIT_SYSTEMS, type UnitSystem} from '../../format/units';
import {Choice} from '../generic/Choice';
import {useLocale} from '../generic/locale';

export const UnitsChoice = (props: {
  value: UnitSystem;
  onChange(units: UnitSystem): void;
}) => {
  const {t} = useLocale();
  return (
    <Choice
      label={t('settings.units')}
      options={UNIT_SYSTEMS.map(value => ({
        value,
        label: t(`settings.${value}`),
      }))}
      {...props}
    />
  );
};
