import {
  type CylinderUse,
  hasPlan,
  type PlannedDive,
  planOf,
  type Surfaced,
} from '../../engine';
import {partsOf} from '../../format';
import type {DiverProfile} from '../../models/diver';
import {memberOf} from '../../models/team';
import type {Locale} from '../generic/locale';
import {fractionsName} from '../plan/gas-names';
import {gradientsName} from '../plan/names';
import {limitText} from '../plan/plan-text';
import type {Total} from '../sidebyside';
import {dangerTitles} from '../whatif/case-text';
import {differencesOf} from './differences';

/** A head has room for this many differences. A variant's name has them all. */
const MAX_IN_HEAD = 3;
const NOTHING = {text: '–'};

const gasTotals = (locale: Locale, plans: (Surfaced | null)[]): Total[] => {
  const labelOf = ({gas, role}: CylinderUse) =>
    (role === 'bailout' ? `${locale.t('whatIf.bailoutTable')} ` : '') +
    fractionsName(locale, gas);
  const labels = plans.flatMap(plan => plan?.cylinders.map(labelOf) ?? []);
  return [...new Set(labels)].map(label => ({
    // Three amounts in cubic feet would not fit a narrow phone.
    label: `${label} (${locale.f.unit('gas')})`,
    values: plans.map(plan => {
      const uses = plan?.cylinders.filter(use => labelOf(use) === label) ?? [];
      const usedL = uses.reduce((sum, use) => sum + use.usedL, 0);
      const tone = uses.some(use => use.hasDanger) ? 'danger' : 'text';
      return uses.length
        ? {text: partsOf(locale.f.gasUsed(usedL)).number, tone}
        : NOTHING;
    }),
  }));
};

const totalsOf = (locale: Locale, plans: (Surfaced | null)[]): Total[] => {
  const {t, f} = locale;
  const total = (label: string, of: (plan: Surfaced) => string | null) => ({
    label,
    values: plans.map(plan => {
      const text = plan && of(plan);
      return text ? {text} : NOTHING;
    }),
  });
  return [
    total(t('plan.noStopLimit'), plan =>
      plan.kind === 'noStop' ? limitText(locale, plan.noStopLimitMin) : null,
    ),
    total(t('whatIf.bailoutTable'), ({bailout}) =>
      bailout && hasPlan(bailout) ? f.time(bailout.totalRunTimeMin) : null,
    ),
    total(t('plan.surfacingGf'), plan => f.load(plan.surfacingGfPct)),
    total(t('plan.cns'), plan => f.load(plan.cnsPct)),
    ...gasTotals(locale, plans),
  ].filter(({values}) => values.some(value => value !== NOTHING));
};

/** Variants of a dive in words, as one diver sees them, or the lead where that diver is not on one. */
export const comparisonOf = (
  locale: Locale,
  divers: DiverProfile[],
  variants: PlannedDive[],
  diverId: string,
) => {
  const {t, f} = locale;
  const subjects = variants.map(({dive}) => ({
    dive,
    member: Math.max(0, memberOf(dive, diverId)),
  }));
  const [{dive, member}] = subjects;
  const found =
    variants.length > 1
      ? differencesOf(locale, divers, subjects)
      : [[`${t('plan.gf')} ${gradientsName(dive.team[member])}`]];
  const differences = found.map((texts, column) =>
    texts.length && found.filter(each => `${each}` === `${texts}`).length === 1
      ? texts
      : [t('compare.numbered', {number: column + 1}), ...texts],
  );
  const plans = variants.map((each, i) => planOf(each, subjects[i].member));
  return {
    columns: differences.map((texts, i) => ({
      head:
        texts.slice(0, MAX_IN_HEAD).join(f.dot) +
        (texts.length > MAX_IN_HEAD ? '…' : ''),
      name: texts.join(f.dot),
      plan: plans[i],
      dangers: dangerTitles(locale, divers, variants[i], subjects[i].member),
    })),
    totals: totalsOf(locale, plans),
  };
};
