import {useRef, useState} from 'react';
import type {Message} from './Note';
import {useLatest} from './useLatest';

/**
 * Runs one action at a time, so that a double tap acts once, and keeps what it
 * has to say, or its failure, as a notice. That goes with the next action, or
 * when `subject`, the thing acted on, is no longer the same (`===`).
 */
export const useAction = (subject?: unknown) => {
  const [outcome, setOutcome] = useState<{notice: Message; about: unknown}>();
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);
  const current = useLatest(subject);
  if (outcome && outcome.about !== subject) {
    setOutcome(undefined);
  }

  const run = async (
    action: () => Promise<Message | void>,
    onFailure: (error: unknown) => Message,
  ) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    const about = current.current;
    setOutcome(
      await action().then(
        notice => (notice ? {notice, about} : undefined),
        // A failure is told even if the subject changed while it ran.
        error => ({notice: onFailure(error), about: current.current}),
      ),
    );
    setBusy(false);
    isRunning.current = false;
  };

  return {run, notice: outcome?.notice, isBusy};
};
