import type {DiveOptions} from '../../models/dive-options';
import {
  type CarriedCylinder,
  type CarriedGas,
  type GasRole,
  isValidGas,
} from '../../models/gas';
import {isInRange, LIMITS, RANGES} from '../../models/limits';
import {LinkButton} from '../generic/Button';
import {Check, Choice} from '../generic/Choice';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {TextField} from '../generic/TextField';
import {useForm} from '../generic/useForm';
import {roleName} from '../plan/gas-names';
import {BestMixButton} from './BestMixButton';
import {CylinderList} from './CylinderList';
import {gasNotice, type Host} from './gas-notice';
import type {GasSetting} from './gas-setting';
import {MixFields} from './MixFields';
import {MixFigures} from './MixFigures';
import {SwitchDepthPicker} from './SwitchDepthPicker';

const ROLES = ['bottom', 'deco'] as const;

interface Props {
  gas: CarriedGas;
  role: GasRole;
  setting: GasSetting;
  /** What it would be in with the other role, and what that means. Left out, the role is fixed. */
  otherRole?: {cylinders: CarriedCylinder[]; hint?: string};
  /** Whether a bottom mix beside it is one that needs a travel gas. */
  asksTravel: boolean;
  /** The gas that already holds a deco gas's mix, and would gain its cylinders. */
  hostOf(gas: CarriedGas): Host | undefined;
  /** `limit` is the ppO2 limit of that role, as it was entered. */
  onSave(gas: CarriedGas, role: GasRole, limit: Partial<DiveOptions>): void;
  onRemove?(): void;
  onClose(): void;
}

/** The gas editor: one mix, and the cylinders that hold it. */
export const GasSheet = (props: Props) => {
  const {setting, otherRole, onRemove} = props;
  const {options, isProfile, isLoop} = setting;
  const locale = useLocale();
  const {t} = locale;
  const {value, change, isEdited} = useForm({
    ...props.gas,
    role: props.role,
    otherCylinders: otherRole?.cylinders ?? [],
    limits: {bottom: options.ppO2Bottom, deco: options.ppO2Deco},
  });
  const {role, otherCylinders, limits, ...gas} = value;
  const isDeco = role === 'deco';
  const limitBar = limits[role];
  const limit = isDeco ? {ppO2Deco: limitBar} : {ppO2Bottom: limitBar};
  const hasLimit = isInRange(limitBar, RANGES.ppO2);
  const host = isDeco ? props.hostOf(gas) : undefined;
  const count = gas.cylinders.length + (host?.cylinders.length ?? 0);

  return (
    <EditorSheet
      title={roleName(locale, role, isLoop)}
      isEdited={isEdited}
      canSave={hasLimit && count <= LIMITS.cylindersOfMix && isValidGas(gas)}
      notice={gasNotice(locale, gas.cylinders, host)}
      onSave={() => props.onSave(gas, role, limit)}
      onClose={props.onClose}>
      <MixFields
        label={t('gas.mix')}
        mix={gas}
        ownMixes={setting.ownMixes}
        onChange={change}>
        <NumberField
          label={t('gas.limit')}
          hint={
            limitBar === (isDeco ? options.ppO2Deco : options.ppO2Bottom)
              ? undefined
              : t(isProfile ? 'gas.limitPreview' : 'gas.limitOfDive')
          }
          range={RANGES.ppO2}
          value={limitBar}
          onChange={bar => change({limits: {...limits, [role]: bar}})}
        />
      </MixFields>
      <MixFigures
        mix={gas}
        limitBar={hasLimit ? limitBar : NaN}
        use={role}
        setting={setting}
      />
      {!isDeco && (
        <BestMixButton
          setting={setting}
          limitBar={limitBar}
          onChoose={mix => change({...mix, name: ''})}
        />
      )}
      {otherRole && (
        <Choice
          label={t('gas.role')}
          hint={role === props.role ? undefined : otherRole.hint}
          options={ROLES.map(each => ({
            value: each,
            label: roleName(locale, each, isLoop),
          }))}
          value={role}
          onChange={next =>
            next !== role &&
            change({
              role: next,
              cylinders: otherCylinders,
              otherCylinders: gas.cylinders,
            })
          }
        />
      )}
      {(isDeco || !isProfile) && (
        <CylinderList
          key={role}
          cylinders={gas.cylinders}
          use={role}
          asksFill={!isProfile}
          onChange={cylinders => change({cylinders})}
        />
      )}
      {isDeco && (
        <SwitchDepthPicker
          gas={gas}
          options={{...options, ...limit}}
          water={setting.water}
          onChange={switchDepthM => change({switchDepthM})}
        />
      )}
      {isDeco && !isLoop && (props.asksTravel || props.gas.isTravel) && (
        <Check
          label={t('gas.travel')}
          value={gas.isTravel}
          onChange={isTravel => change({isTravel})}
        />
      )}
      <TextField
        label={t('gas.name')}
        value={gas.name}
        onChange={name => change({name})}
      />
      {onRemove && (
        <LinkButton
          icon="trash"
          tone="danger"
          label={t(isProfile ? 'gas.delete' : 'gas.remove')}
          onPress={onRemove}
        />
      )}
    </EditorSheet>
  );
};
