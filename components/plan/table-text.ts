import {type Segment, tableOf} from '../../engine';
import type {Locale} from '../generic/locale';
import {fractionsName, gasTone} from './gas-names';
import {stopName} from './names';

/** The stop table's rows in words, for screens, cards and shared text. */
export const tableText = (locale: Locale, segments: Segment[]) => {
  const {t, f} = locale;
  return tableOf(segments).map(
    ({kind, depthM, timeMin, runTimeMin, gas, isSwitch}) => {
      const isStop = kind !== 'level' && timeMin > 0;
      const depth =
        kind === 'level' ? f.depth(depthM) : stopName(locale, segments, depthM);
      const isNamed =
        kind === 'safety' ||
        kind === 'break' ||
        kind === 'passing' ||
        kind === 'travel';
      return {
        depth: kind === 'surface' ? t('table.surface') : depth,
        stop: isStop ? f.time(timeMin) : '–',
        runTime: f.runTime(runTimeMin),
        gas: kind === 'surface' ? '' : fractionsName(locale, gas),
        remark: isNamed ? t(`table.${kind}`) : '',
        tone: gasTone(gas),
        isStop,
        isSwitch,
      };
    },
  );
};

export type RowText = ReturnType<typeof tableText>[number];
