import {dequal} from 'dequal';
import {type FunctionComponent, memo, useCallback} from 'react';
import {useLatest} from './useLatest';

/**
 * Memoises a control by the values of its props, which but for its one handler
 * must be plain data. The compiler alone cannot: lists of options and handlers
 * are built afresh from the dive on every edit.
 */
export const steady = <
  Handler extends string,
  P extends Record<Handler, (value: never) => void>,
>(
  handler: Handler,
  Component: FunctionComponent<P>,
) => {
  const Memoised: FunctionComponent<P> = memo(Component, dequal);
  return function Steady(props: P) {
    const latest = useLatest(props[handler]);
    const stable = useCallback(
      (value: never) => latest.current(value),
      [latest],
    );
    return <Memoised {...props} {...{[handler]: stable}} />;
  };
};
