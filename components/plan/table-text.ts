import {type Bailout, type Segment, type Surfaced, tableOf} from '../../engine';
import type {Locale} from '../generic/locale';
import {
  breathingName,
  breathingTone,
  type Column,
  remarkOn,
} from '../sidebyside/text';

/** The stop table's rows in words, for screens, cards and shared text. */
export const tableText = (locale: Locale, segments: Segment[]) => {
  const {t, f} = locale;
  return tableOf(segments).map((row, index, rows) => {
    const {kind, depthM, timeMin, setpoint} = row;
    const isStop = kind !== 'level' && timeMin > 0;
    const depth = kind === 'level' ? f.depth(depthM) : f.stopDepth(depthM);
    return {
      depth: kind === 'surface' ? t('table.surface') : depth,
      stop: isStop ? f.time(timeMin) : '–',
      runTime: f.runTime(row.runTimeMin),
      gas: kind === 'surface' ? '' : breathingName(locale, row),
      remark: remarkOn(locale, row),
      tone: breathingTone(row),
      isStop,
      isSwitch: row.isSwitch || setpoint !== (rows[index - 1] ?? row).setpoint,
    };
  });
};

export type RowText = ReturnType<typeof tableText>[number];

/** The loop's table, beside the bailout from the worst level. */
export const loopColumns = (
  {t, f}: Locale,
  plan: Surfaced,
  bailout: Bailout,
): Column[] => [
  {head: t('onLoop.title'), plan},
  {head: t('onLoop.bailoutAt', {time: f.time(bailout.fromMin)}), plan: bailout},
];
