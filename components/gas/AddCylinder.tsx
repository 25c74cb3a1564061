import {type CarriedCylinder, filled} from '../../models/gas';
import {LIMITS} from '../../models/limits';
import {bottomStage} from '../../models/standards';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';

interface Props {
  cylinders: CarriedCylinder[];
  isStage: boolean;
  onAdd(cylinder: CarriedCylinder): void;
}

export const AddCylinder = ({cylinders, isStage, onAdd}: Props) => {
  const {t, f} = useLocale();
  const last = cylinders[cylinders.length - 1];
  const isFirstStage = isStage && cylinders.length === 1;
  return (
    cylinders.length < LIMITS.cylindersOfMix && (
      <LinkButton
        icon="plus"
        label={t(isStage ? 'cylinder.addStage' : 'cylinder.add')}
        onPress={() =>
          onAdd(isFirstStage ? filled(bottomStage(f.units)) : last)
        }
      />
    )
  );
};
