import {XMLBuilder} from 'fast-xml-parser';

const builder = new XMLBuilder({
  ignoreAttributes: false,
  suppressEmptyNode: true,
  // An element a line, unindented: each piece is built without its parents.
  format: true,
  indentBy: '',
});

/** Children come out in the order of their keys; undefined ones are left out. */
export const element = (tag: string, content: object): string =>
  builder.build({[tag]: content});

/** Encloses elements that are already written. The schema allows no empty list. */
export const enclose = (tag: string, children: string[], attributes = '') =>
  children.length
    ? `<${tag}${attributes && ' '}${attributes}>\n${children.join(
        '',
      )}</${tag}>\n`
    : '';

export const linkTo = (id: string) => ({'@_ref': id});

export const pascals = (bar: number): number => Math.round(bar * 100_000);
