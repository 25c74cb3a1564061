import type {Browser} from '@playwright/test';
import {LAUNCH_OPTIONS} from './chromium';

// Vite and Playwright load late: they need WebAssembly, and the benchmark that
// imports this file also runs under `--jitless`, which has none.

const CONFIG = {configFile: 'dev/vite.config.mts', logLevel: 'error'} as const;

/** Serves a build on a free port: the latest one, unless a folder is named. */
export const serveFolder = async (outDir?: string) => {
  const {preview} = await import('vite');
  const server = await preview({
    ...CONFIG,
    build: {outDir},
    preview: {host: '127.0.0.1'},
  });
  return {url: server.resolvedUrls!.local[0], close: () => server.close()};
};

/** Builds the app for production and serves it. */
export const serveBuild = async () => {
  const {build} = await import('vite');
  await build(CONFIG);
  return serveFolder();
};

export const withBuild = async (
  run: (browser: Browser, url: string) => Promise<void>,
) => {
  const server = await serveBuild();
  const {chromium} = await import('@playwright/test');
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    await run(browser, server.url);
  } finally {
    await browser.close();
    await server.close();
  }
};
