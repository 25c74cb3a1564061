import {bestMix, endLimitM, type Water} from '../../engine';
import type {DiveOptions} from '../../models/dive-options';
import {mixesOf} from '../../models/diver';
import {
  type CarriedGas,
  carriedGasSchema,
  type Cylinder,
  type GasMix,
  startBarOf,
} from '../../models/gas';
import {type Kit, withGas, withoutGas} from '../../models/kit';
import {isInRange, RANGES} from '../../models/limits';
import {fillProblems} from '../../models/rules';
import {useDivers, useGases} from '../../state/library';
import {LinkButton} from '../generic/Button';
import {Check} from '../generic/Choice';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {Picker} from '../generic/Picker';
import {errorsOf} from '../generic/problems';
import {TextField} from '../generic/TextField';
import {useForm} from '../generic/useForm';
import {fractionsName, gasName} from '../plan/gas-names';
import {CylinderFields} from './CylinderFields';
import {MixFields} from './MixFields';
import {SwitchDepthPicker} from './SwitchDepthPicker';

interface Props {
  gas: CarriedGas;
  kit: Kit;
  options: DiveOptions;
  water: Water;
  depthM: number;
  onSave(change: Partial<Kit>): void;
  onClose(): void;
}

/** The gas editor for one cylinder on one dive. */
export const DiveGasSheet = ({
  gas,
  kit,
  options,
  water,
  depthM,
  onSave,
  onClose,
}: Props) => {
  const divers = useDivers();
  const locale = useLocale();
  const {t, f} = locale;
  const isBottom = gas.id === kit.gases[0].id;
  const isCarriedDeco = !isBottom && kit.gases.some(each => each.id === gas.id);
  const {value, change, isEdited} = useForm<
    CarriedGas & {role: GasMix['role']}
  >({
    ...gas,
    role: isBottom ? 'bottom' : 'deco',
  });
  const isDeco = value.role === 'deco';
  const [carried] = value.cylinders;
  // A start pressure belongs to the cylinder that it was read from.
  const inCylinder = (cylinder: Cylinder) => ({
    cylinders: [
      {
        ...cylinder,
        startPressureBar:
          cylinder.workingPressureBar === carried.workingPressureBar
            ? carried.startPressureBar
            : null,
      },
    ],
  });
  const checked = carriedGasSchema.safeParse(value);

  const diver = divers.find(each => each.id === kit.diverId);
  const gases = useGases();
  const mixes = diver ? mixesOf(diver, gases) : [];
  const pick = (id: string) =>
    mixes
      .filter(mix => mix.id === id)
      .forEach(({name, o2Pct, hePct, cylinders: [cylinder]}) =>
        change({
          name,
          o2Pct,
          hePct,
          ...inCylinder((isDeco && cylinder) || carried),
        }),
      );
  const best =
    !isDeco &&
    isInRange(depthM, RANGES.depthM) &&
    bestMix(water, depthM, options.ppO2Bottom, endLimitM(kit, options));

  return (
    <EditorSheet
      title={t(isBottom || isCarriedDeco ? 'gas.edit' : 'gas.add')}
      isEdited={isEdited}
      canSave={checked.success}
      onSave={() =>
        checked.success && onSave(withGas(kit, checked.data, value.role))
      }
      onClose={onClose}>
      {mixes.length > 1 && (
        <Picker
          label={t('gas.diversMixes')}
          options={mixes.map(mix => ({
            value: mix.id,
            label: gasName(locale, mix),
          }))}
          value={
            mixes.find(mix => gasName(locale, mix) === gasName(locale, value))
              ?.id
          }
          placeholder={t('common.choose')}
          onChange={pick}
        />
      )}
      {best && (
        <LinkButton
          icon="check"
          label={t('gas.best', {
            depth: f.depth(depthM),
            mix: fractionsName(locale, best),
          })}
          onPress={() => change({...best, name: ''})}
        />
      )}
      <MixFields
        mix={value}
        roles={isBottom ? ['bottom'] : ['bottom', 'deco']}
        roleHint={
          isBottom || isDeco
            ? undefined
            : t('gas.replaces', {gas: gasName(locale, kit.gases[0])})
        }
        water={water}
        onChange={change}
        onStandard={({o2Pct, hePct}) => change({o2Pct, hePct, name: ''})}
      />
      {isDeco && (
        <>
          <SwitchDepthPicker
            gas={value}
            options={options}
            water={water}
            onChange={switchDepthM => change({switchDepthM})}
          />
          <Check
            label={t('gas.travel')}
            value={value.isTravel}
            onChange={isTravel => change({isTravel})}
          />
        </>
      )}
      <CylinderFields
        value={carried}
        onChange={cylinder => change(inCylinder(cylinder))}>
        <NumberField
          label={t('cylinder.startPressure')}
          range={RANGES.pressureBar}
          value={startBarOf(carried)}
          error={errorsOf(locale, fillProblems(carried))('startPressureBar')}
          onChange={startPressureBar =>
            change({cylinders: [{...carried, startPressureBar}]})
          }
        />
      </CylinderFields>
      <TextField
        label={t('gas.name')}
        value={value.name}
        onChange={name => change({name})}
      />
      {isCarriedDeco && (
        <LinkButton
          icon="trash"
          tone="danger"
          label={t('gas.remove')}
          onPress={() => onSave(withoutGas(kit, gas.id))}
        />
      )}
    </EditorSheet>
  );
};
