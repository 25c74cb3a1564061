import {type PlannedDive, planOf} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import {isQuickPlan} from '../../models/quick-plan';
import {ALTITUDE_FROM_M} from '../../models/trip';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {acclimatisationText, historyLines} from '../plan/history-text';
import {diverName} from '../plan/names';
import {shared} from './in-common';
import {settingPairs} from './kit-facts';

const intervalLines = (
  {t, f}: Locale,
  tripDive: PlannedDive,
  member: number,
) => {
  const {dive, starts, index} = tripDive;
  const {intervalMin} = starts[member];
  if (intervalMin === null) {
    // A quick plan that counts nobody's dives says so itself.
    const isSaid =
      isQuickPlan(dive) && starts.every(each => each.intervalMin === null);
    return isSaid ? [] : [t('card.firstDive')];
  }
  return [
    t(index ? 'card.repetitive' : 'card.afterEarlier', {
      number: index + 1,
      interval: f.duration(Math.max(0, intervalMin)),
    }),
  ];
};

/** The small print for these divers: what they share once, and the rest for each. */
export const assumptionsFor = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive,
  members: number[],
) => {
  const {t, f} = locale;
  const {dive, site} = tripDive;
  const kits = members.map(member => dive.team[member]);
  const names = kits.map(kit => diverName(locale, divers, kit.diverId));
  const settings = shared(kits.map(kit => settingPairs(locale, dive, kit)));
  const history = shared(
    members.map(member => intervalLines(locale, tripDive, member)),
  );
  const hasMinimum = members.some(member =>
    planOf(tripDive, member)?.cylinders.some(use => use.minimum),
  );
  return {
    settings: [
      ...settings.common,
      [t('fields.elevationM'), f.elevation(site.trip.elevationM)],
    ] satisfies LabelledText[],
    divers: names.map((name, index) => ({name, pairs: settings.own[index]})),
    remarks: [
      ...history.common,
      ...history.own.flatMap((lines, index) =>
        lines.map(value => t('common.labelled', {label: names[index], value})),
      ),
      ...historyLines(locale, divers, tripDive),
      ...(site.trip.elevationM > ALTITUDE_FROM_M
        ? [acclimatisationText(locale, site.trip)]
        : []),
      t('card.model'),
      ...(hasMinimum ? [t('card.directAscent')] : []),
    ].join(' '),
  };
};
