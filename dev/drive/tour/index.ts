import type {Page} from '@playwright/test';
import type {Translation} from '../../../translation/resources/en';
import {handOver, logs, recovery} from './files';
import {guideOn, type Look} from './guide';
import {explore, planner, quickPlan, rebreather, team} from './planning';
import {divers, settings} from './setup';
import {sharing} from './sharing';
import {trip, trips} from './trips';

const PARTS = {
  planning: [quickPlan, team, rebreather, planner],
  results: [explore, sharing],
  trips: [trips, trip, logs],
  setup: [handOver, divers, settings, recovery],
};

/** Together they visit every screen and sheet. */
export const TOUR_PARTS = Object.keys(PARTS) as (keyof typeof PARTS)[];

/** Walks one part on a new page, calling `look` at each screen and sheet. */
export const tour = async (
  part: keyof typeof PARTS,
  page: Page,
  t: Translation,
  look: Look,
) => {
  const guide = await guideOn(page, t, look);
  for (const visit of PARTS[part]) {
    await visit(guide);
  }
};
