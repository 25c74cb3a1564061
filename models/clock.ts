import {roundUp} from '../format/rounding';
import type {Trip} from './trip';

// The site's clock counts whole minutes from 1970-01-01 00:00 at the site. It
// borrows UTC's calendar, so that no time zone or summer time can shift a date.

export const DAY_MIN = 1440;
const MINUTE_MS = 60_000;

type Start = Pick<Trip, 'startDate' | 'dayStartMin'>;

export const midnightOfDate = (isoDate: string): number =>
  Date.parse(`${isoDate}T00:00:00Z`) / MINUTE_MS;

export const midnightOf = (clockMin: number): number =>
  Math.floor(clockMin / DAY_MIN) * DAY_MIN;

/** `2027-06-12T09:00:00`, with no zone. */
export const isoDateTime = (clockMin: number): string =>
  new Date(Math.round(clockMin * 60) * 1000).toISOString().slice(0, 19);

export const isoDate = (clockMin: number): string =>
  isoDateTime(clockMin).slice(0, 10);

export const tripStartMin = (trip: Start): number =>
  midnightOfDate(trip.startDate) + trip.dayStartMin;

/** Uses the run time as shown, so that a day's times add up on screen. */
export const surfacingMin = (startMin: number, runTimeMin: number): number =>
  startMin + roundUp(runTimeMin);

/** What the phone's own wall clock reads. */
export const wallClockMin = (now = new Date()): number =>
  now.getTime() / MINUTE_MS - now.getTimezoneOffset();

const dateAt = (clockMin: number) => new Date(clockMin * MINUTE_MS);

export const dayOfMonth = (clockMin: number) => dateAt(clockMin).getUTCDate();

/** The first midnight of this month, or of one `later` months on. */
export const monthStart = (clockMin: number, later = 0): number => {
  const date = dateAt(clockMin);
  return (
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + later) / MINUTE_MS
  );
};

/** The midnight that begins this week's Monday. */
export const weekStart = (clockMin: number): number =>
  midnightOf(clockMin) - ((dateAt(clockMin).getUTCDay() + 6) % 7) * DAY_MIN;
