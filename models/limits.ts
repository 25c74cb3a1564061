import type {Quantity} from '../format/units';

/** What a number may be, in stored (metric) units. Fields and schemas share it. */
export interface Range {
  quantity: Quantity;
  min: number;
  max: number;
  /** `min` itself is refused. */
  aboveMin?: boolean;
  /** `typed`: whole as typed, though psi or feet are stored as fractions. */
  whole?: 'typed' | 'stored';
}

export const RANGES = {
  depthM: {quantity: 'depth', min: 1, max: 150},
  bottomTimeMin: {quantity: 'minutes', min: 1, max: 300},
  gf: {quantity: 'gradient', min: 10, max: 100, whole: 'stored'},
  rate: {quantity: 'rate', min: 0, max: 60, aboveMin: true},
  sac: {quantity: 'sac', min: 1, max: 100},
  o2Pct: {quantity: 'percent', min: 5, max: 100},
  hePct: {quantity: 'percent', min: 0, max: 95},
  ppO2: {quantity: 'ppO2', min: 1, max: 1.6},
  volumeL: {quantity: 'waterVolume', min: 0.5, max: 60},
  pressureBar: {quantity: 'pressure', min: 10, max: 350, whole: 'typed'},
  reserveBar: {quantity: 'pressure', min: 0, max: 300, whole: 'typed'},
  elevationM: {quantity: 'elevation', min: 0, max: 5000, whole: 'typed'},
  arrivalHours: {quantity: 'hours', min: 0, max: 168},
  intervalMin: {quantity: 'minutes', min: 0, max: 59999, whole: 'stored'},
  timeOfDayMin: {quantity: 'minutes', min: 0, max: 1439, whole: 'stored'},
  switchMin: {quantity: 'minutes', min: 1, max: 5, whole: 'stored'},
  oxygenOnMin: {quantity: 'minutes', min: 5, max: 60, whole: 'stored'},
  oxygenOffMin: {quantity: 'minutes', min: 1, max: 15, whole: 'stored'},
  safetyStopM: {quantity: 'depth', min: 3, max: 6.1},
  safetyStopMin: {quantity: 'minutes', min: 1, max: 10, whole: 'stored'},
  stressFactor: {quantity: 'factor', min: 1, max: 4},
  extraMin: {quantity: 'minutes', min: 1, max: 30, whole: 'stored'},
  extraDepthM: {quantity: 'depth', min: 1, max: 15.3},
  runTimeCapMin: {quantity: 'minutes', min: 1, max: 999, whole: 'stored'},
  problemMin: {quantity: 'minutes', min: 1, max: 10, whole: 'stored'},
  maxEndM: {quantity: 'depth', min: 10, max: 61},
  setpoint: {quantity: 'ppO2', min: 0.4, max: 1.6},
  oxygenRate: {quantity: 'oxygenRate', min: 0.5, max: 4},
  loopVolumeL: {quantity: 'waterVolume', min: 3, max: 15},
  scrubberMin: {quantity: 'minutes', min: 30, max: 720, whole: 'stored'},
  repeats: {quantity: 'count', min: 1, max: 30, whole: 'stored'},
} as const satisfies Record<string, Range>;

export const LIMITS = {
  nameLength: 80,
  notesLength: 2000,
  decoGases: 8,
  cylindersOfMix: 9,
  levels: 10,
  buddies: 5,
  divesInTrip: 200,
  backupBytes: 20_000_000,
} as const;

export const isInRange = (value: number, range: Range): boolean =>
  (range.aboveMin ? value > range.min : value >= range.min) &&
  value <= range.max &&
  (range.whole !== 'stored' || Number.isInteger(value));

/** Counts code points, so that an emoji or a rare kanji is one character. */
export const fitsLength = (text: string, most: number): boolean =>
  text.length <= most || (text.length <= 2 * most && [...text].length <= most);
