import {lastLevelIndex, type Segment, switchesOf} from '../../engine';
import type {Kit} from '../../models/kit';
import type {Locale} from '../generic/locale';
import {gasName, gasTone} from './gas-names';

/** Each carried gas, with the depth at which this plan first switches to it. `head` leaves out its use as travel gas. */
export const gasLabels = (locale: Locale, kit: Kit, segments: Segment[]) => {
  const {t, f} = locale;
  const switches = switchesOf(segments);
  return kit.gases.map((gas, index) => {
    const isFirst = segments[0]?.gas.id === gas.id;
    const at = switches.find(each => each.gas.id === gas.id);
    const head = [
      gasName(locale, gas),
      at && (index > 0 || !isFirst) && f.stopDepth(at.fromM),
      segments.length > 0 && !at && !isFirst && t('gas.unused'),
    ]
      .filter(Boolean)
      .join(f.dot);
    const travel =
      index > 0 && isFirst
        ? f.dot +
          t('gas.travelTo', {
            depth: f.stopDepth(
              (switches[0] ?? segments[lastLevelIndex(segments)]).fromM,
            ),
          })
        : '';
    return {gas, head, label: head + travel, tone: gasTone(gas)};
  });
};
