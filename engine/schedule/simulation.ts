import type {DiveOptions} from '../../models/dive-options';
import type {CarriedGas} from '../../models/gas';
import type {Kit} from '../../models/kit';
import type {Breathing} from '../breathing';
import {ascentGas} from '../breathing/gas-choice';
import type {GfLine} from '../gf-line';
import type {Water} from '../pressure';
import {breathe, type Segment, type SegmentKind} from '../segments';
import type {Loading} from '../tissues';
import type {RangeReason} from '../warning';

/** For the stops, and apart from them for the travel up. */
export const MAX_DECO_MIN = 300;

/** One diver, part of the way through a dive. */
export interface DiverState extends Breathing<CarriedGas> {
  kit: Kit;
  loading: Loading;
  /** Stays as it is on the way up, until the first row of the table. */
  sac: number;
  /** During an oxygen break, the oxygen to go back to. */
  pausedGas: CarriedGas | null;
  /** How far into the round of oxygen and break. */
  oxygenMin: number;
  line: GfLine;
  segments: Segment[];
}

/** A team on one schedule, as it is worked out. Never leaves this folder. */
export interface Simulation {
  options: DiveOptions;
  water: Water;
  team: DiverState[];
  depthM: number;
  maxDepthM: number;
  timeMin: number;
  stopsMin: number;
  travelUpMin: number;
  /** Someone's GF line has begun, and the team has not gone down since. */
  isPastFirstStop: boolean;
  failure: RangeReason | null;
}

export const freshLine = ({gfLow, gfHigh}: Kit): GfLine => ({
  gfLow,
  gfHigh,
  firstStopM: null,
});

export const newDiverState = (
  kit: Kit,
  loading: Loading,
  {gas, setpoint}: Breathing<CarriedGas>,
): DiverState => ({
  kit,
  loading,
  gas,
  setpoint,
  sac: kit.sacBottom,
  pausedGas: null,
  oxygenMin: 0,
  line: freshLine(kit),
  segments: [],
});

export const newSimulation = (
  options: DiveOptions,
  water: Water,
  team: DiverState[],
): Simulation => ({
  options,
  water,
  team,
  depthM: 0,
  maxDepthM: 0,
  timeMin: 0,
  stopsMin: 0,
  travelUpMin: 0,
  isPastFirstStop: false,
  failure: null,
});

/** Takes the whole team through one segment. */
export const advance = (
  sim: Simulation,
  kind: SegmentKind,
  toM: number,
  durationMin: number,
): void => {
  const {depthM: fromM, timeMin: startMin, team} = sim;
  const isRow = fromM === toM && kind !== 'level';
  for (let i = 0; i < team.length; i++) {
    const diver = team[i];
    const before = diver.loading;
    if (isRow) {
      diver.sac = diver.kit.sacDeco;
    }
    diver.loading = breathe(before, diver, sim.water, fromM, toM, durationMin);
    diver.segments.push({
      kind: diver.pausedGas && isRow ? 'break' : kind,
      fromM,
      toM,
      startMin,
      durationMin,
      gas: diver.gas,
      setpoint: diver.setpoint,
      sac: diver.sac,
      line: diver.line,
      before,
      after: diver.loading,
    });
  }
  sim.depthM = toM;
  sim.timeMin += durationMin;
};

export const travelUp = (sim: Simulation, toM: number): void => {
  const {ascentRate, decoAscentRate} = sim.options;
  const rate = sim.isPastFirstStop ? decoAscentRate ?? ascentRate : ascentRate;
  const minutes = (sim.depthM - toM) / rate;
  advance(sim, 'ascent', toM, minutes);
  sim.travelUpMin += minutes;
  if (sim.travelUpMin > MAX_DECO_MIN + 1e-9) {
    sim.failure ??= 'tooLong';
  }
};

/** Puts each diver on their gas for the way to `nextM`, and says whether anyone switched. */
export const switchGases = (
  sim: Simulation,
  nextM: number,
  isPlanned: boolean,
): boolean => {
  let hasSwitched = false;
  for (let i = 0; i < sim.team.length; i++) {
    const diver = sim.team[i];
    const inUse = diver.pausedGas ?? diver.gas;
    const {gases} = diver.kit;
    const hasChoice = gases.length > 1 && diver.setpoint === null;
    const gas = hasChoice
      ? ascentGas(gases, inUse, sim, nextM, isPlanned)
      : inUse;
    if (gas !== inUse) {
      diver[diver.pausedGas ? 'pausedGas' : 'gas'] = gas;
      hasSwitched = true;
    }
  }
  return hasSwitched;
};
