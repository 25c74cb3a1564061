import {surfacingMin} from '../../models/clock';
import type {Dive} from '../../models/dive';
import {
  type DivedEntry,
  entryOf,
  maxDepthMOf,
  teamEntryOf,
} from '../../models/dived';
import type {Kit} from '../../models/kit';
import {oxygenDose} from '../assess/oxygen';
import {oxygenWarnings} from '../assess/warnings';
import {waterOf} from '../pressure';
import type {DiverStart} from '../results';
import {endMin, type Segment} from '../segments';
import type {TissueState} from '../tissues';
import {highestGradient} from '../tolerance';
import {caution, danger, dangersFirst, type Warning} from '../warning';
import {checkAgainstLine, type Crossing, GF_NOISE} from './crossing';
import {alongside} from './own-gases';
import {segmentsAlong} from './steps';

/** What a dive really did to one diver. */
export interface DivedResult {
  kind: 'dived';
  diverId: string;
  source: DivedEntry['source'];
  startMin: number;
  /** Those of a log need not include a level. */
  segments: Segment[];
  totalRunTimeMin: number;
  maxDepthM: number;
  tissuesAtSurface: TissueState;
  surfacingGfPct: number;
  /** The highest on any ascent. */
  peakGfPct: number;
  crossing: Crossing | null;
  /** At some point a direct ascent would have gone over GF high. */
  neededStops: boolean;
  maxPpO2: number;
  /** At surfacing, with what is left from earlier dives. */
  cnsPct: number;
  otu: number;
  warnings: Warning[];
}

/** In whole points, rounded apart, so that no crossing reads as none. */
const gradientWarnings = (crossing: Crossing | null, peakGfPct: number) => {
  const found: Warning[] = [];
  if (peakGfPct > 100 + GF_NOISE) {
    found.push(danger({code: 'overMValue', gfPct: Math.ceil(peakGfPct)}));
  }
  if (crossing) {
    found.push(
      caution({
        code: 'crossedLine',
        depthM: crossing.depthM,
        gfPct: Math.ceil(crossing.gfPct),
        limitPct: Math.floor(crossing.limitPct + GF_NOISE),
      }),
    );
  }
  return found;
};

/** Starts are rounded down and surfacings up, so one minute is no overlap. */
const overlapWarnings = ({intervalMin}: DiverStart) =>
  intervalMin !== null && intervalMin < -1
    ? [danger({code: 'overlap', overlapMin: -intervalMin})]
    : [];

/** Follows a dive that was dived. Someone with no entry has the team's depths on this kit's gases. */
export const followDived = (
  dive: Dive,
  kit: Kit,
  surfaceBar: number,
  startAt: (clockMin: number) => DiverStart,
): DivedResult => {
  const {options} = dive;
  const water = waterOf(surfaceBar, options.waterType);
  const own = entryOf(dive, kit.diverId);
  const entry = own ?? teamEntryOf(dive);
  const start = startAt(entry.startMin);
  const {tissues} = start;
  const steps = own
    ? own.steps
    : alongside(entry.steps, {kit, tissues, options, water});
  const segments = segmentsAlong(steps, kit, tissues, water);
  const last = segments[segments.length - 1];
  const {line, crossing, peakGfPct} = checkAgainstLine(
    segments,
    options,
    water,
  );
  const dose = oxygenDose(segments, water);
  const cnsPct = start.cnsPct + dose.cnsPct;
  return {
    kind: 'dived',
    diverId: kit.diverId,
    source: entry.source,
    startMin: entry.startMin,
    segments: segments.map(segment => ({...segment, line})),
    totalRunTimeMin: endMin(last),
    maxDepthM: maxDepthMOf(steps),
    tissuesAtSurface: {
      ...last.after,
      timestampMin: surfacingMin(entry.startMin, endMin(last)),
    },
    surfacingGfPct: highestGradient(last.after, surfaceBar) * 100,
    peakGfPct,
    crossing,
    neededStops: line.firstStopM !== null,
    maxPpO2: dose.maxPpO2,
    cnsPct,
    otu: dose.otu,
    warnings: dangersFirst([
      ...gradientWarnings(crossing, peakGfPct),
      ...overlapWarnings(start),
      ...oxygenWarnings(cnsPct, start.otu + dose.otu),
    ]),
  };
};
