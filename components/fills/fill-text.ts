import {type DiveFills, type Fill, pureGasTotals} from '../../engine';
import {midnightOf} from '../../models/clock';
import type {DiverProfile} from '../../models/diver';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {diveName, diverName, tripName} from '../plan/names';
import {pairLine, pairsText, paragraphsText} from '../share/plain-text';
import {type FillLine, lineOf} from './fill-line';

export interface DiveLines {
  id: string;
  name: string;
  start: string;
  lines: FillLine[];
}

const byDiver = (locale: Locale, list: DiveFills[]) => {
  const {f} = locale;
  const dives = new Map<string, DiveLines[]>();
  for (const {tripDive, team} of list) {
    const {id, startMin} = tripDive;
    const name = diveName(locale, tripDive);
    const start = `${f.shortDay(startMin)} ${f.clock(startMin)}`;
    for (const {diverId, fills} of team) {
      const own = dives.get(diverId) ?? [];
      own.push({
        id,
        name,
        start,
        lines: fills.map(each => lineOf(locale, each)),
      });
      dives.set(diverId, own);
    }
  }
  return [...dives];
};

const totalsOf = ({t, f}: Locale, fills: Fill[]) => {
  const totals = pureGasTotals(fills);
  const rowOf = (key: keyof typeof totals) => ({
    label: t(`fills.${key}`),
    pairs: [
      [t('fills.oxygen'), f.gasUsed(totals[key].oxygenL)],
      [t('fills.helium'), f.gasUsed(totals[key].heliumL)],
    ] satisfies LabelledText[],
  });
  return fills.some(fill => fill.left)
    ? [rowOf('fromEmpty'), rowOf('ontoLeft')]
    : [rowOf('fromEmpty')];
};

/** The fills of one or more dives in words, for the screen, the picture, text and paper. */
export const fillFacts = (
  locale: Locale,
  profiles: DiverProfile[],
  list: DiveFills[],
) => {
  const {t, f} = locale;
  const {site, startMin} = list[0].tripDive;
  const lastMin = list[list.length - 1].tripDive.startMin;
  const fills = list.flatMap(({team}) => team.flatMap(each => each.fills));
  return {
    trip: tripName(locale, site.trip),
    date:
      midnightOf(startMin) === midnightOf(lastMin)
        ? f.date(startMin)
        : f.dates(startMin, lastMin),
    omissions: list
      .filter(({team}) => !team.length)
      .map(each =>
        t('fills.unreadable', {name: diveName(locale, each.tripDive)}),
      ),
    divers: byDiver(locale, list).map(([id, dives]) => ({
      id,
      name: diverName(locale, profiles, id),
      dives,
    })),
    totals: totalsOf(locale, fills),
  };
};

export type FillFacts = ReturnType<typeof fillFacts>;

export const fillHeads = ({t}: Locale) => [
  t('cylinder.title'),
  t('table.gas'),
  t('blender.pressure'),
  t('fills.least'),
];

export const totalLines = (locale: Locale, {totals}: FillFacts) =>
  totals.map(({label, pairs}) =>
    pairLine(locale, [label, pairsText(locale, pairs)]),
  );

export const fillText = (locale: Locale, facts: FillFacts): string => {
  const {t, f} = locale;
  const textOf = ({size, gas, pressure, least, problem, left}: FillLine) =>
    [
      `– ${size}`,
      gas,
      pressure,
      problem ? `▲ ${problem}` : `${t('fills.least')} ${least}`,
      left,
    ]
      .filter(Boolean)
      .join(f.dot);
  return paragraphsText([
    [t('fills.title'), facts.trip + f.dot + facts.date],
    facts.omissions,
    ...facts.divers.map(({name, dives}) => [
      name,
      ...dives.flatMap(dive => [
        dive.name + f.dot + dive.start,
        ...dive.lines.map(textOf),
      ]),
    ]),
    [t('fills.totals'), ...totalLines(locale, facts)],
    [t('fills.about'), t('fills.analyse')],
  ]);
};
