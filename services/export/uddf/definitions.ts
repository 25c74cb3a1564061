import {n2Pct} from '../../../engine';
import {roundNearest} from '../../../format/rounding';
import type {Mix} from '../../../models/gas';
import type {WaterType} from '../../../models/settings';
import type {Trip} from '../../../models/trip';
import type {Person} from '../entries';
import {asGiven} from '../figures';
import {gasName} from '../wording';
import {element, enclose, linkTo} from './xml';

/** Kilograms a cubic metre, in the ratio of the engine's metres a bar. */
const DENSITY: Record<WaterType, number> = {fresh: 1000, salt: 1030};

const fraction = (pct: number) => roundNearest(pct / 100, 6);

const personXml = (tag: string, id: string, {name}: Person) =>
  element(tag, {'@_id': id, personal: {firstname: name, lastname: ''}});

const siteXml = (id: string, {name, elevationM}: Trip, water: WaterType) =>
  element('site', {
    '@_id': id,
    name,
    geography: {location: name, altitude: asGiven(elevationM)},
    sitedata: {density: DENSITY[water]},
  });

const mixXml = (id: string, mix: Mix) =>
  element('mix', {
    '@_id': id,
    name: gasName(mix),
    o2: fraction(mix.o2Pct),
    n2: fraction(n2Pct(mix)),
    he: fraction(mix.hePct),
  });

/** Numbers its elements, since a record's own id may not be a valid `xs:ID`. */
const newList = (prefix: string) => {
  const ids = new Map<string, string>();
  const elements: string[] = [];
  const link = (key: string, write: (id: string) => string) => {
    const id = ids.get(key) ?? `${prefix}_${ids.size + 1}`;
    if (!ids.has(key)) {
      ids.set(key, id);
      elements.push(write(id));
    }
    return linkTo(id);
  };
  return {link, elements};
};

/**
 * The people, sites and mixes that dives link to. Asking for a link defines its
 * target, so no link dangles and nothing unused is written.
 */
export const newDefinitions = (owner: Person) => {
  const buddies = newList('buddy');
  const sites = newList('site');
  const mixes = newList('mix');
  return {
    /** A file has one owner, and everyone else is a buddy. */
    people: (team: Person[]) =>
      team
        .filter(each => each.id !== owner.id)
        .map(each => buddies.link(each.id, id => personXml('buddy', id, each))),
    /** Density belongs to the site, so a trip has one for each kind of water. */
    site: (trip: Trip, water: WaterType) =>
      sites.link(`${trip.id} ${water}`, id => siteXml(id, trip, water)),
    mix: (mix: Mix) => mixes.link(gasName(mix), id => mixXml(id, mix)),
    sections: () => [
      enclose('diver', [
        personXml('owner', 'owner', owner),
        ...buddies.elements,
      ]),
      enclose('divesite', sites.elements),
      enclose('gasdefinitions', mixes.elements),
    ],
  };
};

export type Definitions = ReturnType<typeof newDefinitions>;
