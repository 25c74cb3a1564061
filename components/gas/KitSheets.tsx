import {useState} from 'react';
import {endLimitM, waterOf} from '../../engine';
import {isOnLoop, onLoop, onOpenCircuit} from '../../models/circuit';
import {withOptions} from '../../models/dive';
import {type CarriedGas, isSameMix, type Mix} from '../../models/gas';
import {withBottomMix, withGas} from '../../models/kit';
import {deepestM} from '../../models/levels';
import {isInRange, RANGES} from '../../models/limits';
import {bottomOffers} from '../../models/mix-offers';
import {bottomCylinders} from '../../models/profile';
import {carry} from '../../models/profile-fill';
import {defaultCylinder} from '../../models/standards';
import {withKit} from '../../models/team';
import {useLocale} from '../generic/locale';
import {gasName} from '../plan/gas-names';
import type {Editing} from '../planner/editing';
import {useProfile} from '../team/useProfile';
import {AddGasSheet} from './AddGasSheet';
import {BailoutSheet} from './BailoutSheet';
import {BottomGasSheet} from './BottomGasSheet';
import {DiveGasSheet, type SaveKit} from './DiveGasSheet';
import type {GasSetting} from './gas-setting';
import {LoopSheet} from './LoopSheet';

/** A gas stands for its editor. */
type KitStep = 'bottom' | 'add' | 'loop' | 'bailout' | CarriedGas;

interface Props {
  editing: Editing;
  surfaceBar: number;
  firstStep: KitStep;
  onClose(): void;
}

/** The sheets behind a dive's gas chips, which give way to one another. */
export const KitSheets = ({editing, surfaceBar, firstStep, onClose}: Props) => {
  const {dive, kit, member, edit} = editing;
  const {options} = dive;
  const locale = useLocale();
  const {t, f} = locale;
  const profile = useProfile(kit.diverId);
  const [step, setStep] = useState(firstStep);
  const [bottom, ...deco] = kit.gases;
  const depthM = deepestM(dive);
  const setting: GasSetting = {
    options,
    water: waterOf(surfaceBar, options.waterType),
    depthM: isInRange(depthM, RANGES.depthM) ? depthM : null,
    maxEndM: endLimitM(kit, options),
    isProfile: false,
    isLoop: isOnLoop(kit),
    ownMixes: profile?.mixes ?? [],
  };
  const onSave: SaveKit = ({gases, rebreather}, also) => {
    onClose();
    edit(
      current =>
        withOptions(
          withKit(current, member, {gases, rebreather}),
          also?.limits ?? {},
        ),
      also?.undoLabel,
    );
  };
  const onBottomMix = (mix: Mix) => onSave(withBottomMix(kit, mix));
  const shared = {setting, onClose};

  if (step === 'bottom') {
    return (
      <BottomGasSheet
        {...shared}
        gas={bottom}
        onChoose={onBottomMix}
        onEdit={() => setStep(bottom)}
        onRebreather={() => setStep('loop')}
      />
    );
  }
  if (step === 'add') {
    const bottomChoices = {
      label: t('gas.instead', {gas: gasName(locale, bottom)}),
      offers: bottomOffers(setting.ownMixes).filter(
        mix => !isSameMix(mix, bottom),
      ),
      onChoose: onBottomMix,
      onOther: () => setStep(bottom),
    };
    return (
      <AddGasSheet
        {...shared}
        bottom={bottom}
        had={deco}
        bottomChoices={setting.isLoop ? undefined : bottomChoices}
        onAdd={mix => onSave(withGas(kit, carry(mix), 'deco'))}
        onOther={mix => setStep(carry(mix))}
      />
    );
  }
  if (typeof step === 'object') {
    return <DiveGasSheet {...shared} gas={step} kit={kit} onSave={onSave} />;
  }
  if (!isOnLoop(kit)) {
    return (
      <LoopSheet
        {...shared}
        kit={onLoop(kit, f.units)}
        bailoutFor={mix =>
          onLoop(withBottomMix(kit, mix), f.units).gases.slice(1)
        }
        onSave={next => onSave(next, {undoLabel: t('loop.used')})}
      />
    );
  }
  if (step === 'bailout') {
    return <BailoutSheet {...shared} kit={kit} onSave={onSave} />;
  }
  const backGas =
    profile && !profile.diver.rebreather
      ? bottomCylinders(profile)
      : [defaultCylinder(f.units)];
  return (
    <LoopSheet
      {...shared}
      kit={kit}
      onSave={onSave}
      onOpenCircuit={() =>
        onSave(onOpenCircuit(kit, backGas), {undoLabel: t('loop.left')})
      }
    />
  );
};
