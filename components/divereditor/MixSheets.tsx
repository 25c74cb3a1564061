import {useState} from 'react';
import {endLimitM, SEA_LEVEL_BAR, waterOf} from '../../engine';
import {defaultOptions} from '../../models/dive-options';
import {newAir} from '../../models/diver';
import {
  filled,
  type GasMix,
  isSameMix,
  type Mix,
  withGasListed,
  withMix,
} from '../../models/gas';
import {bottomOffers} from '../../models/mix-offers';
import {
  asProfileMix,
  defaultMix,
  type Profile,
  withFirst,
} from '../../models/profile';
import {carry} from '../../models/profile-fill';
import {AIR, smallStage} from '../../models/standards';
import {useSettings} from '../../state/library';
import {AddGasSheet} from '../gas/AddGasSheet';
import type {GasSetting} from '../gas/gas-setting';
import {GasSheet} from '../gas/GasSheet';
import {useLocale} from '../generic/locale';
import {roleName} from '../plan/gas-names';
import {DefaultMixSheet} from './DefaultMixSheet';

interface Props {
  profile: Profile;
  /** A mix stands for its editor. */
  firstStep: GasMix | 'add';
  onChange(mixes: GasMix[]): void;
  onClose(): void;
}

/** Adds or edits a profile's mix. A new bottom mix becomes the default only if the user says so. */
export const MixSheets = ({profile, firstStep, onChange, onClose}: Props) => {
  const {diver, mixes} = profile;
  const locale = useLocale();
  const {f} = locale;
  const options = defaultOptions(useSettings());
  const [step, setStep] = useState(firstStep);
  const [newBottom, setNewBottom] = useState<GasMix>();
  const bottom = defaultMix(mixes);
  const isLoop = diver.rebreather !== null;
  const setting: GasSetting = {
    options,
    water: waterOf(SEA_LEVEL_BAR, options.waterType),
    depthM: null,
    maxEndM: endLimitM(diver, options),
    isProfile: true,
    isLoop,
    ownMixes: [],
  };
  const deco = mixes.filter(mix => mix.role === 'deco');
  const bottoms = mixes.filter(mix => mix.role === 'bottom');
  const hostOf = (gas: Mix & {id: string}) =>
    deco.find(mix => mix.id !== gas.id && isSameMix(mix, gas));
  const store = (mix: GasMix) => {
    const isNewBottom =
      mix.role === 'bottom' && bottoms.every(({id}) => id !== mix.id);
    const same = isNewBottom
      ? bottoms.find(each => isSameMix(each, mix))
      : undefined;
    const host = mix.role === 'deco' ? hostOf(mix) : same;
    onChange(withFirst(withGasListed(mixes, mix, host), bottom?.id));
    isNewBottom && same !== bottom ? setNewBottom(same ?? mix) : onClose();
  };

  if (newBottom && bottom) {
    return (
      <DefaultMixSheet
        current={bottom}
        added={newBottom}
        onUse={() => onChange(withFirst(mixes, newBottom.id))}
        onClose={onClose}
      />
    );
  }
  if (step === 'add') {
    return (
      <AddGasSheet
        bottom={bottom ?? AIR}
        had={deco}
        setting={setting}
        bottomChoices={{
          label: roleName(locale, 'bottom', isLoop),
          offers: bottomOffers([]).filter(
            offer => !bottoms.some(mix => isSameMix(mix, offer)),
          ),
          onChoose: offer => store(withMix(newAir(), offer)),
          onOther: () => setStep(newAir()),
        }}
        onAdd={store}
        onOther={setStep}
        onClose={onClose}
      />
    );
  }
  return (
    <GasSheet
      gas={carry(step)}
      role={step.role}
      setting={setting}
      otherRole={{cylinders: [filled(smallStage(f.units))]}}
      // At altitude, any mix leaner than air can be hypoxic.
      asksTravel={bottoms.some(mix => mix.o2Pct < AIR.o2Pct)}
      hostOf={hostOf}
      onSave={(gas, role) => store(asProfileMix(gas, role))}
      onRemove={
        mixes.includes(step)
          ? () => {
              onClose();
              onChange(mixes.filter(mix => mix !== step));
            }
          : undefined
      }
      onClose={onClose}
    />
  );
};
