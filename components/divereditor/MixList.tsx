import {useState} from 'react';
import {View} from 'react-native';
import type {Cylinder, GasMix} from '../../models/gas';
import {upsert} from '../../models/library';
import {nextDecoMix} from '../../models/profile-fill';
import {layout} from '../../stylesheets/layout';
import {ProfileGasSheet} from '../gas/ProfileGasSheet';
import {Chip} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {gasName, gasTone} from '../plan/gas-names';

interface Props {
  mixes: GasMix[];
  cylinder: Cylinder;
  onChange(mixes: GasMix[]): void;
}

export const MixList = ({mixes, cylinder, onChange}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const [open, setOpen] = useState<GasMix>();
  const finish = (next: GasMix[]) => {
    setOpen(undefined);
    onChange(next);
  };
  return (
    <>
      <Text kind="heading">{t('divers.mixes')}</Text>
      <View style={layout.wrap}>
        {mixes.map(mix => (
          <Chip
            key={mix.id}
            label={`${gasName(locale, mix)}${locale.f.dot}${t(
              `gas.${mix.role}`,
            )}`}
            tone={gasTone(mix)}
            onPress={() => setOpen(mix)}
          />
        ))}
        <Chip
          label={`+ ${t('gas.add')}`}
          spoken={t('gas.add')}
          tone="muted"
          onPress={() => setOpen(nextDecoMix(mixes))}
        />
      </View>
      {open && (
        <ProfileGasSheet
          mix={open}
          diverCylinder={cylinder}
          isDefault={open === mixes.find(mix => mix.role === 'bottom')}
          onSave={(mix, isDefault) =>
            finish(upsert(isDefault ? [mix, ...mixes] : mixes, [mix]))
          }
          onRemove={
            mixes.includes(open)
              ? () => finish(mixes.filter(mix => mix !== open))
              : undefined
          }
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
};
