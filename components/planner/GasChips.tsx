import {useState} from 'react';
import {View} from 'react-native';
import {planOf, type Water, waterOf} from '../../engine';
import type {DiveOptions} from '../../models/dive-options';
import type {CarriedGas} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {deepestM} from '../../models/levels';
import {LIMITS} from '../../models/limits';
import {carry, nextDecoMix} from '../../models/profile-fill';
import {useDivers} from '../../state/library';
import {usePlace, usePlannedDive} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {DiveGasSheet} from '../gas/DiveGasSheet';
import {Chip} from '../generic/Chip';
import {Field} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {gasLabels} from '../plan/gas-labels';
import {useEditing} from './editing';

interface Props {
  kit: Kit;
  member: number;
  options: DiveOptions;
  water: Water;
  depthM: number;
  onChange(change: Partial<Kit>): void;
}

interface ChipsProps {
  gases: ReturnType<typeof gasLabels>;
  /** With no gas, the user wants to add one. */
  onPress(gas?: CarriedGas): void;
}

const Chips = ({gases, onPress}: ChipsProps) => {
  const {t} = useLocale();
  const isFull = gases.length > LIMITS.decoGases;
  return (
    <Field
      label={t('dive.gases')}
      hint={
        isFull ? t('errors.tooManyGases', {most: LIMITS.decoGases}) : undefined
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
};

const KitChips = ({member, onChange, ...context}: Props) => {
  const divers = useDivers();
  const {kit} = context;
  const locale = useLocale();
  const tripDive = usePlannedDive();
  const plan = tripDive && planOf(tripDive, member);
  const cylinder =
    divers.find(diver => diver.id === kit.diverId)?.cylinder ??
    kit.gases[0].cylinders[0];
  const [open, setOpen] = useState<CarriedGas>();
  return (
    <>
      <Chips
        gases={gasLabels(locale, kit, plan?.segments ?? [])}
        onPress={gas =>
          setOpen(gas ?? carry(nextDecoMix(kit.gases), [cylinder]))
        }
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

export const GasChips = (_: Record<string, unknown>) => {
  const editing = useEditing();
  const place = usePlace();
  return (
    editing &&
    place && (
      <KitChips
        kit={editing.kit}
        member={editing.member}
        options={editing.dive.options}
        water={waterOf(place.site.surfaceBar, editing.dive.options.waterType)}
        depthM={deepestM(editing.dive)}
        onChange={editing.changeKit}
      />
    )
  );
};
