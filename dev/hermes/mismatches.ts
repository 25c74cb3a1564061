type Row = Record<string, unknown>;

/** How far a figure may be from the reference. All others must be equal. */
const TOLERANCES: Record<string, (expected: number) => number> = {
  runTimeMin: () => 0.01,
  surfacingGfPct: () => 0.01,
  gasUseL: litres => litres * 0.001,
  cnsPct: pct => pct * 0.02 + 0.2,
  otu: otu => otu * 0.02 + 0.2,
};

const agrees = (key: string, actual: unknown, expected: unknown): boolean => {
  if (Array.isArray(actual) && Array.isArray(expected)) {
    return (
      actual.length === expected.length &&
      actual.every((item, index) => agrees(key, item, expected[index]))
    );
  }
  return typeof actual === 'number' && typeof expected === 'number'
    ? Math.abs(actual - expected) <= (TOLERANCES[key]?.(expected) ?? 0)
    : actual === expected;
};

/** A line for each figure of a dive that differs from the reference. */
export const mismatches = (actual: Row, expected: Row): string[] =>
  Object.keys({...expected, ...actual})
    .filter(key => !agrees(key, actual[key], expected[key]))
    .map(
      key =>
        `${key} is ${JSON.stringify(actual[key])}, ` +
        `not ${JSON.stringify(expected[key])}`,
    );
