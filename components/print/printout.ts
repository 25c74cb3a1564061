import {isoDate} from '../../models/clock';
import type {DiverProfile} from '../../models/diver';
import type {Paper, Printout} from '../../services/pdf/printout';
import type {Locale} from '../generic/locale';
import {diveName, tripName} from '../plan/names';
import type {Contents} from './contents';
import {fillSection} from './fill-section';
import {slateSection} from './slate-section';

/** Where Letter is the usual paper. */
const LETTER_REGIONS = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

export const usualPaper = ([tag = '']: readonly string[]): Paper =>
  LETTER_REGIONS.test(tag) ? 'Letter' : 'A4';

/** Each dive's slates, and then the day's fill list. One of them must be there. */
export const printoutOf = (
  locale: Locale,
  divers: DiverProfile[],
  {dives, fills}: Contents,
  paper: Paper,
): Printout => {
  const {tripDive} = dives[0] ?? fills[0];
  const name =
    dives.length === 1
      ? diveName(locale, tripDive)
      : tripName(locale, tripDive.site.trip);
  return {
    title: `${isoDate(tripDive.startMin)} ${name}`,
    language: locale.language,
    paper,
    sections: [
      ...dives.map(dive => slateSection(locale, divers, dive)),
      ...(fills.length ? [fillSection(locale, divers, fills)] : []),
    ],
  };
};
