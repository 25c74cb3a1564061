import {expect, test} from '@playwright/test';
import {tour} from '../../dev/drive/tour';
import {en} from '../../translation/resources/en';

// It bundles libraries in another way than the build does, and React warns only here.
test('the development server shows every screen without a warning', async ({
  browser,
}) => {
  test.slow();
  // Building for the other tests has set this to production.
  process.env.NODE_ENV = 'development';
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    server: {host: '127.0.0.1'},
  });
  await server.listen();
  const page = await browser.newPage({baseURL: server.resolvedUrls.local[0]});
  page.setDefaultTimeout(120_000);
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack));
  page.on(
    'console',
    line =>
      ['error', 'warning'].includes(line.type()) && problems.push(line.text()),
  );
  try {
    await tour(page, en, async name => expect(problems, name).toEqual([]));
  } finally {
    await page.close();
    await server.close();
  }
});
