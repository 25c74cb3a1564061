import {useState} from 'react';

// With `display: 'none'`, iOS would destroy the views and every platform their layout.
export const UNSEEN = {opacity: 0};

/** The value, or while there is none the last one, to be drawn unseen in its place. */
export const useLast = <T>(value: T) => {
  const [last, setLast] = useState(value);
  if (value && value !== last) {
    setLast(value);
  }
  return last;
};
