import {useRef, useState} from 'react';
import type {Message} from './Note';
import {useLatest} from './useLatest';

type Run = (
  action: () => Promise<Message | void>,
  onFailure: (error: unknown) => Message,
) => Promise<void>;

/**
 * Keeps what an action has to say, or its failure, as a notice. That goes with
 * the next action, or when `subject`, the thing acted on, is another (`!==`).
 */
export const useAction = (subject?: unknown) => {
  const [outcome, setOutcome] = useState<{notice: Message; about: unknown}>();
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);
  const latestSubject = useLatest(subject);
  if (outcome && outcome.about !== subject) {
    setOutcome(undefined);
  }

  const runEach: Run = async (action, onFailure) => {
    const about = latestSubject.current;
    setOutcome(
      await action().then(
        notice => (notice ? {notice, about} : undefined),
        // A failure is told even if the subject changed while it ran.
        error => ({notice: onFailure(error), about: latestSubject.current}),
      ),
    );
  };

  /** One at a time, so that a double tap acts once. */
  const run: Run = async (action, onFailure) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    await runEach(action, onFailure);
    setBusy(false);
    isRunning.current = false;
  };

  return {run, runEach, notice: outcome?.notice, isBusy};
};
