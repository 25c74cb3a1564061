import type {Surfaced} from '../../engine/results';
import {type DiveLeg, planOf} from '../../engine/trip/leg';
import type {DiverProfile} from '../../models/diver';
import {deepestM} from '../../models/levels';
import {teamOf} from '../../models/team';
import {ALTITUDE_FROM_M, type Trip} from '../../models/trip';
import type {LabelledText} from '../generic/Figures';
import type {Words} from '../generic/words';
import {gasLabels} from '../plan/gas-labels';
import {
  acclimatisationText,
  assumptionsOf,
  bottomTimeText,
} from '../plan/messages';
import {diveName, diverName, fractionsName, gradientsName} from '../plan/names';
import {optionPairs} from '../plan/option-pairs';
import {warningsOf} from '../plan/team-warnings';
import {verdictOf} from '../plan/verdict';

export interface Subject {
  trip: Trip;
  leg: DiveLeg;
  member: number;
  plan: Surfaced;
  divers: DiverProfile[];
  /** A recent trip whose dives this plan leaves out. */
  uncounted: Trip | null;
}

const diverLines = (words: Words, {leg, divers}: Subject) =>
  teamOf(leg.dive).map((kit, member): LabelledText => {
    const {t, f} = words;
    const plan = planOf(leg, member);
    const gauges = (plan?.supplies ?? []).flatMap(
      ({gas, turnBar, minimum, startBar}) =>
        minimum
          ? t(turnBar === null ? 'card.minimum' : 'card.gauges', {
              gas: fractionsName(words, gas),
              start: f.pressure(startBar),
              turn: f.pressureNeeded(turnBar ?? 0),
              minimum: f.pressureNeeded(minimum.neededBar),
            })
          : [],
    );
    const gases = gasLabels(words, kit, plan?.segments ?? []).map(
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
      diverName(words, divers, kit.diverId),
      [
        figures.join(f.dot),
        ...(leg.dive.buddies.length ? [gases.join(' | ')] : []),
        ...gauges,
      ].join('\n'),
    ];
  });

/** Everything that a card or the shared text says, so that all three agree. */
export const factsOf = (words: Words, subject: Subject) => {
  const {t, f} = words;
  const {trip, leg, member, plan, divers, uncounted} = subject;
  const {dive} = leg;
  const kit = teamOf(dive)[member];
  const name = diverName(words, divers, kit.diverId);
  const {intervalMin} = leg.starts[member];
  return {
    name: diveName(words, leg),
    date: f.date(leg.startMin),
    subtitle: [trip.name, f.clock(leg.startMin), name].join(f.dot),
    figures: [
      [t('dive.maxDepth'), f.depth(deepestM(dive))],
      [t('dive.bottomTime'), bottomTimeText(words, dive)],
      [t('plan.runTime'), f.time(plan.totalRunTimeMin)],
    ] satisfies LabelledText[],
    gases: gasLabels(words, kit, plan.segments),
    messages: verdictOf(words, divers, leg, member),
    cautions: warningsOf(words, divers, leg.results, 'caution').map(
      ({title}) => title,
    ),
    divers: diverLines(words, subject),
    conditions: [
      ...optionPairs(words, dive, kit),
      [t('fields.elevationM'), f.elevation(trip.elevationM)],
    ] satisfies LabelledText[],
    remarks: [
      intervalMin === null
        ? t('card.firstDive')
        : t('card.repetitive', {
            number: leg.index + 1,
            interval: f.duration(intervalMin),
          }),
      ...assumptionsOf(words, divers, leg),
      ...(uncounted ? [t('trip.uncounted', {name: uncounted.name})] : []),
      ...(trip.elevationM > ALTITUDE_FROM_M
        ? [acclimatisationText(words, trip)]
        : []),
      t('card.model'),
    ],
  };
};

export type Facts = ReturnType<typeof factsOf>;
