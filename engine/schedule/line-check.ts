import {COMPARTMENTS} from '../coefficients';
import {inspired} from '../gas';
import {isUnderLine} from '../gf-line';
import {pressureAt, type Water} from '../pressure';
import {partWay, type Segment} from '../segments';

const SAMPLES = 48;

/** Could a compartment that is above ambient pressure still take on gas here? */
const mayLoadFurther = (segment: Segment, water: Water) => {
  const {gas, before, after} = segment;
  const ambientBar = pressureAt(water, segment.toM);
  const {n2Bar, heBar} = inspired(gas, pressureAt(water, segment.fromM));
  if (n2Bar + heBar > ambientBar) {
    return true;
  }
  for (let i = 0; heBar > 0 && i < COMPARTMENTS; i++) {
    if (before.pHe[i] < heBar && before.pN2[i] + after.pHe[i] > ambientBar) {
      return true;
    }
  }
  return false;
};

const crossesLine = (segment: Segment, water: Water) => {
  const samples = Math.min(SAMPLES, Math.ceil(segment.durationMin * 8));
  for (let sample = 1; sample <= samples; sample++) {
    // Fast compartments peak early, so the samples crowd towards the start.
    const {depthM, loading} = partWay(segment, water, (sample / samples) ** 2);
    if (!isUnderLine(loading, segment.line, water, depthM)) {
      return true;
    }
  }
  return false;
};

/**
 * The ascent rules look only at the moment of leaving a stop, which is enough
 * while tissues unload. A switch to far more helium can load one further and
 * push it over the line in between.
 */
export const staysUnderLine = (segments: Segment[], water: Water): boolean =>
  segments.every((segment, index) => {
    const {kind, line} = segment;
    const previous = segments[index - 1];
    const isOnTheWayUp =
      kind === 'level'
        ? previous.kind === 'ascent' && previous.line === line
        : kind !== 'descent';
    return !(
      isOnTheWayUp &&
      mayLoadFurther(segment, water) &&
      crossesLine(segment, water)
    );
  });
