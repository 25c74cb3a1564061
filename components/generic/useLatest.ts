import {useLayoutEffect, useRef} from 'react';

/** For handlers to read, without their changing whenever the value does. */
export const useLatest = <T>(value: T) => {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
};
