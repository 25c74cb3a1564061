import {
  type FunctionComponent,
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';
import {isSame} from '../../models/same';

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
  const Memoised: FunctionComponent<P> = memo(Component, isSame);
  return function Steady(props: P) {
    const latest = useRef(props[handler]);
    useLayoutEffect(() => {
      latest.current = props[handler];
    });
    const stable = useCallback((value: never) => latest.current(value), []);
    return <Memoised {...props} {...{[handler]: stable}} />;
  };
};
