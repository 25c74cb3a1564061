import {useState} from 'react';
import {fixedMinOf, type Slot} from '../../engine';
import {midnightOf} from '../../models/clock';

/** A dive that another screen has just stored. Without an id, the trip's last. */
export type SavedDive = {diveId?: string};

const rowAt = (index: number) => (index > 0 ? {index} : undefined);

const indexOf = (slots: Slot[], {diveId}: SavedDive) =>
  diveId ? slots.findIndex(({id}) => id === diveId) : slots.length - 1;

const firstOfDay = (slots: Slot[], midnightMin: number) =>
  slots.findIndex(
    ({dive}) => dive && midnightOf(fixedMinOf(dive) ?? NaN) === midnightMin,
  );

const firstAdded = (slots: Slot[], before: Slot[]) => {
  const known = new Set(before.map(slot => slot.id));
  return slots.findIndex(slot => !known.has(slot.id));
};

/** The row to bring into view: today's first on opening, and then each dive that is added or moved. */
export const useShownDive = (
  slots: Slot[],
  todayMin: number,
  saved?: SavedDive,
) => {
  const [seen, setSeen] = useState(() => ({
    slots,
    saved,
    row: rowAt(saved ? indexOf(slots, saved) : firstOfDay(slots, todayMin)),
  }));
  if (seen.slots !== slots || seen.saved !== saved) {
    const index =
      saved && saved !== seen.saved
        ? indexOf(slots, saved)
        : firstAdded(slots, seen.slots);
    setSeen({slots, saved, row: index < 0 ? seen.row : {index}});
  }
  return seen.row;
};
