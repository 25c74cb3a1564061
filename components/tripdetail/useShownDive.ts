import {useState} from 'react';
import {fixedMinOf, type Slot} from '../../engine';
import {midnightOf} from '../../models/clock';

const rowAt = (index: number) => (index > 0 ? {index} : undefined);

/** The row to bring into view: today's first on opening, and then each dive that is added. */
export const useShownDive = (slots: Slot[], todayMin: number) => {
  const [seen, setSeen] = useState(() => ({
    slots,
    row: rowAt(
      slots.findIndex(
        ({dive}) => dive && midnightOf(fixedMinOf(dive) ?? NaN) === todayMin,
      ),
    ),
  }));
  if (seen.slots !== slots) {
    const known = new Set(seen.slots.map(slot => slot.id));
    const added = rowAt(slots.findIndex(slot => !known.has(slot.id)));
    setSeen({slots, row: added ?? seen.row});
  }
  return seen.row;
};
