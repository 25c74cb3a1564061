import {useState} from 'react';
import {View} from 'react-native';
import type {GasMix} from '../../models/gas';
import {
  bottomCylinders,
  defaultMix,
  type Profile,
  withFirst,
} from '../../models/profile';
import {carry} from '../../models/profile-fill';
import {GasRow} from '../gas/GasRow';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Overlay} from '../generic/Overlay';
import {Picker} from '../generic/Picker';
import {Text} from '../generic/Text';
import {gasName, roleName} from '../plan/gas-names';
import {MixSheets} from './MixSheets';

interface Props {
  profile: Profile;
  onChange(mixes: GasMix[]): void;
}

export const MixList = ({profile, onChange}: Props) => {
  const {diver, mixes} = profile;
  const locale = useLocale();
  const {t} = locale;
  const [open, setOpen] = useState<GasMix | 'add'>();
  const isLoop = diver.rebreather !== null;
  const bottoms = mixes.filter(mix => mix.role === 'bottom');
  return (
    <>
      <Text kind="heading">{t('divers.mixes')}</Text>
      <View>
        {[...bottoms, ...mixes.filter(mix => mix.role === 'deco')].map(mix => (
          <GasRow
            key={mix.id}
            gas={carry(
              mix,
              mix.role === 'deco' ? mix.cylinders : bottomCylinders(profile),
            )}
            note={roleName(locale, mix.role, isLoop)}
            onPress={() => setOpen(mix)}
          />
        ))}
        <LinkButton
          icon="plus"
          label={t('gas.add')}
          onPress={() => setOpen('add')}
        />
      </View>
      {bottoms.length > 1 && (
        <Picker
          label={t('divers.startsOn')}
          options={bottoms.map(mix => ({
            value: mix.id,
            label: gasName(locale, mix),
          }))}
          value={defaultMix(mixes)?.id}
          onChange={id => onChange(withFirst(mixes, id))}
        />
      )}
      <Text kind="small" tone={bottoms.length ? 'muted' : 'danger'}>
        {t(bottoms.length ? 'divers.mixesHint' : 'errors.noBottomGas')}
      </Text>
      {open && (
        <Overlay label={t('divers.mixes')}>
          <MixSheets
            profile={profile}
            firstStep={open}
            onChange={onChange}
            onClose={() => setOpen(undefined)}
          />
        </Overlay>
      )}
    </>
  );
};
