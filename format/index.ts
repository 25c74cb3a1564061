import {dateFormats} from './dates';
import {roundAsTyped, roundDown, roundNearest, roundUp} from './rounding';
import {writeTime} from './typed-time';
import {type Quantity, type Unit, unitOf, type UnitSystem} from './units';

type Rounding = (value: number, digits: number) => number;

/** A space that never breaks, so that no line ends between a number and its unit. */
export const UNIT_SPACE = '\u00a0';

export const partsOf = (amount: string) => {
  const [number, ...unit] = amount.split(UNIT_SPACE);
  return {number, unit: unit.join(UNIT_SPACE)};
};

/**
 * Writes stored values in the user's language and units, as number, space and
 * unit. Which way is safe to round is decided here, by what the figure is.
 */
export const createFormat = (
  tag: string,
  units: UnitSystem,
  unitNames: Record<Unit['name'], string>,
) => {
  const numbers = new Intl.NumberFormat(tag, {maximumFractionDigits: 3});
  const decimalMark = numbers.format(1.5).charAt(1);
  // Intl is a native call on Hermes, and most figures have nothing to group.
  const plain = (value: number) => String(value).replace('.', decimalMark);
  const number = (value: number) =>
    Math.abs(value) < 1000 ? plain(value) : numbers.format(value);

  const unit = (quantity: Quantity) => unitNames[unitOf(quantity, units).name];
  const shown = (
    quantity: Quantity,
    stored: number,
    round: Rounding = roundAsTyped,
  ) => {
    const {perStored, digits} = unitOf(quantity, units);
    return round(stored * perStored, digits);
  };
  const amount = (quantity: Quantity, stored: number, round?: Rounding) =>
    number(shown(quantity, stored, round)) + UNIT_SPACE + unit(quantity);
  const as = (quantity: Quantity, round?: Rounding) => (stored: number) =>
    amount(quantity, stored, round);

  return {
    ...dateFormats(tag),
    units,
    /** Sets facts apart on one line. The Japanese font gives the Latin dot no width. */
    dot: tag.startsWith('ja') ? ' ・ ' : ' · ',
    number,
    plain,
    unit,
    shown,
    amount,
    /** Two inputs that share a unit: `18 / 9 m/min`. */
    pair: (quantity: Quantity, first: number, second: number) =>
      `${number(shown(quantity, first))} / ${amount(quantity, second)}`,
    interval: (minutes: number) => writeTime(minutes, 'duration'),
    /** An interval with its units, for prose: `3 h 0 min`. */
    duration: (minutes: number) =>
      `${amount('hours', Math.floor(minutes / 60))} ${amount(
        'minutes',
        minutes % 60,
      )}`,
    runTime: (minutes: number) => number(roundUp(minutes)),
    /** Between two run times as they are shown: `+11 min`. */
    timeChange: (fromMin: number, toMin: number) => {
      const change = roundUp(toMin) - roundUp(fromMin);
      return (change < 0 ? '−' : '+') + amount('minutes', Math.abs(change));
    },
    otu: (otu: number) => number(roundUp(otu)),
    ppO2: (bar: number) => plain(roundUp(bar, 2)),
    lowPpO2: (bar: number) => plain(roundDown(bar, 2)),

    depth: as('depth'),
    /** Its true depth: 21 m is 69 ft, and 70 ft is 21.3 m. */
    stopDepth: as('depth', roundNearest),
    elevation: as('elevation', roundNearest),
    surfacePressure: as('airPressure', roundNearest),
    rate: as('rate'),
    minutes: as('minutes'),
    share: as('percent'),
    pressure: as('pressure', roundNearest),
    /** As it is compared with its limits. */
    density: as('density', roundNearest),

    time: as('minutes', roundUp),
    /** CNS or a gradient factor, shown as 0 where it is negative. */
    load: (pct: number) => amount('percent', Math.max(0, pct), roundUp),
    gasUsed: as('gas', roundUp),
    pressureNeeded: as('pressure', roundUp),
    depthFelt: as('depth', roundUp),
    ceiling: as('depth', roundUp),

    timeLimit: as('minutes', roundDown),
    depthLimit: as('depth', roundDown),
    gasLeft: as('gas', roundDown),
    pressureLeft: as('pressure', roundDown),
  };
};

export type Format = ReturnType<typeof createFormat>;
