import {
  bailoutOf,
  deepestLevel,
  type PlannedDive,
  planOf,
  type RangeTable,
} from '../../engine';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import type {Locale} from '../generic/locale';
import {diverName} from '../plan/names';
import {dangerTitles} from '../whatif/case-text';

const figuresOf = ({f}: Locale, tripDive: PlannedDive, member: number) => {
  const plan = planOf(tripDive, member);
  const bailout = bailoutOf(tripDive, member);
  return {
    runTime: plan ? f.runTime(plan.totalRunTimeMin) : '–',
    /** The run time on bailout; empty on open circuit. */
    bailout: bailout ? f.runTime(bailout.totalRunTimeMin) : '',
    hasStops: plan?.kind === 'deco',
  };
};

const letterOf = (index: number) => String.fromCharCode(65 + index);

/** A range table in words, for its screen and the PDF. A cell names its dangers by letters. */
export const rangeText = (
  locale: Locale,
  divers: DiverProfile[],
  base: PlannedDive,
  member: number,
  table: RangeTable,
) => {
  const letters = new Map<string, string>();
  const letterFor = (title: string) => {
    const letter = letters.get(title) ?? letterOf(letters.size);
    letters.set(title, letter);
    return letter;
  };
  const cellOf = (tripDive: PlannedDive) => {
    const titles = dangerTitles(locale, divers, tripDive, member);
    return {
      ...figuresOf(locale, tripDive, member),
      dangers: titles,
      letters: titles.map(letterFor).sort().join(''),
      tripDive,
      isPlan: tripDive === base,
    };
  };
  const rows = table.rows.map(({depthM, cells}) => ({
    depth: locale.f.depth(depthM),
    cells: cells.map(tripDive => tripDive && cellOf(tripDive)),
  }));
  return {
    times: table.timesMin.map(locale.f.minutes),
    rows,
    /** What each letter stands for. */
    dangers: [...letters].map(([value, label]) =>
      locale.t('common.labelled', {label, value}),
    ),
  };
};

/** How to read the table, and for whom it holds. */
export const rangeKey = (
  locale: Locale,
  divers: DiverProfile[],
  dive: Dive,
  member: number,
): string => {
  const {t} = locale;
  const {diverId, rebreather} = dive.team[member];
  return [
    t('range.key'),
    rebreather && t('range.bailoutKey'),
    dive.levels.length > 1 &&
      t('range.levelKey', {number: deepestLevel(dive) + 1}),
    dive.team.length > 1 &&
      (dive.options.sharedSchedule
        ? t('range.sharedKey')
        : t('range.ownKey', {name: diverName(locale, divers, diverId)})),
  ]
    .filter(Boolean)
    .join(' ');
};

export type RangeText = ReturnType<typeof rangeText>;
export type RangeCellText = NonNullable<
  RangeText['rows'][number]['cells'][number]
>;
