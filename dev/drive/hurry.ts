import type {Locator, Page} from '@playwright/test';
import {userOn} from './user';

/** Outlasts the pause in taps, and a sheet's rise. */
const SKIPPED_MS = 400;

/** A user for long walks, who starts on a fixed day and skips the app's pauses. */
export const hurriedUserOn = async (page: Page) => {
  await page.clock.install({time: new Date('2027-02-20T10:00')});
  const user = userOn(page);
  const settled = async () => {
    await page.clock.fastForward(SKIPPED_MS);
    await user.settled();
  };
  const press = async (target: Locator) => {
    await target.click();
    await settled();
  };
  return {...user, settled, press};
};
