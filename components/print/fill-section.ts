import type {DiveFills} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import type {Panel, Section} from '../../services/pdf/printout';
import {
  type FillFacts,
  fillFacts,
  fillHeads,
  totalLines,
} from '../fills/fill-text';
import type {Locale} from '../generic/locale';
import {diverName, gradientsName} from '../plan/names';
import {pairLine, pairsText} from '../share/plain-text';
import {plainLines} from './slate-section';
import {dangerLine} from './tables';

const SHARES = [5, 4, 2, 2, 3];
const FIRST_FIGURE = 3;

const diverPanel = (
  locale: Locale,
  {name, dives}: FillFacts['divers'][number],
): Panel => ({
  title: name,
  table: {
    columns: [locale.t('fills.dive'), ...fillHeads(locale)].map(
      (head, index) => ({
        head,
        share: SHARES[index],
        isFigure: index >= FIRST_FIGURE,
      }),
    ),
    rows: dives.flatMap(dive =>
      dive.lines.map((line, index) => [
        index ? {text: ''} : {text: dive.name, note: dive.start},
        {text: line.size, note: line.left},
        {text: line.gas, isBold: true},
        {text: line.pressure, isBold: true},
        {text: line.least, isBold: line.problem !== ''},
      ]),
    ),
  },
});

/** What each diver's least fills rest on most. */
const breathingLines = (
  locale: Locale,
  divers: DiverProfile[],
  fills: DiveFills[],
) => {
  const {t, f} = locale;
  const lines = fills
    .flatMap(({tripDive, team}) => (team.length && tripDive.dive?.team) || [])
    .map(kit =>
      pairLine(locale, [
        diverName(locale, divers, kit.diverId),
        pairsText(locale, [
          [t('plan.gf'), gradientsName(kit)],
          [t('options.sac'), f.pair('sac', kit.sacBottom, kit.sacDeco)],
        ]),
      ]),
    );
  return [...new Set(lines)].join(' | ');
};

export const fillSection = (
  locale: Locale,
  divers: DiverProfile[],
  fills: DiveFills[],
): Section => {
  const {t, f} = locale;
  const facts = fillFacts(locale, divers, fills);
  return {
    title: [t('fills.title'), facts.trip, facts.date].join(f.dot),
    kind: 'list',
    panels: [
      ...facts.divers.map(diver => diverPanel(locale, diver)),
      {
        title: t('fills.totals'),
        above: plainLines(totalLines(locale, facts)),
        below: facts.omissions.map(dangerLine),
      },
    ],
    footer: [
      ...plainLines([
        breathingLines(locale, divers, fills),
        `${t('fills.about')} ${t('card.model')}`,
      ]),
      {text: `${t('fills.analyse')} ${t('safety.text')}`, isBold: true},
    ],
  };
};
