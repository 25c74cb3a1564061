import type {Page} from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Uses the app as a person does: by what controls are called, topmost first. */
export const handsOn = (page: Page) => {
  const control = (role: Role, name: Name) =>
    page.getByRole(role, {name, exact: true}).last();
  // A number field's name ends in its unit.
  const field = (label: string) =>
    control('textbox', new RegExp(`^${label}(,|$)`));
  const tap = (name: Name) => control('button', name).click();
  const choose = (name: Name) => control('radio', name).click();
  return {
    control,
    field,
    tap,
    choose,
    tick: (name: Name) => control('checkbox', name).click(),
    pick: async (label: string, option: Name) => {
      await tap(new RegExp(`^${label},`));
      await choose(option);
    },
    enter: async (values: Record<string, string | number>) => {
      for (const [label, value] of Object.entries(values)) {
        await field(label).fill(String(value));
      }
    },
    /** Waits until nothing on screen is still being worked out. */
    settled: () =>
      page
        .locator('[aria-busy=true]:visible')
        .first()
        .waitFor({state: 'hidden'}),
  };
};
