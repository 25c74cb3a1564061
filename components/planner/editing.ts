import type {Dive, Kit} from '../../models/dive';

/** What the planner's inputs get: the dive, and the diver whose kit is shown. */
export interface Editing {
  dive: Dive;
  isValid: boolean;
  member: number;
  kit: Kit;
  edit(how: (dive: Dive) => Dive): void;
  change(change: Partial<Dive>): void;
  changeKit(change: Partial<Kit>): void;
}
