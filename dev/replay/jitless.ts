import {spawnSync} from 'node:child_process';

/** Hermes interprets, so V8 without its compilers is the nearer stand-in. */
export const isJitless = process.execArgv.includes('--jitless');

/** V8 takes the flag only at start, so this script runs again in a new process. */
export const rerunJitless = (args = process.argv.slice(2)): void => {
  const {status} = spawnSync(
    process.execPath,
    ['--jitless', process.argv[1], ...args],
    {stdio: 'inherit'},
  );
  process.exitCode ||= status ?? 1;
};
