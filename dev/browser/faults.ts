/**
 * Failures that a phone can have, switched on by the address: `?fail-writes`
 * and `?refuse-photos`. Read at each use, so `history.replaceState` changes them.
 */
export const hasFault = (name: 'fail-writes' | 'refuse-photos'): boolean =>
  new URLSearchParams(location.search).has(name);
