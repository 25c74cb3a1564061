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
import {asProfileMix, defaultMix, type Profile} from '../../models/profile';
import {carry} from '../../models/profile-fill';
import {AIR, smallStage} from '../../models/standards';
import {useSettings} from '../../state/library';
import {AddGasSheet} from '../gas/AddGasSheet';
import type {GasSetting} from '../gas/gas-setting';
import {GasSheet} from '../gas/GasSheet';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {fractionsName, roleName} from '../plan/gas-names';

export const withFirst = (mixes: GasMix[], id: string) => [
  ...mixes.filter(mix => mix.id === id),
  ...mixes.filter(mix => mix.id !== id),
];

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
  const {t, f} = locale;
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
    const isDeco = mix.role === 'deco';
    const isNewBottom = !isDeco && bottoms.every(({id}) => id !== mix.id);
    const listed = withGasListed(mixes, mix, isDeco ? hostOf(mix) : undefined);
    onChange(bottom ? withFirst(listed, bottom.id) : listed);
    bottom && isNewBottom ? setNewBottom(mix) : onClose();
  };

  if (newBottom && bottom) {
    const gas = fractionsName(locale, newBottom);
    return (
      <Sheet
        title={t('divers.startOn', {gas})}
        onClose={onClose}
        footer={
          <>
            <Button
              label={t('divers.keepGas', {gas: fractionsName(locale, bottom)})}
              onPress={onClose}
            />
            <Button
              look="primary"
              label={t('common.use', {value: gas})}
              onPress={() => {
                onClose();
                onChange(withFirst(mixes, newBottom.id));
              }}
            />
          </>
        }>
        <Text>{t('divers.startOnText')}</Text>
      </Sheet>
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
