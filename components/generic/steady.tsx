import {
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
  type FunctionComponent,
} from 'react';
import {isSame} from '../../models/same';

/**
 * Memoises a field by the values of its props, which but for `onChange` must be
 * plain data, so that an edit draws only the fields that it changed.
 */
export const steady = <P extends {onChange(value: never): void}>(
  Component: FunctionComponent<P>,
) => {
  const Memoised: FunctionComponent<P> = memo(Component, isSame);
  return function Steady(props: P) {
    const latest = useRef(props.onChange);
    useLayoutEffect(() => {
      latest.current = props.onChange;
    });
    const onChange = useCallback((value: never) => latest.current(value), []);
    return <Memoised {...props} onChange={onChange} />;
  };
};
