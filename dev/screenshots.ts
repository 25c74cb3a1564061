// Redraws the pictures in the docs from the sample data.
import {en} from '../translation/resources/en';
import {withBuild} from './drive/serve';
import {guideOn, row, starting, type Visit} from './drive/tour/guide';

const TRIP = 'Red Sea liveaboard';

const PICTURES: Record<string, Visit> = {
  overview: async ({t, at, back, page, ...guide}) => {
    await guide.tap(starting(t.quickPlan.title));
    await guide.type(t.dive.maxDepth, 24);
    await at('home', back);
    await at('quick plan', starting(t.quickPlan.title));
    await at('planner', back, row(TRIP), row('North plateau'));
    await page.emulateMedia({colorScheme: 'dark'});
    await at('tissues', t.tissues.open);
  },
  technical: async ({t, at, back, page, ...guide}) => {
    await page.emulateMedia({colorScheme: 'dark'});
    await at('rebreather', row('Rebreather wrecks'), row('Freighter'));
    await page.emulateMedia({colorScheme: 'light'});
    await guide.tap(back, back, row(TRIP), row('North plateau'));
    await at('compare', t.compare.title, /30\/70/, /50\/80/);
    await at('slate', back, t.share.open, guide.radio(t.share.slate));
    await at('fill list', back, back, guide.menuOf(TRIP), t.fills.title);
  },
};

await withBuild(async (browser, baseURL) => {
  for (const [file, walk] of Object.entries(PICTURES)) {
    const page = await browser.newPage({
      baseURL,
      locale: 'en-GB',
      viewport: {width: 390, height: 844},
    });
    let images = '';
    const guide = await guideOn(page, en, async () => {
      await page.waitForTimeout(500);
      const png = (await page.screenshot()).toString('base64');
      images += `<img style="border-radius:20px" src="data:image/png;base64,${png}">`;
    });
    await guide.start();
    await walk(guide);
    await page.close();

    const sheet = await browser.newPage({viewport: {width: 1640, height: 876}});
    await sheet.setContent(
      `<!DOCTYPE html><body style="margin:16px;display:flex;gap:16px;background:#dfe5e9">${images}`,
    );
    await sheet.screenshot({path: `docs/images/${file}.png`});
  }
});
