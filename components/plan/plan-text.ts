import {stopTimeMin, type Surfaced} from '../../engine';
import {UNIT_SPACE} from '../../format';
import type {Dive} from '../../models/dive';
import {RANGES} from '../../models/limits';
import type {Locale} from '../generic/locale';

export const limitText = ({t, f}: Locale, minutes: number): string =>
  minutes >= RANGES.bottomTimeMin.max
    ? t('plan.orMore', {time: f.timeLimit(minutes)})
    : f.timeLimit(minutes);

/** The table's first stop, which on a shared schedule may be made for a buddy. */
export const firstStopText = (
  locale: Locale,
  {kind, stops}: Surfaced,
): string =>
  kind === 'deco'
    ? locale.f.stopDepth(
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

/** As `limitText`, where there is room for only a figure: `300+ min`. */
export const limitFigure = ({f}: Locale, minutes: number): string =>
  minutes >= RANGES.bottomTimeMin.max
    ? f.timeLimit(minutes).replace(UNIT_SPACE, `+${UNIT_SPACE}`)
    : f.timeLimit(minutes);
