import {answeredSteps} from '../../services/log/gas-answer';
import type {SkippedDive} from '../../services/log/logged-dive';
import type {FileProblem} from '../../services/log/problems';
import type {ImportRow} from '../../services/log/rows';
import {MAX_LOG_BYTES} from '../../services/log-service';
import {breathedText} from '../dived/dived-text';
import type {Locale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {diveName} from '../plan/names';

const NUMBERS_LISTED = 8;

export const refusal = ({t}: Locale, problem: FileProblem): Message => ({
  kind: 'danger',
  title: t('logs.refused'),
  text: t(`logs.file.${problem}`, {most: MAX_LOG_BYTES / 1e6}),
});

/** A line for each cause, with the dives' places in the file. */
export const skippedMessage = (
  {t}: Locale,
  skipped: SkippedDive[],
): Message => ({
  kind: 'caution',
  title: t('logs.skipped', {count: skipped.length}),
  text: [...new Set(skipped.map(dive => dive.problem))]
    .map(problem => {
      const dives = skipped.filter(dive => dive.problem === problem);
      const numbers =
        dives
          .slice(0, NUMBERS_LISTED)
          .map(dive => dive.number)
          .join(', ') + (dives.length > NUMBERS_LISTED ? ', …' : '');
      return t('common.labelled', {
        label: t('logs.numbers', {numbers}),
        value: t(`logs.dive.${problem}`, {detail: dives[0].detail}),
      });
    })
    .join('\n'),
});

/** With its year, since a logbook spans many and a wrong clock may be out by some. */
export const dateAndTime = ({f}: Locale, clockMin: number): string =>
  f.date(clockMin) + f.dot + f.clock(clockMin);

export const gasesText = (locale: Locale, {logged, gas}: ImportRow) => {
  const steps = answeredSteps(logged, gas);
  return steps && breathedText(locale, steps);
};

/** What adding this dive would do. */
export const fateText = (locale: Locale, row: ImportRow): string => {
  const {t, f} = locale;
  const {knownIn, target} = row;
  if (knownIn) {
    return knownIn === 'file'
      ? t('logs.repeated')
      : t('logs.known', {name: knownIn.name});
  }
  return target
    ? t(row.replacesLog ? 'logs.replaces' : 'logs.matches', {
        name: diveName(locale, target),
        time: f.clock(target.startMin),
      })
    : t('logs.extra');
};
