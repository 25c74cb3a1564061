import type {Page} from '@playwright/test';
import type {Translation} from '../../../translation/resources/en';
import {handOver, logs, recovery} from './files';
import {guideOn, type Look} from './guide';
import {explore, planner, quickPlan, rebreather, team} from './planning';
import {divers, settings} from './setup';
import {sharing} from './sharing';
import {trip, trips} from './trips';

const PARTS = {
  quickPlan,
  planner,
  team,
  rebreather,
  explore,
  sharing,
  trips,
  trip,
  logs,
  handOver,
  recovery,
  divers,
  settings,
};

/** Together they visit every screen and sheet. */
export const TOUR_PARTS = Object.keys(PARTS) as (keyof typeof PARTS)[];

/** Walks one part on a new page, calling `look` at each screen and sheet. */
export const tour = async (
  part: keyof typeof PARTS,
  page: Page,
  t: Translation,
  look: Look,
) => PARTS[part](await guideOn(page, t, look));
