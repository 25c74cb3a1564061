const SCHEME = 'file://';

/** Both platforms parse the URL, so a bare `#`, `?` or `%` would cut a name. */
export const toFileUrl = (path: string) =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** The file library drops the scheme by itself, but decodes nothing. */
export const fromFileUrl = (url: string) =>
  decodeURIComponent(url.slice(SCHEME.length));

/** Android's content URLs often end in a number instead. */
export const nameInUrl = (url: string) =>
  decodeURIComponent(url).replace(/^.*\//s, '');
