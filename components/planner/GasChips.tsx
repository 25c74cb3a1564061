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
import {useWords} from '../generic/words';
import {gasLabels} from '../plan/gas-labels';

interface Props {
  kit: Kit;
  member: number;
  water: Water;
  depthM: number;
  onChange(change: Partial<Kit>): void;
}

export const GasChips = ({member, onChange, ...context}: Props) => {
  const divers = useDivers();
  const {kit} = context;
  const words = useWords();
  const {t} = words;
  const {plan} = useOpenPlan(member);
  const {cylinder} =
    divers.find(diver => diver.id === kit.diverId) ?? kit.gases[0];
  const [open, setOpen] = useState<CarriedGas>();
  const isFull = kit.decoGasIds.length >= MOST.decoGases;
  return (
    <Field
      label={t('dive.gases')}
      hint={
        isFull ? t('errors.tooManyGases', {most: MOST.decoGases}) : undefined
      }>
      <View style={layout.wrap}>
        {gasLabels(words, kit, plan?.segments ?? []).map(
          ({gas, label, tone}, index) => (
            <Chip
              key={gas.id}
              label={label}
              spoken={`${t(index ? 'gas.decoGas' : 'gas.bottomGas')}, ${label}`}
              tone={tone}
              onPress={() => setOpen(gas)}
            />
          ),
        )}
        <Chip
          label={kit.decoGasIds.length ? '+' : `+ ${t('gas.add')}`}
          spoken={t('gas.add')}
          tone="muted"
          disabled={isFull}
          onPress={() => setOpen(carry(nextDecoMix(kit.gases), cylinder))}
        />
      </View>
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
    </Field>
  );
};
