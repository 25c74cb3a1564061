import type {DiverProfile} from '../../models/diver';
import {freeNames} from '../../models/free-name';
import {lackedIds} from '../../models/gaps';
import type {GasMix} from '../../models/gas';
import {newId} from '../../models/ids';
import {byId, type Library} from '../../models/library';
import type {Choices} from './choices';
import {
  type MixOffer,
  mixOffers,
  type PartOffer,
  partOffers,
  PROFILE_PARTS,
} from './compare-profiles';
import type {DiverMatches} from './match-divers';

export interface DiverOutcome {
  sent: DiverProfile;
  /** Undefined for someone new. */
  here?: DiverProfile;
  /** As they are, or will be, called here. */
  name: string;
  /** Recognised, so the user need not be asked. */
  isKnown: boolean;
  parts: PartOffer[];
  mixes: MixOffer[];
}

type Gases = Map<string, GasMix>;

const mixesIn = (gases: Gases, {gasIds}: DiverProfile) =>
  gasIds.flatMap(id => gases.get(id) ?? []);

/** Under a new id if its own is taken. */
const addMix = (gases: Gases, mix: GasMix): string => {
  const id = gases.has(mix.id) ? newId() : mix.id;
  gases.set(id, {...mix, id});
  return id;
};

/** The profile with what the user has taken, remembering who they said it is. */
const updated = (
  here: DiverProfile,
  {sent, isKnown, parts, mixes}: DiverOutcome,
  gases: Gases,
): DiverProfile => {
  let diver = isKnown ? here : {...here, aliasIds: [...here.aliasIds, sent.id]};
  for (const {part} of parts.filter(offer => offer.isTaken)) {
    for (const key of PROFILE_PARTS[part]) {
      diver = {...diver, [key]: sent[key]};
    }
  }
  for (const mix of mixes.filter(offer => offer.isTaken)) {
    if (mix.here) {
      gases.set(mix.here.id, {...mix.sent, id: mix.here.id});
    } else {
      diver = {...diver, gasIds: [...diver.gasIds, addMix(gases, mix.sent)]};
    }
  }
  return diver;
};

export const mergeDivers = (
  library: Library,
  file: Library,
  {matches, knownIds}: DiverMatches,
  choices: Choices,
) => {
  const divers = byId(library.divers);
  const gases = byId(library.gases);
  const sentGases = byId(file.gases);
  const freeName = freeNames(library.divers);

  const listedIds = library.divers.flatMap(diver => diver.gasIds);
  const lostIds = lackedIds(listedIds, library.gases);
  const ownedIds = new Set(listedIds);
  for (const mix of file.gases.filter(({id}) => lostIds.has(id))) {
    gases.set(mix.id, mix);
  }

  const outcomes = file.divers.map((sent): DiverOutcome => {
    const here = matches.get(sent.id);
    if (!here) {
      const name = freeName(sent.name);
      const gasIds = mixesIn(sentGases, sent).map(mix => {
        // Mixes outlive a lost file of divers.
        if (!ownedIds.has(mix.id)) {
          gases.delete(mix.id);
        }
        return addMix(gases, mix);
      });
      divers.set(sent.id, {...sent, name, gasIds});
      return {sent, name, isKnown: false, parts: [], mixes: []};
    }
    const outcome = {
      sent,
      here,
      name: here.name,
      isKnown: knownIds.has(sent.id),
      parts: partOffers(here, sent, choices),
      mixes: mixOffers(mixesIn(gases, here), mixesIn(sentGases, sent), choices),
    };
    divers.set(here.id, updated(here, outcome, gases));
    return outcome;
  });
  return {
    divers: [...divers.values()],
    gases: [...gases.values()],
    outcomes,
  };
};
