import {type PropsWithChildren, useState} from 'react';
import {View} from 'react-native';
import {onLoop, onOpenCircuit} from '../../models/circuit';
import {type Profile, profileWithKit} from '../../models/profile';
import {kitOf} from '../../models/profile-fill';
import type {Rebreather} from '../../models/rebreather';
import {defaultCylinder} from '../../models/standards';
import {BailoutFields} from '../gas/BailoutFields';
import {LoopSupplyFolds, SetpointFields} from '../gas/LoopFields';
import {Check} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';

interface Props {
  profile: Profile;
  onChange(profile: Profile): void;
}

/**
 * Stands around the cylinders and mixes. For an open-circuit diver it is one tick
 * box, and ticking and unticking that loses nothing.
 */
export const RebreatherSection = ({
  profile,
  onChange,
  children,
}: PropsWithChildren<Props>) => {
  const {t, f} = useLocale();
  const {diver} = profile;
  const {rebreather} = diver;
  const [before, setBefore] = useState<Profile>();

  const toggle = () => {
    const kit = kitOf(profile);
    const {diver: other, mixes} =
      before ??
      profileWithKit(
        profile,
        rebreather
          ? onOpenCircuit(kit, [defaultCylinder(f.units)])
          : onLoop(kit, f.units),
      );
    setBefore(profile);
    onChange({
      diver: {...diver, cylinder: other.cylinder, rebreather: other.rebreather},
      mixes,
    });
  };
  const change = (patch: Partial<Rebreather>) =>
    rebreather &&
    onChange({
      ...profile,
      diver: {...diver, rebreather: {...rebreather, ...patch}},
    });

  return (
    <>
      <Check
        label={t('loop.dives')}
        value={rebreather !== null}
        onChange={toggle}
      />
      {rebreather && (
        <>
          <SetpointFields value={rebreather} onChange={change} />
          <View>
            <LoopSupplyFolds
              value={rebreather}
              asksFill={false}
              onChange={change}
            />
          </View>
          <Text kind="heading">{t('loop.diluentCylinder')}</Text>
        </>
      )}
      {children}
      {rebreather && (
        <>
          <Text kind="heading">{t('loop.bailout')}</Text>
          <BailoutFields
            value={rebreather}
            gradients={diver}
            onChange={change}
          />
        </>
      )}
    </>
  );
};
