import type {Library} from '../../models/library';
import {NO_QUICK_PLAN} from '../../models/quick-plan';
import {DEFAULT_SETTINGS} from '../../models/settings';

export type Collection = keyof Library;

export const EMPTY_LIBRARY: Library = {
  trips: [],
  dives: [],
  divers: [],
  gases: [],
  settings: DEFAULT_SETTINGS,
  quickPlan: NO_QUICK_PLAN,
  // Last: an upgrade is complete once this file is in its place.
  notices: [],
};

export const COLLECTIONS = Object.keys(EMPTY_LIBRARY) as Collection[];

export const fileOf = (collection: Collection) => `${collection}.json`;

export const stagedFileOf = (collection: Collection) =>
  `${collection}.next.json`;

export const oldFormatFileOf = (collection: Collection) =>
  `${collection}.before-upgrade.json`;
