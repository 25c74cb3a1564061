import {type ReactNode, useCallback, useState} from 'react';
import type {PlannedDive, Work} from '../../engine';
import {isInRange, RANGES} from '../../models/limits';
import {OptionalNumbers} from '../generic/OptionalNumbers';
import {Answer} from './Answer';

interface Props<T> {
  label: string;
  solve(tripDive: PlannedDive, runTimeCapMin?: number): Work<T>;
  children(answer: T, tripDive: PlannedDive): ReactNode;
}

/** A solver's answer, under an optional cap on the run time. */
export const CappedAnswer = <T,>({label, solve, children}: Props<T>) => {
  const [cap, setCap] = useState<{runTimeCapMin: number} | null>(null);
  const question = useCallback(
    (tripDive: PlannedDive) => solve(tripDive, cap?.runTimeCapMin),
    [solve, cap],
  );
  const isValid = !cap || isInRange(cap.runTimeCapMin, RANGES.runTimeCapMin);
  return (
    <>
      <OptionalNumbers
        label={label}
        ranges={{runTimeCapMin: RANGES.runTimeCapMin}}
        initial={{runTimeCapMin: 60}}
        value={cap}
        onChange={setCap}
      />
      <Answer question={isValid ? question : null}>{children}</Answer>
    </>
  );
};
