import {SEA_LEVEL_BAR, waterOf} from '../../engine';
import {type Cylinder, type GasMix, gasMixSchema} from '../../models/gas';
import {LinkButton} from '../generic/Button';
import {Check} from '../generic/Choice';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {TextField} from '../generic/TextField';
import {useForm} from '../generic/useForm';
import {CylinderFields} from './CylinderFields';
import {MixFields} from './MixFields';

const SEA = waterOf(SEA_LEVEL_BAR, 'salt');

interface Props {
  mix: GasMix;
  diverCylinder: Cylinder;
  /** Whether new dives take it as their bottom gas. */
  isDefault: boolean;
  onSave(mix: GasMix, isDefault: boolean): void;
  /** Left out for a new mix. */
  onRemove?(): void;
  onClose(): void;
}

/** The gas editor for a mix in a diver's profile. */
export const ProfileGasSheet = ({
  mix,
  diverCylinder,
  isDefault,
  onSave,
  onRemove,
  onClose,
}: Props) => {
  const {t} = useLocale();
  const {
    value: {isFirst, ...value},
    change,
    isEdited,
  } = useForm({...mix, isFirst: isDefault || !onRemove});
  const isDeco = value.role === 'deco';
  const result = {...value, cylinders: isDeco ? value.cylinders : []};
  return (
    <EditorSheet
      title={t(onRemove ? 'gas.edit' : 'gas.add')}
      isEdited={isEdited}
      canSave={gasMixSchema.safeParse(result).success}
      onSave={() => onSave(result, isFirst && !isDeco)}
      onClose={onClose}>
      <MixFields
        mix={value}
        roles={['bottom', 'deco']}
        water={SEA}
        onChange={change}
        onStandard={change}
      />
      {!isDeco && !isDefault && (
        <Check
          label={t('gas.asDefault')}
          value={isFirst}
          onChange={ticked => change({isFirst: ticked})}
        />
      )}
      {isDeco && (
        <Check
          label={t('gas.ownCylinder')}
          value={value.cylinders.length > 0}
          onChange={isOwn => change({cylinders: isOwn ? [diverCylinder] : []})}
        />
      )}
      {result.cylinders[0] && (
        <CylinderFields
          value={result.cylinders[0]}
          onChange={cylinder => change({cylinders: [cylinder]})}
        />
      )}
      <TextField
        label={t('gas.name')}
        value={value.name}
        onChange={name => change({name})}
      />
      {onRemove && (
        <LinkButton
          icon="trash"
          tone="danger"
          label={t('gas.delete')}
          onPress={onRemove}
        />
      )}
    </EditorSheet>
  );
};
