import {plainDigits, type Reading} from './typed-number';

export type TimeKind = 'duration' | 'clock';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `1:30` for a duration, `01:30` for a time of day. */
export const writeTime = (minutes: number, kind: TimeKind): string => {
  const hours = Math.floor(minutes / 60);
  return `${kind === 'clock' ? twoDigits(hours) : hours}:${twoDigits(
    minutes % 60,
  )}`;
};

// 9.30 is a time of day, but as a duration 1.50 could mean an hour and a half.
const WITH_SEPARATOR = {
  duration: /^(\d+) ?[:h] ?([0-5]\d)?$/i,
  clock: /^(\d+) ?[:h.,] ?([0-5]\d)?$/i,
};

/**
 * Reads h:mm into minutes. Keypads have no colon, so `130` is 1:30 too. Digits
 * that cannot be h:mm, as `90` or `180`, are minutes of a duration. One or two
 * are the hour of a time of day.
 */
export const readTime = (typed: string, kind: TimeKind): Reading => {
  const text = plainDigits(typed);
  const parts =
    WITH_SEPARATOR[kind].exec(text) ?? /^(\d+) ?([0-5]\d)$/.exec(text);
  if (parts) {
    return {value: Number(parts[1]) * 60 + Number(parts[2] ?? 0)};
  }
  if (kind === 'clock') {
    return /^\d\d?$/.test(text)
      ? {value: Number(text) * 60}
      : {error: 'notTime'};
  }
  return /^\d+$/.test(text) ? {value: Number(text)} : {error: 'notTime'};
};

/** The minutes that a duration read as h:mm may have meant instead: `120` is also 2:00. */
export const alsoMinutes = (typed: string): number | undefined => {
  const text = plainDigits(typed);
  return /^[1-9]\d?[0-5]\d$/.test(text) ? Number(text) : undefined;
};
