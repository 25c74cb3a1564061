import {dequal} from 'dequal';
import {useCallback, useState} from 'react';

/** An editor's working copy of a record. */
export const useForm = <T extends object>(initial: T | (() => T)) => {
  const [original] = useState(initial);
  const [value, setValue] = useState(original);
  const change = useCallback(
    (patch: Partial<T>) => setValue(current => ({...current, ...patch})),
    [],
  );
  return {value, change, isEdited: !dequal(value, original)};
};
