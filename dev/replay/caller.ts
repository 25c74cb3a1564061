import path from 'node:path';

/** npm runs scripts in the project's root, and keeps the caller's folder here. */
export const fromCaller = (...parts: string[]): string =>
  path.resolve(process.env.INIT_CWD ?? '.', ...parts);
