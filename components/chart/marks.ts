import type {Segment} from '../../engine';
import type {Tone} from '../../stylesheets/colors';
import type {Locale} from '../generic/locale';
import {breathingName, breathingTone} from '../sidebyside/text';
import {CAPTION_HEIGHT} from './Caption';
import type {Scale} from './scale';

const NAME_WIDTH = 44;

interface Dot {
  x: number;
  y: number;
  tone: Tone;
}

/** Whether a caption of this width, from `x` on, stays off a name. */
export const isClearOf = (name: Dot, x: number, y: number, width: number) =>
  Math.abs(name.y - y) >= CAPTION_HEIGHT - 2 ||
  x >= name.x + NAME_WIDTH ||
  x + width <= name.x;

/** A dot at each change of gas or setpoint. Each is named once, and only where its name has room. */
export const marksOf = (locale: Locale, scale: Scale, segments: Segment[]) => {
  const dots: Dot[] = [];
  const names: (Dot & {name: string})[] = [];
  const nameAt = (segment: Segment, atX: number, atY: number) => {
    const name = breathingName(locale, segment);
    // On the way down and on the bottom, the only room is inside the profile.
    const isOnBottom = atY + CAPTION_HEIGHT > scale.bottom;
    const isInside = isOnBottom || segment.kind === 'descent';
    const x = Math.min(atX + 6, scale.right - NAME_WIDTH);
    const y = isOnBottom ? atY - 10 : atY + 10;
    const hasRoom = names.every(
      other => other.name !== name && isClearOf(other, x, y, NAME_WIDTH),
    );
    if (hasRoom) {
      const tone = isInside ? 'onProfile' : breathingTone(segment);
      names.push({x, y, name, tone});
    }
  };

  const [first] = segments;
  if (first.setpoint !== null) {
    nameAt(first, scale.x(first.durationMin / 2), scale.y(first.toM * 0.35));
  }
  for (let i = 1; i < segments.length; i++) {
    const {gas, setpoint, startMin, fromM} = segments[i];
    const before = segments[i - 1];
    if (gas.id !== before.gas.id || setpoint !== before.setpoint) {
      const x = scale.x(startMin);
      const y = scale.y(fromM);
      dots.push({x, y, tone: breathingTone(segments[i])});
      nameAt(segments[i], x, y);
    }
  }
  return {dots, names};
};
