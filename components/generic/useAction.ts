import {useCallback, useRef, useState} from 'react';
import type {Message} from './Note';

/**
 * Runs one action at a time, so that a double tap acts once, and keeps what it
 * has to say, or its failure, as a notice.
 */
export const useAction = () => {
  const [notice, setNotice] = useState<Message>();
  const [isBusy, setBusy] = useState(false);
  const running = useRef(false);

  const run = useCallback(
    async (
      action: () => Promise<Message | void>,
      onFailure: (error: unknown) => Message,
    ) => {
      if (running.current) {
        return;
      }
      running.current = true;
      setBusy(true);
      setNotice((await action().catch(onFailure)) ?? undefined);
      setBusy(false);
      running.current = false;
    },
    [],
  );

  return {run, notice, isBusy};
};
