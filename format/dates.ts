const MINUTE_MS = 60_000;

/** Each takes minutes on the site's clock, which is read as UTC so that it never shifts. */
export const dateFormats = (tag: string) => {
  const style = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (clockMin: number) => {
      format ??= new Intl.DateTimeFormat(tag, {...options, timeZone: 'UTC'});
      return format.format(clockMin * MINUTE_MS);
    };
  };
  const withYear = style({day: 'numeric', month: 'short', year: 'numeric'});
  const withoutYear = style({day: 'numeric', month: 'short'});
  return {
    date: style({day: 'numeric', month: 'long', year: 'numeric'}),
    /** Names the year once: first in Japanese, last elsewhere. Hermes has no formatRange. */
    dates: (fromMin: number, toMin: number) =>
      tag.startsWith('ja')
        ? `${withYear(fromMin)}〜${withoutYear(toMin)}`
        : `${withoutYear(fromMin)} – ${withYear(toMin)}`,
    dayAndMonth: withoutYear,
    day: style({weekday: 'long', day: 'numeric', month: 'long'}),
    shortDay: style({weekday: 'short', day: 'numeric', month: 'short'}),
    month: style({month: 'long', year: 'numeric'}),
    weekday: style({weekday: 'short'}),
    /** Always 24-hour, like the field in which it is typed. */
    clock: (clockMin: number) =>
      new Date(clockMin * MINUTE_MS).toISOString().slice(11, 16),
  };
};
