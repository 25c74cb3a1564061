import {useState} from 'react';
import {View} from 'react-native';
import type {LoopKit} from '../../models/circuit';
import type {CarriedGas} from '../../models/gas';
import {withGas} from '../../models/kit';
import {carry} from '../../models/profile-fill';
import {faultsOf} from '../../models/rebreather';
import {LinkButton} from '../generic/Button';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {useForm} from '../generic/useForm';
import {AddGasSheet} from './AddGasSheet';
import {BailoutFields} from './BailoutFields';
import {DiveGasSheet, type SaveKit} from './DiveGasSheet';
import type {GasSetting} from './gas-setting';
import {GasRow} from './GasRow';

interface Props {
  kit: LoopKit;
  setting: GasSetting;
  onSave: SaveKit;
  onClose(): void;
}

/** A loop's bailout gases and how they are breathed. Its one Save stores all that was changed. */
export const BailoutSheet = ({kit, setting, onSave, onClose}: Props) => {
  const {t} = useLocale();
  const {value, change, isEdited} = useForm({
    ...kit,
    ppO2Deco: setting.options.ppO2Deco,
  });
  const {ppO2Deco, ...edited} = value;
  const {rebreather} = edited;
  const [diluent, ...bailout] = edited.gases;
  const [open, setOpen] = useState<CarriedGas | 'add'>();
  const back = () => setOpen(undefined);

  if (open === 'add') {
    return (
      <AddGasSheet
        bottom={diluent}
        had={bailout}
        setting={setting}
        onAdd={mix => {
          back();
          change({gases: withGas(edited, carry(mix), 'deco').gases});
        }}
        onOther={mix => setOpen(carry(mix))}
        onClose={back}
      />
    );
  }
  if (open) {
    return (
      <DiveGasSheet
        gas={open}
        kit={edited}
        setting={{...setting, options: {...setting.options, ppO2Deco}}}
        onSave={({gases}, also) => {
          back();
          change({gases, ppO2Deco: also?.limits?.ppO2Deco ?? ppO2Deco});
        }}
        onClose={back}
      />
    );
  }
  const hasLostGas = kit.gases.length > edited.gases.length;
  return (
    <EditorSheet
      title={t('loop.bailout')}
      isEdited={isEdited}
      canSave={!faultsOf(rebreather).bailout}
      onSave={() =>
        onSave(edited, {
          limits: {ppO2Deco},
          undoLabel: hasLostGas ? t('loop.bailoutChanged') : undefined,
        })
      }
      onClose={onClose}>
      <View>
        {bailout.map(gas => (
          <GasRow key={gas.id} gas={gas} onPress={() => setOpen(gas)} />
        ))}
        <LinkButton
          icon="plus"
          label={t('gas.add')}
          onPress={() => setOpen('add')}
        />
      </View>
      <BailoutFields
        value={rebreather}
        gradients={kit}
        onChange={patch => change({rebreather: {...rebreather, ...patch}})}
      />
    </EditorSheet>
  );
};
