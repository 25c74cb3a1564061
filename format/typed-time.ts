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
 * Reads h:mm into minutes. Keypads have no colon, so `130` is 1:30 too. One or
 * two digits are minutes of a duration, and the hour of a time of day.
 */
export const readTime = (typed: string, kind: TimeKind): Reading => {
  const text = plainDigits(typed);
  if (/^\d\d?$/.test(text)) {
    return {value: Number(text) * (kind === 'clock' ? 60 : 1)};
  }
  const parts =
    WITH_SEPARATOR[kind].exec(text) ?? /^(\d+) ?([0-5]\d)$/.exec(text);
  return parts
    ? {value: Number(parts[1]) * 60 + Number(parts[2] ?? 0)}
    : {error: 'notTime'};
};
