import type {Step} from '../../models/dived';
import {type CarriedGas, isSameMix, type Mix} from '../../models/gas';
import type {Kit} from '../../models/kit';
import type {Water} from '../pressure';
import {freshLine} from '../schedule/simulation';
import {breathe, isStop, type Segment} from '../segments';
import type {Loading} from '../tissues';

export const stepsOf = (segments: Segment[]): Step[] =>
  segments.map(segment => ({
    durationS: segment.durationMin * 60,
    toM: segment.toM,
    o2Pct: segment.gas.o2Pct,
    hePct: segment.gas.hePct,
    setpoint: segment.setpoint,
    ...(isStop(segment) && {stop: segment.kind}),
  }));

/** Each mix once, in the order first breathed. */
export const mixesBreathed = (steps: Mix[]): Mix[] => {
  const mixes = new Map<string, Mix>();
  steps.forEach(({o2Pct, hePct}, index) => {
    if (index === 0 || !isSameMix(steps[index], steps[index - 1])) {
      mixes.set(`${o2Pct}/${hePct}`, {o2Pct, hePct});
    }
  });
  return [...mixes.values()];
};

/** One object for each mix, since a switch is told by identity: the kit's own, if it has one. */
const gasFinder = (kit: Kit) => {
  const gases = [...kit.gases];
  return (mix: Mix): CarriedGas => {
    const known = gases.find(gas => isSameMix(gas, mix));
    if (known) {
      return known;
    }
    const {o2Pct, hePct} = mix;
    const id = `dived-${gases.length}`;
    gases.push({...kit.gases[0], id, name: '', o2Pct, hePct});
    return gases[gases.length - 1];
  };
};

const travelKind = (fromM: number, toM: number) => {
  if (fromM === toM) {
    return 'level';
  }
  return toM > fromM ? 'descent' : 'ascent';
};

/** Takes a diver along a profile, whatever it does to them. */
export const segmentsAlong = (
  steps: Step[],
  kit: Kit,
  tissues: Loading,
  water: Water,
): Segment[] => {
  const gasFor = gasFinder(kit);
  const line = freshLine(kit);
  let before = tissues;
  let fromM = 0;
  let startMin = 0;
  return steps.map(step => {
    const {toM, setpoint} = step;
    const gas = gasFor(step);
    const durationMin = step.durationS / 60;
    const segment: Segment = {
      kind: step.stop ?? travelKind(fromM, toM),
      fromM,
      toM,
      startMin,
      durationMin,
      gas,
      setpoint,
      sac: step.stop ? kit.sacDeco : kit.sacBottom,
      line,
      before,
      after: breathe(before, {gas, setpoint}, water, fromM, toM, durationMin),
    };
    before = segment.after;
    fromM = toM;
    startMin += durationMin;
    return segment;
  });
};
