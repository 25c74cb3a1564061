import {readCsv, readUddf} from './read-back';
import {AWKWARD_NAMES, fileOf, namedEverywhere} from './samples';

test.each(AWKWARD_NAMES)('UDDF holds %j as %j', (name, written) => {
  const uddf = readUddf(fileOf('uddf', ...namedEverywhere(name)));
  expect(uddf.diver.owner.personal.firstname).toBe(written);
  expect(uddf.divesite.site[0].name).toBe(written);
  expect(uddf.divetrip.trip[0].name).toBe(written);
  expect(uddf.dives[0].notes.para).toContain(`\nName: ${written}\n`);
});

test.each(AWKWARD_NAMES)('neither format is broken by %j', name => {
  const [uddf, csv] = ['uddf', 'csv'].map(
    format => fileOf(format, ...namedEverywhere(name)).text,
  );
  expect(uddf + csv).not.toMatch(/(?![\t\r\n])\p{Cc}|\uffff/u);
  expect(Buffer.from(uddf + csv).toString()).toBe(uddf + csv);
  expect(csv).not.toMatch(/<|]]>/);
  expect(csv.split(/\r\n|[\r\n\u2028]/)).toHaveLength(3);
});

test.each([
  ['A & B <c> "d", e; ]]>', 'A & B ＜c＞ "d", e; ]]＞'],
  ['本栖湖 🐙', '本栖湖 🐙'],
  ['one\r\ntwo', 'one two'],
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@home', "'@home"],
  ['\tx', "'\tx"],
  ['\0=1+1', "'=1+1"],
])('CSV holds %j as %j', (name, written) => {
  expect(readCsv(fileOf('csv', ...namedEverywhere(name)))).toMatchObject([
    {Location: written, Diver: written},
  ]);
});

test('a name of control characters alone leaves no empty field', () => {
  expect(readCsv(fileOf('csv', ...namedEverywhere('\x01')))).toMatchObject([
    {Location: 'Unnamed trip', Diver: 'Unknown diver'},
  ]);
});
