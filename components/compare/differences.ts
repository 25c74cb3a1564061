import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import {isOnTeam} from '../../models/team';
import type {Locale} from '../generic/locale';
import {diverName} from '../plan/names';
import {optionPairs} from '../plan/option-pairs';
import {type Fact, kitFacts, levelFacts} from './facts';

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
      ? kitFacts(locale, kit).map(fact => ({
          ...fact,
          key: `${kit.diverId} ${fact.key}`,
          whose: name,
        }))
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
  const {t, f} = locale;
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
      {
        key: 'longer',
        text: `${t('fields.whatIfMin')} ${f.minutes(dive.options.whatIfMin)}`,
      },
      {
        key: 'deeper',
        text: `${t('fields.whatIfDepthM')} ${f.depth(
          dive.options.whatIfDepthM,
        )}`,
      },
      ...teamFacts(locale, divers, subject, subjects),
    ];
  });
  const byKey = new Map(lists.flat().map(fact => [fact.key, fact]));
  const differing = [...byKey.values()].flatMap(({key, what, whose}) => {
    const facts = lists.map(list => list.find(fact => fact.key === key));
    const compared = what ? facts : facts.filter(Boolean);
    const lack = what ? locale.t('compare.without', {what}) : '';
    return new Set(compared.map(fact => fact?.value ?? fact?.text)).size > 1
      ? {whose, texts: facts.map(fact => fact?.text ?? lack)}
      : [];
  });
  return subjects.map((_, column) => {
    const said = new Set<string>();
    // A buddy is named only where they differ from the diver shown.
    for (const {whose, texts} of differing) {
      const text = texts[column];
      if (text && !said.has(text)) {
        said.add(whose ? `${text} (${whose})` : text);
      }
    }
    return [...said];
  });
};
