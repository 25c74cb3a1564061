import {useState} from 'react';
import type {Reading} from '../../format/typed-number';

interface Codec {
  read(text: string): Reading;
  write(value: number): string;
}

/**
 * Keeps what was typed for as long as it stands for `value`. Text that cannot
 * be read is reported as NaN, which no schema accepts, and never as 0.
 */
export const useTyping = (
  value: number,
  onChange: (value: number) => void,
  {read, write}: Codec,
) => {
  const [typed, setTyped] = useState<{text: string; value: number}>();
  const isUnread = Number.isNaN(value);
  const written = isUnread ? '' : write(value);
  const text = typed && Object.is(typed.value, value) ? typed.text : written;
  const reading = isUnread ? read(text) : {value};

  return {
    text,
    typingError: 'error' in reading ? reading.error : undefined,
    onChangeText: (next: string) => {
      const result = read(next);
      const nextValue = 'value' in result ? result.value : NaN;
      const isAsWritten = 'value' in result && write(nextValue) === next;
      setTyped(isAsWritten ? undefined : {text: next, value: nextValue});
      onChange(nextValue);
    },
    /** Shows how the entry was read. */
    onBlur: () => !isUnread && setTyped(undefined),
  };
};
