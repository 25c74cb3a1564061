import {
  noStopDive,
  noStopRow,
  type PlannedDive,
  stopDepthM,
} from '../../engine';
import {roundNearest} from '../../format/rounding';
import {useEditDive} from '../../state/open-dive';
import {useLocale} from '../generic/locale';
import {usePauseTaps} from '../generic/TapGuard';
import {LimitTable, type OnPick} from './LimitTable';
import {useTableMixes} from './mixes';

const STEPS = [-2, -1, 0, 1, 2];
const COLUMNS = 3;

interface Props {
  tripDive: PlannedDive;
  member: number;
}

/** The no-stop table around a plan of one level. A cell becomes the plan. */
export const NearbyLimits = ({tripDive, member}: Props) => {
  const {t, f} = useLocale();
  const edit = useEditDive();
  const pauseTaps = usePauseTaps();
  const kit = tripDive.dive.team[member];
  const {depthM} = tripDive.dive.levels[0];
  const mixes = useTableMixes(kit, COLUMNS);
  const depthsM = STEPS.map(steps =>
    steps ? roundNearest(depthM + stopDepthM(f.units, steps), 6) : depthM,
  ).filter(each => each >= Math.min(depthM, stopDepthM(f.units, 2)));
  const adopt: OnPick = (...cell) => {
    // The rows move, to have the new depth in the middle.
    pauseTaps();
    edit(dive => noStopDive(dive, member, ...cell), t('noStop.adopted'));
  };
  return (
    <LimitTable
      rows={depthsM.map(each => noStopRow(tripDive, member, mixes, each))}
      mixes={mixes}
      isLoop={kit.rebreather !== null}
      planned={{depthM, column: mixes.indexOf(kit.gases[0])}}
      onPick={adopt}
    />
  );
};
