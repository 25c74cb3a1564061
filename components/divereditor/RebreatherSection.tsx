import {useState} from 'react';
import {View} from 'react-native';
import {onLoop, onOpenCircuit} from '../../models/circuit';
import {type Profile, profileWithKit} from '../../models/profile';
import {kitOf} from '../../models/profile-fill';
import type {Rebreather} from '../../models/rebreather';
import {defaultCylinder} from '../../models/standards';
import {
  BailoutFields,
  LoopSupplyFolds,
  SetpointFields,
} from '../gas/LoopFields';
import {Check} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {useTapGuard} from '../generic/TapGuard';
import {Text} from '../generic/Text';

interface Props {
  profile: Profile;
  onChange(profile: Profile): void;
}

/** One tick box for an open-circuit diver. Ticking and unticking it loses nothing. */
export const RebreatherSection = ({profile, onChange}: Props) => {
  const {t, f} = useLocale();
  const {diver} = profile;
  const {rebreather} = diver;
  const [before, setBefore] = useState<Profile>();
  useTapGuard(rebreather === null);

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
