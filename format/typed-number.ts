type TypingError = 'empty' | 'notNumber' | 'notWhole' | 'ambiguous' | 'notTime';

export type Reading = {value: number} | {error: TypingError};

/** Folds full-width forms, and what a Japanese keyboard gives for . , and - */
export const plainDigits = (text: string): string =>
  text
    .replace(/[！-～\s]/g, wide => wide.normalize('NFKC'))
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/[−ー]/g, '-')
    .trim();

const GROUPED = /^[+-]?[1-9]\d{0,2}([., '’])\d{3}(\1\d{3})*$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads a number with either decimal mark. `3,000` and `3.000` are three
 * thousand where only whole numbers fit, and ambiguous anywhere else.
 */
export const readNumber = (typed: string, isWhole: boolean): Reading => {
  const text = plainDigits(typed);
  if (text === '') {
    return {error: 'empty'};
  }
  if (GROUPED.test(text)) {
    return isWhole || !DECIMAL.test(text)
      ? {value: Number(text.replace(/[^\d-]/g, ''))}
      : {error: 'ambiguous'};
  }
  if (!DECIMAL.test(text)) {
    return {error: 'notNumber'};
  }
  const value = Number(text.replace(',', '.')) + 0;
  return isWhole && !Number.isInteger(value) ? {error: 'notWhole'} : {value};
};
