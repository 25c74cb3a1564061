import {type PlannedDive, planOf, type Surfaced} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import {deepestM} from '../../models/levels';
import {ALTITUDE_FROM_M, type Trip} from '../../models/trip';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {gasLabels} from '../plan/gas-labels';
import {fractionsName} from '../plan/gas-names';
import {acclimatisationText, assumptionsOf} from '../plan/history-text';
import {diveName, diverName, gradientsName} from '../plan/names';
import {optionPairs} from '../plan/option-pairs';
import {bottomTimeText} from '../plan/plan-text';
import {warningsOf} from '../plan/team-warnings';
import {verdictOf} from '../plan/verdict';

export interface Subject {
  trip: Trip;
  tripDive: PlannedDive;
  member: number;
  plan: Surfaced;
  divers: DiverProfile[];
}

const diverLines = (locale: Locale, {tripDive, divers}: Subject) =>
  tripDive.dive.team.map((kit, member): LabelledText => {
    const {t, f} = locale;
    const plan = planOf(tripDive, member);
    const gauges = (plan?.cylinders ?? []).flatMap(
      ({gas, turnBar, minimum, startBar}) =>
        minimum
          ? t(turnBar === null ? 'card.minimum' : 'card.gauges', {
              gas: fractionsName(locale, gas),
              start: f.pressure(startBar),
              turn: f.pressureNeeded(turnBar ?? 0),
              minimum: f.pressureNeeded(minimum.neededBar),
            })
          : [],
    );
    const gases = gasLabels(locale, kit, plan?.segments ?? []).map(
      ({label}) => label,
    );
    const figures = [
      `${t('plan.gf')} ${gradientsName(kit)}`,
      plan
        ? `${f.time(plan.totalRunTimeMin)}${f.dot}${t('plan.cns')} ${f.load(
            plan.cnsPct,
          )}`
        : t('plan.noPlan'),
    ];
    return [
      diverName(locale, divers, kit.diverId),
      [
        figures.join(f.dot),
        ...(tripDive.dive.team.length > 1 ? [gases.join(' | ')] : []),
        ...gauges,
      ].join('\n'),
    ];
  });

/** Everything that a card or the shared text says, so that all three agree. */
export const factsOf = (locale: Locale, subject: Subject) => {
  const {t, f} = locale;
  const {trip, tripDive, member, plan, divers} = subject;
  const {dive} = tripDive;
  const kit = dive.team[member];
  const name = diverName(locale, divers, kit.diverId);
  const {intervalMin} = tripDive.starts[member];
  return {
    name: diveName(locale, tripDive),
    date: f.date(tripDive.startMin),
    subtitle: [trip.name, f.clock(tripDive.startMin), name].join(f.dot),
    figures: [
      [t('dive.maxDepth'), f.depth(deepestM(dive))],
      [t('dive.bottomTime'), bottomTimeText(locale, dive)],
      [t('plan.runTime'), f.time(plan.totalRunTimeMin)],
    ] satisfies LabelledText[],
    gases: gasLabels(locale, kit, plan.segments),
    messages: verdictOf(locale, divers, tripDive, member),
    cautions: warningsOf(locale, divers, tripDive.results, 'caution').map(
      ({title}) => title,
    ),
    divers: diverLines(locale, subject),
    conditions: [
      ...optionPairs(locale, dive, kit),
      [t('fields.elevationM'), f.elevation(trip.elevationM)],
    ] satisfies LabelledText[],
    remarks: [
      intervalMin === null
        ? t('card.firstDive')
        : t('card.repetitive', {
            number: tripDive.index + 1,
            interval: f.duration(intervalMin),
          }),
      ...assumptionsOf(locale, divers, tripDive),
      ...(trip.elevationM > ALTITUDE_FROM_M
        ? [acclimatisationText(locale, trip)]
        : []),
      t('card.model'),
    ],
  };
};

export type Facts = ReturnType<typeof factsOf>;
