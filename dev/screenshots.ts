// Redraws the pictures in the docs from the sample data.
import {en} from '../translation/resources/en';
import {withBuild} from './drive/serve';
import {tour} from './drive/tour';

const PICTURES = {
  overview: ['trip', 'planner', 'tissues dark', 'card'],
  technical: ['gas', 'levels dark', 'team', 'slate'],
};

await withBuild(async (browser, baseURL) => {
  const page = await browser.newPage({
    baseURL,
    locale: 'en-GB',
    viewport: {width: 390, height: 844},
  });
  const shots = new Map<string, string>();
  await tour(page, en, async screen => {
    const name = Object.values(PICTURES)
      .flat()
      .find(each => each.split(' ')[0] === screen);
    if (name) {
      await page.emulateMedia({
        colorScheme: name === screen ? 'light' : 'dark',
      });
      await page.waitForTimeout(500);
      shots.set(name, (await page.screenshot()).toString('base64'));
    }
  });
  await page.setViewportSize({width: 1640, height: 876});
  for (const [file, names] of Object.entries(PICTURES)) {
    const images = names.map(
      name =>
        `<img style="border-radius:20px" src="data:image/png;base64,${shots.get(
          name,
        )}">`,
    );
    await page.setContent(
      `<!DOCTYPE html><body style="margin:16px;display:flex;gap:16px;background:#dfe5e9">${images.join(
        '',
      )}`,
    );
    await page.screenshot({path: `docs/images/${file}.png`});
  }
});
