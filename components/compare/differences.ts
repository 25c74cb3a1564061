import {UNIT_SPACE} from '../../format';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import {type CarriedGas, startBarOf} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {isOnTeam} from '../../models/team';
import type {Locale} from '../generic/locale';
import {cylinderSizes, fractionsName} from '../plan/gas-names';
import {diverName, gradientsName} from '../plan/names';
import {optionPairs} from '../plan/option-pairs';
import {bottomTimeText} from '../plan/plan-text';

/** One input of a dive in words. Variants are compared by those of the same key. */
interface Fact {
  key: string;
  text: string;
  /** What is compared, where that is less than the text. */
  value?: string;
  /** What a variant without this fact lacks. Unset, its absence goes without saying. */
  what?: string;
}

const gasFacts = (locale: Locale, gas: CarriedGas, index: number): Fact[] => {
  const {t, f} = locale;
  const name = fractionsName(locale, gas);
  const key = index ? name : 'bottom';
  const {cylinders, switchDepthM} = gas;
  const details = [
    cylinderSizes(locale, cylinders),
    cylinders.map(each => f.pressure(startBarOf(each))).join(' + '),
    t('compare.reserve', {
      pressure: cylinders.map(each => f.pressure(each.reserveBar)).join(' + '),
    }),
    switchDepthM === null ? '' : f.stopDepth(switchDepthM),
    gas.isTravel ? t('table.travel') : '',
  ];
  return [
    {key, text: name, what: name},
    ...details.map((value, i) => ({
      key: `${key} ${i}`,
      value,
      text: value ? `${name} ${value}` : name,
    })),
  ];
};

const kitFacts = (locale: Locale, kit: Kit): Fact[] => {
  const {t, f} = locale;
  const loop = kit.rebreather;
  const setpoints = [
    loop?.lowSetpoint,
    loop?.highSetpoint,
    loop?.deco?.setpoint,
  ]
    .flatMap(bar => (bar ? f.plain(bar) : []))
    .join('/');
  const bailoutGf = gradientsName(loop?.bailoutGf ?? kit);
  return [
    {key: 'gf', text: t('plan.gf') + UNIT_SPACE + gradientsName(kit)},
    {
      key: 'loop',
      text: loop
        ? t('sideBySide.setpoint', {setpoint: setpoints})
        : t('compare.openCircuit'),
    },
    {
      key: 'bailoutGf',
      text: loop?.bailoutGf ? `${t('whatIf.bailoutTable')} ${bailoutGf}` : '',
    },
    ...kit.gases.flatMap((gas, index) => gasFacts(locale, gas, index)),
  ];
};

const levelFacts = (locale: Locale, dive: Dive, kit: Kit): Fact[] => {
  const {t, f} = locale;
  const depths = dive.levels.map(({depthM, gasIds, isResting}) => {
    const gas = kit.gases.find(({id}) => id === gasIds[kit.diverId]);
    return [
      f.depth(depthM),
      gas && fractionsName(locale, gas),
      isResting && t('compare.resting'),
    ]
      .filter(Boolean)
      .join(' ');
  });
  return [
    {key: 'depths', text: depths.join(' + ')},
    {key: 'times', text: bottomTimeText(locale, dive)},
  ];
};

/** A buddy's kit is compared only if every variant has that buddy. */
const teamFacts = (
  locale: Locale,
  divers: DiverProfile[],
  {dive, member}: Subject,
  all: Subject[],
): Fact[] => {
  const buddies = dive.team.filter((_, index) => index !== member);
  const facts = buddies.flatMap((kit): Fact | Fact[] => {
    const name = diverName(locale, divers, kit.diverId);
    return all.every(each => isOnTeam(each.dive, kit.diverId))
      ? kitFacts(locale, kit).map(
          ({key, text, value, what}): Fact => ({
            value,
            key: `${kit.diverId} ${key}`,
            text: text && `${text} (${name})`,
            what: what && `${what} (${name})`,
          }),
        )
      : {key: kit.diverId, text: name, what: name};
  });
  const schedule = dive.options.sharedSchedule ? 'shared' : 'separate';
  return buddies.length
    ? [{key: 'schedule', text: locale.t(`compare.${schedule}`)}, ...facts]
    : [];
};

/** A variant, and whose plan of it is shown. */
interface Subject {
  dive: Dive;
  member: number;
}

/** For each variant, its inputs that are not the same in all of them. */
export const differencesOf = (
  locale: Locale,
  divers: DiverProfile[],
  subjects: Subject[],
): string[][] => {
  const lists = subjects.map((subject): Fact[] => {
    const {dive, member} = subject;
    const kit = dive.team[member];
    return [
      {key: 'diver', text: diverName(locale, divers, kit.diverId)},
      ...levelFacts(locale, dive, kit),
      ...kitFacts(locale, kit),
      ...optionPairs(locale, dive, kit).map(([label, value]) => ({
        key: label,
        text: `${label} ${value}`,
        what: label,
      })),
      ...teamFacts(locale, divers, subject, subjects),
    ];
  });
  const byKey = new Map(lists.flat().map(fact => [fact.key, fact]));
  const differing = [...byKey.values()].flatMap(({key, what}) => {
    const facts = lists.map(list => list.find(fact => fact.key === key));
    const values = facts.flatMap(fact =>
      fact ? fact.value ?? fact.text : what ? '' : [],
    );
    const lack = what ? locale.t('compare.without', {what}) : '';
    return new Set(values).size > 1
      ? [facts.map(fact => fact?.text ?? lack)]
      : [];
  });
  return subjects.map((_, column) => [
    ...new Set(differing.flatMap(texts => texts[column] || [])),
  ]);
};
