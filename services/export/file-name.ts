import {writable} from './text';

/** Phones allow 255. The rest is for the extension and a receiver's " (2)". */
const MAX_STEM_BYTES = 220;

/** ASCII punctuation, any space, and the marks that reverse text's direction. */
const SEPARATORS =
  /(?:[^\w\xa0-\uffff]|[\s\u200e\u200f\u202a-\u202e\u2066-\u2069])+/g;

/** iOS stores names decomposed, which doubles the size of が. */
const storedBytes = (character: string) =>
  encodeURIComponent(character.normalize('NFD')).replace(/%../g, '_').length;

const shortened = (text: string) => {
  let bytes = 0;
  return Array.from(text)
    .filter(character => (bytes += storedBytes(character)) <= MAX_STEM_BYTES)
    .join('');
};

/** A name that is safe in a path and in a URL. `extension` has no dot. */
export const fileName = (title: string, extension: string): string => {
  const words = writable(title).replace(SEPARATORS, ' ');
  const stem = shortened(words).trim().replace(/ /g, '-');
  return `${stem || 'Shotline'}.${extension}`;
};
