import type {Work} from '../../engine';
import {isoDate} from '../../models/clock';
import type {DiverProfile} from '../../models/diver';
import type {Paper, Printout} from '../../services/pdf/printout';
import type {Locale} from '../generic/locale';
import {diveName, tripName} from '../plan/names';
import {contentsOf, type Request} from './contents';
import {fillSection} from './fill-section';
import {slateSection} from './slate-section';

/** Where Letter is the usual paper. */
const LETTER_REGIONS = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

export const usualPaper = ([tag = '']: readonly string[]): Paper =>
  LETTER_REGIONS.test(tag) ? 'Letter' : 'A4';

/** Each dive's slates, and then the day's fill list; null if there is neither. */
export function* printoutOf(
  locale: Locale,
  divers: DiverProfile[],
  request: Request,
): Work<Omit<Printout, 'paper'> | null> {
  const {dives, fills} = yield* contentsOf(request);
  const tripDive = (dives.at(0) ?? fills.at(0))?.tripDive;
  if (!tripDive) {
    return null;
  }
  const sections = [];
  for (const dive of dives) {
    sections.push(yield* slateSection(locale, divers, dive));
  }
  if (fills.length) {
    sections.push(fillSection(locale, divers, fills));
  }
  const name =
    dives.length === 1
      ? diveName(locale, tripDive)
      : tripName(locale, tripDive.site.trip);
  return {
    title: `${isoDate(tripDive.startMin)} ${name}`,
    language: locale.language,
    sections,
  };
}
