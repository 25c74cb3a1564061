// Bühlmann's ZH-L16C, published in his Tauchmedizin (Springer), with compartment 1b
// in place of 1, as Subsurface's core/deco.cpp has it too. Half-times are minutes
// and a is bar.
// prettier-ignore
const TABLE = [
  // N2: half-time, a, b    He: half-time, a, b
  [5,    1.1696, 0.5578,    1.88,   1.6189, 0.4770],
  [8,    1.0000, 0.6514,    3.02,   1.3830, 0.5747],
  [12.5, 0.8618, 0.7222,    4.72,   1.1919, 0.6527],
  [18.5, 0.7562, 0.7825,    6.99,   1.0458, 0.7223],
  [27,   0.6200, 0.8126,    10.21,  0.9220, 0.7582],
  [38.3, 0.5043, 0.8434,    14.48,  0.8205, 0.7957],
  [54.3, 0.4410, 0.8693,    20.53,  0.7305, 0.8279],
  [77,   0.4000, 0.8910,    29.11,  0.6502, 0.8553],
  [109,  0.3750, 0.9092,    41.2,   0.5950, 0.8757],
  [146,  0.3500, 0.9222,    55.19,  0.5545, 0.8903],
  [187,  0.3295, 0.9319,    70.69,  0.5333, 0.8997],
  [239,  0.3065, 0.9403,    90.34,  0.5189, 0.9073],
  [305,  0.2835, 0.9477,    115.29, 0.5181, 0.9122],
  [390,  0.2610, 0.9544,    147.42, 0.5176, 0.9171],
  [498,  0.2480, 0.9602,    188.24, 0.5172, 0.9217],
  [635,  0.2327, 0.9653,    240.03, 0.5119, 0.9267],
];

const column = (index: number) => TABLE.map(row => row[index]);

/** How fast each compartment takes up or gives off one gas. */
const kinetics = (halfTimesMin: number[]) => {
  const rates = halfTimesMin.map(minutes => Math.LN2 / minutes);
  const byMinute: number[][] = [];
  return {
    rates,
    /** The share of a pressure difference that is left after whole minutes, as stops are. */
    leftAfter: (minutes: number) =>
      (byMinute[minutes] ??= rates.map(rate => Math.exp(rate * -minutes))),
  };
};

export type Kinetics = ReturnType<typeof kinetics>;

export const COMPARTMENTS = TABLE.length;
export const NITROGEN = kinetics(column(0));
export const N2_A = column(1);
export const N2_B = column(2);
export const HELIUM = kinetics(column(3));
export const HE_A = column(4);
export const HE_B = column(5);
