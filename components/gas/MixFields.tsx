import type {PropsWithChildren} from 'react';
import {
  type GasMix,
  isSameMix,
  type NamedMix,
  withFractions,
  withMix,
} from '../../models/gas';
import {RANGES} from '../../models/limits';
import {mixOffers} from '../../models/mix-offers';
import {mixProblems} from '../../models/rules';
import {distinctMixes} from '../../models/same-mixes';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {Picker} from '../generic/Picker';
import {gasName} from '../plan/gas-names';

interface Props {
  label: string;
  mix: NamedMix;
  ownMixes: GasMix[];
  onChange(mix: NamedMix): void;
}

/** A mix by name or by its fractions. A child goes beside the list. */
export const MixFields = ({
  label,
  mix: {name, o2Pct, hePct},
  ownMixes,
  onChange,
  children,
}: PropsWithChildren<Props>) => {
  const locale = useLocale();
  const mix = {name, o2Pct, hePct};
  const offers = distinctMixes(mixOffers(ownMixes));
  return (
    <>
      <Fields>
        <Picker
          label={label}
          options={offers.map((offer, index) => ({
            value: String(index),
            label: gasName(locale, offer),
          }))}
          value={String(offers.findIndex(offer => isSameMix(offer, mix)))}
          placeholder={locale.t('gas.other')}
          onChange={index => onChange(withMix(mix, offers[Number(index)]))}
        />
        {children}
      </Fields>
      <NumberFields
        ranges={{o2Pct: RANGES.o2Pct, hePct: RANGES.hePct}}
        value={mix}
        problems={mixProblems(mix)}
        onChange={typed => onChange(withFractions(mix, typed, locale.gasNames))}
      />
    </>
  );
};
