import {stopTimeMin, type Surfaced} from '../../engine';
import {UNIT_SPACE} from '../../format';
import type {Dive} from '../../models/dive';
import {RANGES} from '../../models/limits';
import type {Locale} from '../generic/locale';
import {stopName} from './names';

export const limitText = ({t, f}: Locale, minutes: number): string =>
  minutes >= RANGES.bottomTimeMin.max
    ? t('plan.orMore', {time: f.timeLimit(minutes)})
    : f.timeLimit(minutes);

/** The table's first stop, which on a shared schedule may be made for a buddy. */
export const firstStopText = (
  locale: Locale,
  {kind, stops, segments}: Surfaced,
): string =>
  kind === 'deco'
    ? stopName(
        locale,
        segments,
        (stops.find(stop => stop.kind === 'deco') ?? stops[0]).depthM,
      )
    : locale.t('plan.none');

export const stopsText = ({t, f}: Locale, plan: Surfaced): string =>
  plan.kind === 'deco'
    ? `${t('plan.stops')} ${f.time(stopTimeMin(plan))}`
    : t('plan.noStops');

/** Each level's time, since their sum beside the max depth would read as one level. */
export const bottomTimeText = ({f}: Locale, dive: Dive): string =>
  `${dive.levels
    .map(level => f.number(level.timeMin))
    .join('+')}${UNIT_SPACE}${f.unit('minutes')}`;
