import type {Locator, Page} from '@playwright/test';
import type {Library} from '../../../models/library';
import type {Translation} from '../../../translation/resources/en';
import {sampleLibrary} from '../../sample';
import {hurriedUserOn} from '../hurry';
import {type DataFiles, filesOf, storeFiles} from '../store';

export type Look = (name: string) => Promise<unknown>;

/** A button by its name, or any control. */
type Target = string | RegExp | Locator;

/** Matches a name that starts with this text, whatever fills its placeholders. */
export const starting = (text: string) =>
  new RegExp(
    `^${text
      .replace(/[.*+?()[\]]/g, '\\$&')
      .replace(/{{.*?}}/g, '.+')
      .replace(/[\xad\u200b]/g, '')
      .replace(/\s/g, '\\s')}`,
  );

export const named = (text: string, name: string) =>
  text.replace('{{name}}', name);

/** A trip's or a dive's row. */
export const row = (name: string) => new RegExp(`^${name} \\d`);

export const guideOn = async (page: Page, t: Translation, look: Look) => {
  const {control, press, settled, enter} = await hurriedUserOn(page);
  const tap = async (...targets: Target[]) => {
    for (const target of targets) {
      const isName = typeof target === 'string' || target instanceof RegExp;
      await press(isName ? control('button', target) : target);
    }
  };
  const open = async (query = '') => {
    await page.goto(query);
    await page.getByRole('main').waitFor();
    await settled();
  };
  return {
    t,
    page,
    tap,
    open,
    back: t.common.back,
    close: t.common.close,
    menuOf: (name: string) => named(t.common.actionsFor, name),
    radio: (name: string | RegExp) => control('radio', name),
    checkbox: (name: string) => control('checkbox', name),
    type: (label: string, value: string | number) =>
      enter({[starting(label).source.slice(1)]: value}),
    /** Starts the app on this data. `texts` replace whole files. */
    start: async (library: Library = sampleLibrary(), texts?: DataFiles) => {
      await storeFiles(page, {...filesOf(library), ...texts});
      await open();
    },
    pickFile: async (button: string, name: string, text: string) => {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tap(button),
      ]);
      const buffer = Buffer.from(text);
      await chooser.setFiles({name, mimeType: 'text/plain', buffer});
    },
    /** Taps the way to a place, and looks at it. */
    at: async (name: string, ...way: Target[]) => {
      await tap(...way);
      await settled();
      await look(name);
    },
  };
};

export type Visit = (
  guide: Awaited<ReturnType<typeof guideOn>>,
) => Promise<void>;
