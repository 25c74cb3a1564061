// Collects the licence of each font and runtime library for the Licences screen.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dependencies} from '../package.json';

/** Joins hard-wrapped lines, which would wrap twice on a phone. */
const textOf = (path: string) =>
  readFileSync(path, 'utf8')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph =>
      paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim(),
    )
    .join('\n\n');

const fonts = Object.entries({Inter: 'Inter', 'M PLUS 1': 'MPLUS1'}).map(
  ([name, file]) => ({
    name,
    licence: 'OFL-1.1',
    text: textOf(`assets/fonts/${file}-OFL.txt`),
  }),
);

const libraries = Object.keys(dependencies).map(name => {
  const folder = `node_modules/${name}`;
  const {license} = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
  const file = readdirSync(folder).find(each => /^licen[cs]e/i.test(each));
  return {name, licence: license, text: textOf(`${folder}/${file}`)};
});

writeFileSync(
  'assets/licences.json',
  `${JSON.stringify([...fonts, ...libraries], null, 2)}\n`,
);
