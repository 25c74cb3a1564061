import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

const resolve = file => path.resolve(__dirname, '../../..', file);

export const exists = file => existsSync(resolve(file));
export const list = folder => readdirSync(resolve(folder)).sort();
export const bytes = file => readFileSync(resolve(file));
export const text = file => bytes(file).toString();

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  parseTagValue: false,
});

const element = ({':@': attributes, ...node}) => {
  const [[tag, content]] = Object.entries(node);
  const value = content[0]?.['#text'];
  return {
    tag,
    value,
    ...attributes,
    children: value ? [] : content.map(element),
  };
};

/** The root, as `{tag, value, children}` beside its attributes. */
export const xml = file => element(parser.parse(text(file), true)[0]);

export const childrenOf = (parent, tag) =>
  parent.children.filter(child => child.tag === tag);

const plistValue = ({tag, value = '', children}) => {
  if (tag === 'dict') {
    const entry = (key, at) =>
      key.tag === 'key' ? [[key.value, plistValue(children[at + 1])]] : [];
    return Object.fromEntries(children.flatMap(entry));
  }
  if (tag === 'array') {
    return children.map(plistValue);
  }
  return {true: true, false: false}[tag] ?? value;
};

export const plist = file => plistValue(xml(file).children[0]);

export const FONTS = list('assets/fonts').filter(file => file.endsWith('.otf'));
