import assert from 'node:assert/strict';
import {XMLParser} from 'fast-xml-parser';

const LISTS =
  /^(buddy|site|mix|repetitiongroup|dive|link|tankdata|waypoint|trip)$/;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseAttributeValue: true,
  isArray: tag => LISTS.test(tag),
});

const percent = fraction => Number((fraction * 100).toFixed(6));

/** The document, with its dives flattened and their mixes looked up. */
export const readUddf = ({text}) => {
  const {uddf} = parser.parse(text, true);
  const mixOf = ({ref}) => {
    const {o2, he} = uddf.gasdefinitions.mix.find(mix => mix.id === ref);
    return [percent(o2), percent(he)];
  };
  const dives = (uddf.profiledata?.repetitiongroup ?? [])
    .flatMap(group => group.dive)
    .map(dive => ({
      ...dive.informationbeforedive,
      ...dive.informationafterdive,
      id: dive.id,
      tanks: dive.tankdata.map(({link, ...tank}) => ({
        mix: mixOf(link[0]),
        ...tank,
      })),
      waypoints: dive.samples.waypoint,
      switches: dive.samples.waypoint
        .filter(point => point.switchmix)
        .map(point => [point.depth, mixOf(point.switchmix)]),
    }));
  return {...uddf, dives, mixOf};
};

/** Rows keyed by the header. Fails on anything that RFC 4180 does not allow. */
export const readCsv = ({text}) => {
  const cell = /(?:"((?:[^"]|"")*)"|([^",\r\n]*))(,|\r\n)/y;
  const lines = [[]];
  assert.equal(text[0], '\ufeff');
  for (cell.lastIndex = 1; cell.lastIndex < text.length; ) {
    const [, quoted, plain, end] = cell.exec(text);
    lines.at(-1).push(plain ?? quoted.replace(/""/g, '"'));
    if (end !== ',') {
      lines.push([]);
    }
  }
  const [header, ...rows] = lines.slice(0, -1);
  return rows.map(row => {
    assert.equal(row.length, header.length);
    return Object.fromEntries(header.map((name, i) => [name, row[i]]));
  });
};
