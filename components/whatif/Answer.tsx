import {type ReactNode, useMemo} from 'react';
import type {PlannedDive, Work} from '../../engine';
import {usePlannedDive} from '../../state/open-dive';
import {useWork} from '../../state/work';
import {useLocale} from '../generic/locale';
import {Pending} from '../generic/Pending';

interface Props<T> {
  /** Memoised. Null while the question's own input is invalid. */
  question: ((tripDive: PlannedDive) => Work<T>) | null;
  children(answer: T, tripDive: PlannedDive): ReactNode;
}

const AnswerFor = <T,>({
  tripDive,
  question,
  children,
}: Props<T> & {tripDive: PlannedDive | null}) => {
  const {t} = useLocale();
  const start = useMemo(
    () =>
      question && tripDive && !tripDive.blockedBy
        ? () => question(tripDive)
        : null,
    [question, tripDive],
  );
  const answer = useWork(start);
  const hindrance = t(tripDive?.blockedBy ? 'plan.noPlan' : 'plan.checkInput');
  return (
    <Pending hindrance={start ? undefined : hindrance}>
      {tripDive && answer !== undefined && children(answer, tripDive)}
    </Pending>
  );
};

/** Works out a question about the open dive, and shows only a current answer. */
export const Answer = <T,>(props: Props<T>) => {
  const tripDive = usePlannedDive();
  return <AnswerFor tripDive={tripDive} {...props} />;
};
