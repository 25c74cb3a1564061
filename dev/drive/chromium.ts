import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);

if (!executablePath) {
  throw new Error('Put Chromium on PATH, or name it in CHROMIUM_PATH.');
}

export const LAUNCH_OPTIONS = {executablePath};
