import {type Profile, profileOf} from '../../models/profile';
import {useDivers, useGases} from '../../state/library';

/** Undefined for a diver who has none. */
export const useProfile = (diverId?: string): Profile | undefined => {
  const diver = useDivers().find(each => each.id === diverId);
  const gases = useGases();
  return diver && profileOf(diver, gases);
};
