import {useRecoilState} from 'recoil';
import {distinctLineup, type Lineup} from '../engine';
import type {Dive} from '../models/dive';
import {isOnTeam} from '../models/team';
import {stored} from './atoms';
import {useDivers} from './library';

const ONLY_THE_DIVE: Lineup = [null];

/** By dive id. Variants are sketches, and last until the app is closed. */
const lineupsState = stored<Partial<Record<string, Lineup>>>('lineups', {});

/** The variants that a dive is compared with. */
export const useLineup = (dive: Dive) => {
  const [lineups, setLineups] = useRecoilState(lineupsState);
  const divers = useDivers();
  // Adopting a variant must not bring back a diver who was deleted since.
  const kept = (lineups[dive.id] ?? ONLY_THE_DIVE).filter(variant =>
    (variant ?? dive).team.every(
      ({diverId}) =>
        isOnTeam(dive, diverId) || divers.some(({id}) => id === diverId),
    ),
  );
  const lineup = distinctLineup(kept, dive);
  return {
    lineup,
    /** The dive was pinned, and has not been changed since. */
    isPinned: lineup.length < kept.length,
    setLineup: (next: Lineup) => setLineups({...lineups, [dive.id]: next}),
  };
};
