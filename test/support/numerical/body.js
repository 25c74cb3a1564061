// A second ZHL-16C that shares no code or table with engine/. It steps dP/dt
// numerically, where the engine uses Haldane's and Schreiner's solutions.

/** Half-time, a and b for nitrogen, then for helium. */
const TABLE = [
  [5, 1.1696, 0.5578, 1.88, 1.6189, 0.477],
  [8, 1.0, 0.6514, 3.02, 1.383, 0.5747],
  [12.5, 0.8618, 0.7222, 4.72, 1.1919, 0.6527],
  [18.5, 0.7562, 0.7825, 6.99, 1.0458, 0.7223],
  [27, 0.62, 0.8126, 10.21, 0.922, 0.7582],
  [38.3, 0.5043, 0.8434, 14.48, 0.8205, 0.7957],
  [54.3, 0.441, 0.8693, 20.53, 0.7305, 0.8279],
  [77, 0.4, 0.891, 29.11, 0.6502, 0.8553],
  [109, 0.375, 0.9092, 41.2, 0.595, 0.8757],
  [146, 0.35, 0.9222, 55.19, 0.5545, 0.8903],
  [187, 0.3295, 0.9319, 70.69, 0.5333, 0.8997],
  [239, 0.3065, 0.9403, 90.34, 0.5189, 0.9073],
  [305, 0.2835, 0.9477, 115.29, 0.5181, 0.9122],
  [390, 0.261, 0.9544, 147.42, 0.5176, 0.9171],
  [498, 0.248, 0.9602, 188.24, 0.5172, 0.9217],
  [635, 0.2327, 0.9653, 240.03, 0.5119, 0.9267],
];
const VAPOUR_BAR = 0.0627;
const AIR = {gas: {o2Pct: 21, hePct: 0}, setpoint: null};

// Jest's sandbox makes each look-up of a global slow.
const {ceil, max, LN2} = Math;

export const airPressure = elevationM =>
  1.01325 * (1 - 2.25577e-5 * elevationM) ** 5.25588;

export const saturated = bar => ({
  n2: TABLE.map(() => (bar - VAPOUR_BAR) * 0.79),
  he: TABLE.map(() => 0),
});

/** Classic Runge-Kutta, in steps of at most a tenth of the half-time. */
const integrate = (start, halfMin, inspiredFrom, inspiredTo, minutes) => {
  const k = LN2 / halfMin;
  const steps = ceil((10 * minutes) / halfMin);
  const h = minutes / steps;
  const rise = (inspiredTo - inspiredFrom) / steps;
  let p = start;
  for (let step = 0; step < steps; step++) {
    const inspired = inspiredFrom + rise * step;
    const s1 = k * (inspired - p);
    const s2 = k * (inspired + rise / 2 - (p + (h * s1) / 2));
    const s3 = k * (inspired + rise / 2 - (p + (h * s2) / 2));
    const s4 = k * (inspired + rise - (p + h * s3));
    p += (h * (s1 + 2 * s2 + 2 * s3 + s4)) / 6;
  }
  return p;
};

const exposeEvenly = (body, {gas, setpoint}, fromBar, toBar, minutes) => {
  const inertPct = 100 - gas.o2Pct;
  const perPct = bar =>
    setpoint === null
      ? (bar - VAPOUR_BAR) / 100
      : inertPct && max(0, bar - VAPOUR_BAR - setpoint) / inertPct;
  const follow = (pressures, column, pct) =>
    pressures.map((p, i) =>
      integrate(
        p,
        TABLE[i][column],
        perPct(fromBar) * pct,
        perPct(toBar) * pct,
        minutes,
      ),
    );
  return {
    n2: follow(body.n2, 0, inertPct - gas.hePct),
    he: follow(body.he, 3, gas.hePct),
  };
};

/** Where a loop turns to pure oxygen on the way, the travel is halved until that no longer shows. */
export const expose = (body, breathing, fromBar, toBar, minutes) => {
  const isPure = bar => bar - VAPOUR_BAR < breathing.setpoint;
  if (isPure(fromBar) === isPure(toBar) || minutes < 1e-3) {
    return exposeEvenly(body, breathing, fromBar, toBar, minutes);
  }
  const middleBar = (fromBar + toBar) / 2;
  const halfWay = expose(body, breathing, fromBar, middleBar, minutes / 2);
  return expose(halfWay, breathing, middleBar, toBar, minutes / 2);
};

export const rest = (body, bar, minutes) =>
  expose(body, AIR, bar, bar, minutes);

/** The leading compartment's gradient factor at this pressure, in per cent. */
export const gradientPct = (body, bar) =>
  TABLE.reduce((highest, [, aN2, bN2, , aHe, bHe], i) => {
    const total = body.n2[i] + body.he[i];
    const helium = total > 0 ? body.he[i] / total : 0;
    const a = aN2 + (aHe - aN2) * helium;
    const b = bN2 + (bHe - bN2) * helium;
    return max(highest, (100 * (total - bar)) / (a + bar / b - bar));
  }, -1e9);
