import {UNIT_SYSTEMS, type UnitSystem} from '../../format/units';
import {Choice} from '../generic/Choice';
import {useWords} from '../generic/words';

export const UnitsChoice = (props: {
  value: UnitSystem;
  onChange(units: UnitSystem): void;
}) => {
  const {t} = useWords();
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
