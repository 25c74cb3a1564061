import {useRef, useState} from 'react';
import {type Settings, settingsSchema} from '../../models/settings';
import {changeSettings} from '../../state/edits/settings';
import {useSettings} from '../../state/library';
import {useSave} from '../generic/useSave';

type Change = Partial<Settings>;
type Entry = [keyof Settings, unknown];

const changeSchema = settingsSchema.partial();

const filtered = (values: Change, keeps: (entry: Entry) => boolean): Change =>
  Object.fromEntries((Object.entries(values) as Entry[]).filter(keeps));

/** Stores each valid change at once. */
export const useSettingsForm = () => {
  const settings = useSettings();
  const {saveEach, notice} = useSave();
  /** Entries that are invalid, or on their way to the file. */
  const [unsaved, setUnsaved] = useState<Change>({});
  const [touched, setTouched] = useState<Change>({});
  const beforeTyping = useRef(settings);

  const change = async (entry: Change) => {
    setUnsaved(others => ({...others, ...entry}));
    setTouched(others => ({...others, ...entry}));
    if (!changeSchema.safeParse(entry).success) {
      // On the way to a mistyped 16, a valid 1 was stored.
      const before = filtered(beforeTyping.current, ([key]) => key in entry);
      await saveEach(changeSettings(before));
      return;
    }
    await saveEach(changeSettings(entry));
    setUnsaved(all => filtered(all, ([key, value]) => entry[key] !== value));
  };

  return {
    shown: {...settings, ...unsaved},
    /** The stored values of what was changed since the screen opened. */
    changed: filtered(settings, ([key]) => key in touched),
    isValid: changeSchema.safeParse(unsaved).success,
    notice,
    change,
    onFocus: () => {
      beforeTyping.current = settings;
    },
  };
};
