import {View} from 'react-native';
import type {DiverProfile} from '../../models/diver';
import type {GasMix} from '../../models/gas';
import type {
  DiverOutcome,
  MixOffer,
  ProfilePart,
} from '../../services/backup-service';
import {layout} from '../../stylesheets/layout';
import {type Locale, useLocale} from '../generic/locale';
import {Picker} from '../generic/Picker';
import {Text} from '../generic/Text';
import {cylinderName, gasAndSize, gasName} from '../plan/gas-names';
import {gradientsName} from '../plan/names';
import {insteadText} from './difference-text';
import {type Choosing, OfferCheck} from './OfferCheck';

/** No id has a star in it. */
const SOMEONE_NEW = '*';

const partText = (locale: Locale, part: ProfilePart, diver: DiverProfile) => {
  const {t, f} = locale;
  const {maxEndM, rebreather} = diver;
  switch (part) {
    case 'gradients':
      return gradientsName(diver);
    case 'sac':
      return f.pair('sac', diver.sacBottom, diver.sacDeco);
    case 'cylinder':
      return cylinderName(locale, diver.cylinder);
    case 'endLimit':
      return maxEndM === null ? t('handOver.notSet') : f.depth(maxEndM);
    case 'rebreather':
      return rebreather
        ? f.pair('ppO2', rebreather.lowSetpoint, rebreather.highSetpoint)
        : t('handOver.notSet');
  }
};

const mixText = (locale: Locale, {sent, here}: MixOffer) => {
  const {t} = locale;
  const named = (mix: GasMix) =>
    (mix.role === 'deco' ? gasAndSize : gasName)(locale, mix);
  return here
    ? insteadText(locale, gasName(locale, here), named(sent), named(here))
    : t('handOver.addMix', {gas: named(sent)});
};

interface Props extends Choosing {
  outcome: DiverOutcome;
  /** This phone's divers who are nobody else in the file. */
  unmatched: DiverProfile[];
}

/** One of the file's divers: who they are here, and what can be taken from their profile. */
export const DiverOffer = ({outcome, unmatched, ...choosing}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const {choices, onChoose} = choosing;
  const {sent, here, name, isKnown, parts, mixes} = outcome;
  const candidates = here ? [here, ...unmatched] : unmatched;
  const differs = parts.length + mixes.length > 0;
  const status = differs ? 'tickToTake' : here ? 'present' : 'new';
  return (
    <View style={layout.tightStack}>
      {!isKnown && candidates.length > 0 ? (
        <Picker
          label={t('handOver.whoIs', {name: sent.name})}
          hint={here ? t(`handOver.${status}`) : t('handOver.addedAs', {name})}
          options={[
            {value: SOMEONE_NEW, label: t('handOver.someoneNew')},
            ...candidates.map(diver => ({value: diver.id, label: diver.name})),
          ]}
          value={here?.id ?? SOMEONE_NEW}
          onChange={id =>
            onChoose({
              ...choices,
              sameAs: new Map(choices.sameAs).set(
                sent.id,
                id === SOMEONE_NEW ? null : id,
              ),
            })
          }
        />
      ) : (
        <View accessible>
          <Text bold>{name}</Text>
          <Text kind="small" tone="muted">
            {t(`handOver.${status}`)}
          </Text>
        </View>
      )}
      {parts.map(offer => (
        <OfferCheck
          key={offer.key}
          label={insteadText(
            locale,
            t(`handOver.profile.${offer.part}`),
            partText(locale, offer.part, sent),
            partText(locale, offer.part, here ?? sent),
          )}
          offer={offer}
          {...choosing}
        />
      ))}
      {mixes.map(offer => (
        <OfferCheck
          key={offer.key}
          label={mixText(locale, offer)}
          offer={offer}
          {...choosing}
        />
      ))}
    </View>
  );
};
