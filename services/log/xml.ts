import {XMLParser} from 'fast-xml-parser';
import {FileError} from './problems';

/** Children by name, and attributes by `@` and theirs. Text alone is a string. */
export type XmlNode = string | {[name: string]: XmlNode | XmlNode[]};

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
});

export const parseXml = (text: string): XmlNode => {
  try {
    return parser.parse(text, true);
  } catch {
    throw new FileError('damaged');
  }
};

/**
 * Takes the elements of one name out of a text, unparsed. The parser cannot pause,
 * so a long file goes through it a piece at a time.
 */
export const cutOut = (text: string, name: string) => {
  const tags = new RegExp(
    '<(?:!--[^]*?(?:-->|$)|!\\[CDATA\\[[^]*?(?:\\]\\]>|$)|' +
      `(/?)(?:\\w+:)?${name}(?:\\s[^<>]*|/)?>)`,
    'g',
  );
  const pieces: string[] = [];
  let rest = '';
  let from = 0;
  let isOpen = false;
  for (let tag = tags.exec(text); tag; tag = tags.exec(text)) {
    const [whole, slash] = tag;
    if (slash === '' && !isOpen) {
      rest += text.slice(from, tag.index);
      from = tag.index;
      isOpen = true;
    }
    if (isOpen && (slash === '/' || (slash === '' && whole.endsWith('/>')))) {
      pieces.push(text.slice(from, tags.lastIndex));
      from = tags.lastIndex;
      isOpen = false;
    }
  }
  return {pieces, rest: rest + text.slice(from)};
};

export const childrenOf = (
  node: XmlNode | undefined,
  name: string,
): XmlNode[] => {
  const found = typeof node === 'object' ? node[name] : undefined;
  if (found === undefined) {
    return [];
  }
  return Array.isArray(found) ? found : [found];
};

/** The first element down this path of names. */
export const nodeAt = (node: XmlNode | undefined, ...path: string[]) =>
  path.reduce<XmlNode | undefined>(
    (parent, name) => childrenOf(parent, name)[0],
    node,
  );

/** Empty where there is no such element. */
export const textAt = (
  node: XmlNode | undefined,
  ...path: string[]
): string => {
  const found = nodeAt(node, ...path);
  const text = typeof found === 'object' ? found['#text'] : found;
  return typeof text === 'string' ? text.trim() : '';
};

const DECIMAL = /^[+-]?(\d+[.,]?|[.,]\d)\d*(e[+-]?\d+)?$/i;
const LONGEST_NUMBER = 40;

/** NaN for anything but a number. Some programs write their locale's decimal comma. */
export const toNumber = (text: string): number =>
  text.length <= LONGEST_NUMBER && DECIMAL.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;

export const numberAt = (node: XmlNode | undefined, ...path: string[]) =>
  toNumber(textAt(node, ...path));
