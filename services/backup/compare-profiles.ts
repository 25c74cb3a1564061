import {dequal} from 'dequal';
import type {DiverProfile} from '../../models/diver';
import {type GasMix, isSameMix} from '../../models/gas';
import {type Choices, type Offer, offerOf} from './choices';

/** The figures of a profile, in the groups in which they can be taken. */
export const PROFILE_PARTS = {
  gradients: ['gfLow', 'gfHigh'],
  sac: ['sacBottom', 'sacDeco'],
  cylinder: ['cylinder'],
  endLimit: ['maxEndM'],
  rebreather: ['rebreather'],
} as const;

export type ProfilePart = keyof typeof PROFILE_PARTS;
export type PartOffer = Offer & {part: ProfilePart};
/** `here` is the mix that it would replace. */
export type MixOffer = Offer & {sent: GasMix; here?: GasMix};

export const partOffers = (
  here: DiverProfile,
  sent: DiverProfile,
  choices: Choices,
): PartOffer[] =>
  (Object.keys(PROFILE_PARTS) as ProfilePart[])
    .filter(part =>
      PROFILE_PARTS[part].some(key => !dequal(here[key], sent[key])),
    )
    .map(part => ({part, ...offerOf(choices, `${sent.id}/${part}`)}));

type Likeness = (here: GasMix, sent: GasMix) => boolean;

const isEqual: Likeness = (here, sent) => dequal(here, {...sent, id: here.id});

/** A diver who was entered on both phones has the same mixes under other ids. */
const LIKENESSES: Likeness[] = [
  (here, sent) => here.id === sent.id,
  isEqual,
  (here, sent) => isSameMix(here, sent) && here.role === sent.role,
];

/** The file's mixes that this phone lacks or has otherwise. Its own further ones are no difference. */
export const mixOffers = (
  hereMixes: GasMix[],
  sentMixes: GasMix[],
  choices: Choices,
): MixOffer[] => {
  const free = new Set(hereMixes);
  const pairs = new Map<GasMix, GasMix>();
  for (const isLike of LIKENESSES) {
    for (const sent of sentMixes.filter(mix => !pairs.has(mix))) {
      const here = hereMixes.find(mix => free.has(mix) && isLike(mix, sent));
      if (here) {
        pairs.set(sent, here);
        free.delete(here);
      }
    }
  }
  return sentMixes
    .map(sent => ({
      sent,
      here: pairs.get(sent),
      ...offerOf(choices, `mix/${sent.id}`),
    }))
    .filter(({here, sent}) => !(here && isEqual(here, sent)));
};
