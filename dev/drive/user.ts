import type {Locator, Page} from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Uses the app as a person does: by what controls are called, topmost first. */
export const userOn = (page: Page) => {
  const control = (role: Role, name: Name) =>
    page.getByRole(role, {name, exact: true}).last();
  // A number field's name ends in its unit.
  const field = (label: string) =>
    control('textbox', new RegExp(`^${label}(,|$)`));
  /** Waits until nothing is still being worked out, and taps are taken again. */
  const settled = () =>
    page.waitForFunction(() =>
      [
        ...document.querySelectorAll(
          '[aria-busy=true], [data-testid=tap-shield]',
        ),
      ].every(each => !each.checkVisibility()),
    );
  // A script is so quick that a result can still arrive and move what it aims at.
  const press = async (target: Locator) => {
    await target.waitFor();
    await settled();
    await target.click();
  };
  const tap = (name: Name) => press(control('button', name));
  const choose = (name: Name) => press(control('radio', name));
  return {
    control,
    field,
    settled,
    press,
    tap,
    choose,
    tick: (name: Name) => press(control('checkbox', name)),
    pick: async (label: string, option: Name) => {
      await tap(new RegExp(`^${label},`));
      await choose(option);
    },
    enter: async (values: Record<string, string | number>) => {
      for (const [label, value] of Object.entries(values)) {
        await field(label).fill(String(value));
      }
    },
  };
};
