import {View} from 'react-native';
import type {LoopKit} from '../../models/circuit';
import {type CarriedGas, isValidGas, isValidMix} from '../../models/gas';
import {isInRange, RANGES} from '../../models/limits';
import {faultsOf, type Rebreather} from '../../models/rebreather';
import {LinkButton} from '../generic/Button';
import {EditorSheet} from '../generic/EditorSheet';
import {Field} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {useForm} from '../generic/useForm';
import {CylinderFold} from './CylinderFold';
import {CylinderList} from './CylinderList';
import {gasNotice} from './gas-notice';
import type {GasSetting} from './gas-setting';
import {GasPairs} from './GasPairs';
import {LoopSupplyFolds, SetpointFields} from './LoopFields';
import {MixFields} from './MixFields';
import {MixFigures} from './MixFigures';

interface Props {
  kit: LoopKit;
  setting: GasSetting;
  /** For a first rebreather, whose bailout follows the diluent until it is saved. */
  bailoutFor?(diluent: CarriedGas): CarriedGas[];
  onSave(kit: LoopKit): void;
  onOpenCircuit?(): void;
  onClose(): void;
}

/** The rebreather itself: diluent, setpoints, scrubber and its two cylinders. */
export const LoopSheet = ({
  kit,
  setting,
  bailoutFor,
  onSave,
  onOpenCircuit,
  onClose,
}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const {value, change, isEdited} = useForm(kit);
  const {rebreather} = value;
  const {highSetpoint, oxygenCylinder} = rebreather;
  const [diluent, ...bailout] = value.gases;
  const changeLoop = (patch: Partial<Rebreather>) =>
    change({rebreather: {...rebreather, ...patch}});
  const changeDiluent = (patch: Partial<CarriedGas>) => {
    const next = {...diluent, ...patch};
    change({gases: [next, ...(bailoutFor?.(next) ?? bailout)]});
  };

  return (
    <EditorSheet
      title={t('loop.title')}
      isEdited={isEdited}
      canSave={!faultsOf(rebreather).loop && isValidGas(diluent)}
      notice={gasNotice(locale, [...diluent.cylinders, oxygenCylinder])}
      onSave={() => onSave(value)}
      onClose={onClose}>
      <MixFields
        label={t('loop.diluent')}
        mix={diluent}
        ownMixes={setting.ownMixes}
        onChange={changeDiluent}
      />
      <MixFigures
        mix={diluent}
        limitBar={isInRange(highSetpoint, RANGES.setpoint) ? highSetpoint : NaN}
        use="diluent"
        setting={setting}
      />
      {bailoutFor && isValidMix(diluent) && (
        <Field isGroup label={t('loop.bailout')}>
          <GasPairs gases={bailout} />
        </Field>
      )}
      <SetpointFields value={rebreather} onChange={changeLoop} />
      <View>
        <CylinderFold
          title={t('loop.diluentCylinder')}
          cylinders={diluent.cylinders}>
          <CylinderList
            cylinders={diluent.cylinders}
            use="diluent"
            asksFill
            onChange={cylinders => changeDiluent({cylinders})}
          />
        </CylinderFold>
        <LoopSupplyFolds value={rebreather} asksFill onChange={changeLoop} />
      </View>
      {onOpenCircuit && (
        <LinkButton
          icon="cylinder"
          label={t('loop.leave')}
          onPress={onOpenCircuit}
        />
      )}
    </EditorSheet>
  );
};
