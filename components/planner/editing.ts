import {type Dive, withOptions} from '../../models/dive';
import type {DiveOptions} from '../../models/dive-options';
import type {Kit} from '../../models/kit';
import {withKit} from '../../models/team';
import {useDraft, useEditDive} from '../../state/open-dive';

/**
 * What the planner's inputs get: the dive, and the diver whose kit is shown.
 * An `undoLabel` says what was done, and the planner offers to undo it.
 */
export interface Editing {
  dive: Dive;
  isValid: boolean;
  member: number;
  kit: Kit;
  edit(how: (dive: Dive) => Dive, undoLabel?: string): void;
  change(change: Partial<Dive>, undoLabel?: string): void;
  changeOptions(change: Partial<DiveOptions>, undoLabel?: string): void;
  changeKit(change: Partial<Kit>, undoLabel?: string): void;
}

export const useEditing = (): Editing | null => {
  const draft = useDraft();
  const edit = useEditDive();
  const member = draft?.member ?? 0;
  const change: Editing['change'] = (patch, undoLabel) =>
    edit(dive => ({...dive, ...patch}), undoLabel);
  const changeOptions: Editing['changeOptions'] = (patch, undoLabel) =>
    edit(dive => withOptions(dive, patch), undoLabel);
  const changeKit: Editing['changeKit'] = (patch, undoLabel) =>
    edit(dive => withKit(dive, member, patch), undoLabel);
  if (!draft) {
    return null;
  }
  const {dive, isValid} = draft;
  const kit = dive.team[member];
  return {dive, isValid, member, kit, edit, change, changeOptions, changeKit};
};
