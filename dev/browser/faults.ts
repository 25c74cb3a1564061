type Fault = 'fail-reads' | 'fail-writes' | 'refuse-photos';

/**
 * Failures that a phone can have, switched on by the address, as in
 * `?fail-writes`. Read at each use, so `history.replaceState` changes them.
 */
export const hasFault = (name: Fault): boolean =>
  new URLSearchParams(location.search).has(name);
