import {type ReactNode, useMemo} from 'react';
import type {Work} from '../../engine/explore/work';
import type {DiveLeg} from '../../engine/trip/leg';
import {useOpenLeg} from '../../state/open-dive';
import {useWork} from '../../state/work';
import {OnScreenFirst} from '../generic/OnScreenFirst';
import {Pending} from '../generic/Pending';
import {useWords} from '../generic/words';

interface Props<T> {
  /** Memoised. Null while the question's own input is invalid. */
  question: ((leg: DiveLeg) => Work<T>) | null;
  children(answer: T, leg: DiveLeg): ReactNode;
}

const AnswerFor = <T,>({
  leg,
  question,
  children,
}: Props<T> & {leg: DiveLeg | null}) => {
  const {t} = useWords();
  const start = useMemo(
    () => (question && leg && !leg.blockedBy ? () => question(leg) : null),
    [question, leg],
  );
  const answer = useWork(start);
  const hindrance = t(leg?.blockedBy ? 'plan.noPlan' : 'plan.checkInput');
  return (
    <Pending hindrance={start ? undefined : hindrance}>
      {leg && answer !== undefined && children(answer, leg)}
    </Pending>
  );
};

/** Works out a question about the open dive, and shows only a current answer. */
export const Answer = <T,>(props: Props<T>) => {
  const leg = useOpenLeg();
  return (
    <OnScreenFirst>
      <AnswerFor leg={leg} {...props} />
    </OnScreenFirst>
  );
};
