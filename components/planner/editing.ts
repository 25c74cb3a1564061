import {useCallback} from 'react';
import {type Dive, withOptions} from '../../models/dive';
import type {DiveOptions} from '../../models/dive-options';
import type {Kit} from '../../models/kit';
import {withKit} from '../../models/team';
import {useDraft, useEditDive} from '../../state/open-dive';

/** What the planner's inputs get: the dive, and the diver whose kit is shown. */
export interface Editing {
  dive: Dive;
  isValid: boolean;
  member: number;
  kit: Kit;
  edit(how: (dive: Dive) => Dive): void;
  change(change: Partial<Dive>): void;
  changeOptions(change: Partial<DiveOptions>): void;
  changeKit(change: Partial<Kit>): void;
}

export const useEditing = (): Editing | null => {
  const draft = useDraft();
  const edit = useEditDive();
  const member = draft?.member ?? 0;
  const change = useCallback(
    (patch: Partial<Dive>) => edit(dive => ({...dive, ...patch})),
    [edit],
  );
  const changeOptions = useCallback(
    (patch: Partial<DiveOptions>) => edit(dive => withOptions(dive, patch)),
    [edit],
  );
  const changeKit = useCallback(
    (patch: Partial<Kit>) => edit(dive => withKit(dive, member, patch)),
    [edit, member],
  );
  if (!draft) {
    return null;
  }
  const {dive, isValid} = draft;
  const kit = dive.team[member];
  return {dive, isValid, member, kit, edit, change, changeOptions, changeKit};
};
