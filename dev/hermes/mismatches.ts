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

/** A line for each figure of the reference that a dive, or its bailout, differs from. */
export const mismatches = (actual: Row, expected: Row): string[] =>
  Object.keys(expected).flatMap(key => {
    if (key === 'bailout' && actual.bailout) {
      return mismatches(actual.bailout as Row, expected.bailout as Row).map(
        line => `bailout ${line}`,
      );
    }
    return agrees(key, actual[key], expected[key])
      ? []
      : `${key} is ${JSON.stringify(actual[key])}, ` +
          `not ${JSON.stringify(expected[key])}`;
  });
