import {useState} from 'react';
import {View} from 'react-native';
import type {Water} from '../../engine/pressure';
import {planOf} from '../../engine/trip/leg';
import type {Kit} from '../../models/dive';
import type {CarriedGas} from '../../models/gas';
import {MOST} from '../../models/limits';
import {carry, nextDecoMix} from '../../models/profile-fill';
import {useDivers} from '../../state/library';
import {useOpenLeg} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {DiveGasSheet} from '../gas/DiveGasSheet';
import {Chip} from '../generic/Chip';
import {Field} from '../generic/Field';
import {steady} from '../generic/steady';
import {useLast} from '../generic/unseen';
import {useWords} from '../generic/words';
import {gasLabels} from '../plan/gas-labels';
import {gasName} from '../plan/names';

interface Props {
  kit: Kit;
  member: number;
  water: Water;
  depthM: number;
  onChange(change: Partial<Kit>): void;
}

interface ChipsProps {
  gases: ReturnType<typeof gasLabels>;
  /** Otherwise the labels are the last plan's, and serve only to size the chips. */
  isCurrent: boolean;
  /** With no gas, the user wants to add one. */
  onPress(gas?: CarriedGas): void;
}

const Chips = steady('onPress', ({gases, isCurrent, onPress}: ChipsProps) => {
  const words = useWords();
  const {t} = words;
  const isFull = gases.length > MOST.decoGases;
  return (
    <Field
      label={t('dive.gases')}
      hint={
        isFull ? t('errors.tooManyGases', {most: MOST.decoGases}) : undefined
      }>
      <View style={layout.wrap}>
        {gases.map(({gas, label, tone}, index) => {
          const shown = isCurrent ? label : gasName(words, gas);
          return (
            <Chip
              key={gas.id}
              label={shown}
              roomFor={label}
              spoken={`${t(index ? 'gas.decoGas' : 'gas.bottomGas')}, ${shown}`}
              tone={tone}
              onPress={() => onPress(gas)}
            />
          );
        })}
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
  const leg = useOpenLeg();
  const lastLeg = useLast(leg);
  const plan = lastLeg && planOf(lastLeg, member);
  const {cylinder} =
    divers.find(diver => diver.id === kit.diverId) ?? kit.gases[0];
  const [open, setOpen] = useState<CarriedGas>();
  return (
    <>
      <Chips
        gases={gasLabels(words, kit, plan?.segments ?? [])}
        isCurrent={leg !== null}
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
