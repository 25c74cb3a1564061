import {useCallback, useState} from 'react';
import {isSame} from '../../models/same';

/** An editor's working copy of a record. */
export const useForm = <T extends object>(initial: T | (() => T)) => {
  const [original] = useState(initial);
  const [value, setValue] = useState(original);
  const change = useCallback(
    (patch: Partial<T>) => setValue(current => ({...current, ...patch})),
    [],
  );
  return {value, change, isEdited: !isSame(value, original)};
};
