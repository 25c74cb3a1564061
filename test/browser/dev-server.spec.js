import path from 'node:path';
import {expect, test} from '@playwright/test';
import {tour, TOUR_PARTS} from '../../dev/drive/tour';
import {en} from '../../translation/resources/en';

// It bundles libraries in another way than the build does, and React warns only here.
test.describe('the development server, started cold', () => {
  // One after another, so that they share the server.
  test.describe.configure({mode: 'default', timeout: 600_000});
  let server;

  test.beforeAll(async () => {
    // Building for the other tests has set this to production.
    process.env.NODE_ENV = 'development';
    const {createServer} = await import('vite');
    server = await createServer({
      configFile: 'dev/vite.config.mts',
      logLevel: 'error',
      cacheDir: path.resolve('build/.vite'),
      optimizeDeps: {force: true},
      server: {host: '127.0.0.1', watch: null},
    });
    await server.listen();
  });
  test.afterAll(() => server.close());

  for (const part of TOUR_PARTS) {
    test(`shows ${part} with no warning or reload`, async ({browser}) => {
      const [baseURL] = server.resolvedUrls.local;
      const page = await browser.newPage({baseURL});
      page.setDefaultTimeout(60_000);
      // The first page waits for every file to be compiled.
      page.setDefaultNavigationTimeout(300_000);
      const problems = [];
      page.on('pageerror', error => problems.push(error.stack));
      page.on(
        'console',
        line =>
          ['error', 'warning'].includes(line.type()) &&
          problems.push(line.text()),
      );
      // Vite reloads the page on finding a library that it has not bundled.
      page.on('websocket', socket =>
        socket.on(
          'framereceived',
          ({payload}) =>
            payload.includes('full-reload') && problems.push(payload),
        ),
      );
      try {
        await tour(part, page, en, async name =>
          expect.soft(problems.splice(0), name).toEqual([]),
        );
      } finally {
        await page.close();
      }
    });
  }
});
