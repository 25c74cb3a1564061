import {inspired} from '../breathing';
import {COMPARTMENTS, HELIUM} from '../coefficients';
import {type GfLine, isUnderLine} from '../gf-line';
import {pressureAt, type Water} from '../pressure';
import {partWay, type Segment} from '../segments';

const SAMPLES = 48;

/** Could a compartment above ambient pressure move further above it here? */
const mayLoadFurther = (segment: Segment, water: Water) => {
  const {before, after, fromM, toM, durationMin} = segment;
  const fromBar = pressureAt(water, fromM);
  const toBar = pressureAt(water, toM);
  const lowestBar = toM > fromM ? fromBar : toBar;
  const {n2Bar, heBar} = inspired(segment, fromBar);
  if (n2Bar + heBar > lowestBar) {
    return true;
  }
  // Only a compartment with less helium than is breathed takes on more.
  if (
    heBar === 0 ||
    (toM <= fromM && Math.max(...before.pN2) + heBar <= lowestBar)
  ) {
    return false;
  }
  // On a descent, helium has to come in faster than the water pressure rises.
  const risePerMin = toM > fromM ? (toBar - fromBar) / durationMin : 0;
  for (let i = 0; i < COMPARTMENTS; i++) {
    if (
      before.pN2[i] + after.pHe[i] > lowestBar &&
      HELIUM.rates[i] * (heBar - before.pHe[i]) > risePerMin
    ) {
      return true;
    }
  }
  return false;
};

const crosses = (segment: Segment, line: GfLine, water: Water) => {
  const samples = Math.min(SAMPLES, Math.ceil(segment.durationMin * 8));
  for (let sample = 1; sample <= samples; sample++) {
    // Fast compartments peak early, so the samples crowd towards the start.
    const {depthM, loading} = partWay(segment, water, (sample / samples) ** 2);
    if (!isUnderLine(loading, line, water, depthM)) {
      return true;
    }
  }
  return false;
};

/**
 * GF high is the bound until the ascent begins. It is also the bound for a diver
 * who came down again already above GF low, and is waiting to get under it.
 */
const goesOver = (segment: Segment, hasBegun: boolean, water: Water) => {
  const {line, before, fromM} = segment;
  const gfHigh = {...line, firstStopM: null};
  const bound = (hasBegun ? [line, gfHigh] : [gfHigh]).find(each =>
    isUnderLine(before, each, water, fromM),
  );
  return bound !== undefined && crosses(segment, bound, water);
};

/**
 * The ascent rules look only at the moment of leaving a stop, which is enough
 * while tissues unload. A change to far more helium can load one further and
 * push it over the line in between.
 */
export const staysUnderLine = (segments: Segment[], water: Water): boolean => {
  let begun: GfLine | null = null;
  return segments.every(segment => {
    if (segment.kind !== 'descent' && segment.kind !== 'level') {
      begun = segment.line;
    }
    return !(
      mayLoadFurther(segment, water) &&
      goesOver(segment, segment.line === begun, water)
    );
  });
};
