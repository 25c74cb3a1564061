import {surfacePressureBar} from '../../engine';
import {isoDate} from '../../models/clock';
import {PLANNED_MARK} from '../export/wording';
import {type Log, loggedDive, type LogWork, mixOf} from './logged-dive';
import {DiveError, FileError} from './problems';
import {type DefinedMix, type Mixes, uddfReadings} from './uddf-readings';
import {
  childrenOf,
  cutOut,
  nodeAt,
  numberAt,
  parseXml,
  textAt,
  type XmlNode,
} from './xml';

const WAYPOINTS_AT_ONCE = 25;

/** Whatever zone follows is ignored: Shearwater puts a Z after local time. */
const DATE_TIME = /^(\d{4})-?(\d\d?)-?(\d\d?)[T ](\d\d?):?(\d\d?)/;

const definedMix = (node: XmlNode): DefinedMix => {
  const [o2, he, n2] = ['o2', 'he', 'n2'].map(name =>
    textAt(node, name) ? numberAt(node, name) : undefined,
  );
  // The standard asks for fractions, and some programs write percent.
  const whole = (o2 ?? n2 ?? 0) > 2 ? 100 : 1;
  const o2Share = o2 ?? whole - (he ?? 0) - (n2 ?? NaN);
  const circuit = /^(CC|OC(?![A-Za-z]))/.exec(textAt(node, 'name'))?.[0];
  return {
    mix: mixOf((100 * o2Share) / whole, (100 * (he ?? 0)) / whole),
    isLoop: circuit ? circuit === 'CC' : undefined,
  };
};

const startMinOf = (dive: XmlNode | undefined) => {
  const part = (...path: string[]) => textAt(dive, ...path);
  // Before version 3, each part of the date had its own element.
  const text =
    part('informationbeforedive', 'datetime') ||
    part('datetime') ||
    `${part('date', 'year')}-${part('date', 'month')}-${part('date', 'day')}` +
      `T${part('time', 'hour')}:${part('time', 'minute')}`;
  const [year, month, day, hour, minute] =
    DATE_TIME.exec(text)?.slice(1).map(Number) ?? [];
  const startMin = Date.UTC(year, month - 1, day, hour, minute) / 60_000;
  const isReal =
    minute < 60 &&
    isoDate(startMin).split('-').map(Number).join() ===
      [year, month, day].join();
  return isReal ? startMin : null;
};

const diveOf = (
  number: number,
  dive: XmlNode | undefined,
  waypoints: XmlNode[],
  mixes: Mixes,
) => {
  const before = nodeAt(dive, 'informationbeforedive');
  const surfaceBar =
    numberAt(before, 'surfacepressure') / 100_000 ||
    surfacePressureBar(numberAt(before, 'altitude'));
  return loggedDive({number, startMin: startMinOf(dive), surfaceBar}, () => {
    const notes = textAt(dive, 'informationafterdive', 'notes', 'para');
    if (notes.startsWith(PLANNED_MARK)) {
      throw new DiveError('planned');
    }
    return uddfReadings(dive, waypoints, mixes);
  });
};

export function* readUddf(text: string): LogWork {
  if (!/<(\w+:)?uddf[\s/>]/.test(text)) {
    throw new FileError('foreign');
  }
  const {pieces, rest} = cutOut(text.trim(), 'dive');
  if (rest.includes('<!ENTITY')) {
    throw new FileError('entities');
  }
  const definitions = nodeAt(parseXml(rest), 'uddf', 'gasdefinitions');
  const mixes: Mixes = new Map(
    childrenOf(definitions, 'mix').map(node => [
      textAt(node, '@id'),
      definedMix(node),
    ]),
  );

  const dives: Log['dives'] = [];
  let doneLength = rest.length;
  for (const piece of pieces) {
    const samples = cutOut(piece, 'waypoint');
    const waypoints = [];
    for (let i = 0; i < samples.pieces.length; i += WAYPOINTS_AT_ONCE) {
      const batch = samples.pieces.slice(i, i + WAYPOINTS_AT_ONCE).join('');
      const parsed = nodeAt(parseXml(`<batch>${batch}</batch>`), 'batch');
      waypoints.push(...childrenOf(parsed, 'waypoint'));
      yield (doneLength += batch.length) / text.length;
    }
    const dive = nodeAt(parseXml(samples.rest), 'dive');
    dives.push(diveOf(dives.length + 1, dive, waypoints, mixes));
    yield (doneLength += samples.rest.length) / text.length;
  }
  return {
    dives,
    mixes: [...mixes.values()].flatMap(({mix}) => mix ?? []),
    isUtc: false,
  };
}
