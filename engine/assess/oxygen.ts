import {breathedPpO2} from '../breathing';
import type {Water} from '../pressure';
import type {Segment} from '../segments';

const HARMLESS_BAR = 0.5;
/** The figure that dive computers and Subsurface use. */
const CNS_HALF_TIME_MIN = 90;
/** Of the pulmonary dose, which Subsurface credits to Erik Baker's "Oxygen Toxicity Calculations". */
const OTU_EXPONENT = 0.83;
/** The NOAA Diving Manual's single-exposure limits from 0.6 to 1.6 bar, after our own for 0.5. */
const LIMITS_MIN = [900, 720, 570, 450, 360, 300, 240, 210, 180, 150, 120, 45];
/** Travel is summed in slices of this much ppO2. */
const SLICE_BAR = 0.025;

const exposureLimitMin = (bar: number) => {
  const place = (bar - HARMLESS_BAR) / 0.1;
  const last = LIMITS_MIN.length - 1;
  if (place >= last) {
    return Math.max(1, LIMITS_MIN[last] * 0.375 ** (place - last));
  }
  const below = Math.floor(place);
  const rise = LIMITS_MIN[below + 1] - LIMITS_MIN[below];
  return LIMITS_MIN[below] + rise * (place - below);
};

/** What these segments alone add to the oxygen clocks, and their highest ppO2. */
export const oxygenDose = (segments: Segment[], water: Water) => {
  let cnsPct = 0;
  let otu = 0;
  let maxPpO2 = 0;
  for (const segment of segments) {
    const {fromM, toM, durationMin} = segment;
    const fromBar = breathedPpO2(segment, water, fromM);
    const toBar = toM === fromM ? fromBar : breathedPpO2(segment, water, toM);
    // A loop's ppO2 does not change evenly with depth, so it is summed by the metre.
    const isEven = segment.setpoint === null || fromBar === toBar;
    const slices =
      Math.ceil(
        Math.abs(isEven ? (toBar - fromBar) / SLICE_BAR : toM - fromM),
      ) || 1;
    const minutes = durationMin / slices;
    for (let slice = 0.5; slice < slices; slice++) {
      const share = slice / slices;
      const bar = isEven
        ? fromBar + (toBar - fromBar) * share
        : breathedPpO2(segment, water, fromM + (toM - fromM) * share);
      if (bar > HARMLESS_BAR) {
        cnsPct += (100 * minutes) / exposureLimitMin(bar);
        otu += minutes * ((bar - HARMLESS_BAR) / 0.5) ** OTU_EXPONENT;
      }
    }
    maxPpO2 = Math.max(maxPpO2, fromBar, toBar);
  }
  return {cnsPct, otu, maxPpO2};
};

export const cnsAfterRest = (cnsPct: number, minutes: number): number =>
  cnsPct * 0.5 ** (minutes / CNS_HALF_TIME_MIN);
