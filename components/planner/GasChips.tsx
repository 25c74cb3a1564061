import {useState} from 'react';
import {View} from 'react-native';
import type {Water} from '../../engine/pressure';
import type {Kit} from '../../models/dive';
import type {CarriedGas} from '../../models/gas';
import {MOST} from '../../models/limits';
import {carry, nextDecoMix} from '../../models/profile-fill';
import {useDivers} from '../../state/library';
import {useOpenPlan} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {DiveGasSheet} from '../gas/DiveGasSheet';
import {Chip} from '../generic/Chip';
import {Field} from '../generic/Field';
import {steady} from '../generic/steady';
import {useWords} from '../generic/words';
import {gasLabels} from '../plan/gas-labels';

interface Props {
  kit: Kit;
  member: number;
  water: Water;
  depthM: number;
  onChange(change: Partial<Kit>): void;
}

interface ChipsProps {
  gases: ReturnType<typeof gasLabels>;
  /** With no gas, the user wants to add one. */
  onPress(gas?: CarriedGas): void;
}

const Chips = steady('onPress', ({gases, onPress}: ChipsProps) => {
  const {t} = useWords();
  const isFull = gases.length > MOST.decoGases;
  return (
    <Field
      label={t('dive.gases')}
      hint={
        isFull ? t('errors.tooManyGases', {most: MOST.decoGases}) : undefined
      }>
      <View style={layout.wrap}>
        {gases.map(({gas, label, tone}, index) => (
          <Chip
            key={gas.id}
            label={label}
            spoken={`${t(index ? 'gas.decoGas' : 'gas.bottomGas')}, ${label}`}
            tone={tone}
            onPress={() => onPress(gas)}
          />
        ))}
        <Chip
          label={gases.length > 1 ? '+' : `+ ${t('gas.add')}`}
          spoken={t('gas.add')}
          tone="muted"
          disabled={isFull}
          onPress={() => onPress()}
        />
      </View>
    </Field>
  );
});

export const GasChips = ({member, onChange, ...context}: Props) => {
  const divers = useDivers();
  const {kit} = context;
  const words = useWords();
  const {plan} = useOpenPlan(member);
  const {cylinder} =
    divers.find(diver => diver.id === kit.diverId) ?? kit.gases[0];
  const [open, setOpen] = useState<CarriedGas>();
  return (
    <>
      <Chips
        gases={gasLabels(words, kit, plan?.segments ?? [])}
        onPress={gas => setOpen(gas ?? carry(nextDecoMix(kit.gases), cylinder))}
      />
      {open && (
        <DiveGasSheet
          {...context}
          gas={open}
          onSave={change => {
            setOpen(undefined);
            onChange(change);
          }}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
};
