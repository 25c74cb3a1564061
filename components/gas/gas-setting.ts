import type {Water} from '../../engine';
import type {DiveOptions} from '../../models/dive-options';
import type {GasMix, GasRole} from '../../models/gas';

export type GasUse = GasRole | 'diluent';

/** Where a gas is edited: on a dive, or in a profile for a dive at sea level. */
export interface GasSetting {
  options: DiveOptions;
  water: Water;
  /** Null in a profile, and while the dive's depth cannot be read. */
  depthM: number | null;
  maxEndM: number;
  isProfile: boolean;
  isLoop: boolean;
  /** Those in the diver's profile. */
  ownMixes: GasMix[];
}
