const LINE_BREAK = /\r\n|[\r\v\f\x85\u2028\u2029]/g;

// Keeps whole surrogate pairs by matching them first. With the `u` flag, Babel
// would rewrite this to swallow the character before a lone half.
const UNWRITABLE =
  /([\ud800-\udbff][\udc00-\udfff])|[^\t\n -~\xa0-\ud7ff\ue000-\ufffd]/g;

/** Drops what XML or UTF-8 cannot hold, and makes every line break `\n`. */
export const writable = (text: string): string =>
  text.replace(LINE_BREAK, '\n').replace(UNWRITABLE, '$1');

/** A name on one line, or `fallback` if nothing of it can be seen. */
export const nameOr = (name: string, fallback: string): string => {
  const line = writable(name).replace(/\n+/g, ' ');
  return line.trim() ? line : fallback;
};
