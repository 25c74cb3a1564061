import type {Problem} from '../../models/rules';
import type {Locale} from './locale';

/** Gives each field the words for the rule that it breaks, if any. */
export const errorsOf =
  ({t, f}: Locale, problems: Problem[]) =>
  (field: string) => {
    const problem = problems.find(each => each.field === field);
    return (
      problem &&
      t(`errors.${problem.code}`, {minimum: f.time(problem.minimumMin ?? 0)})
    );
  };
