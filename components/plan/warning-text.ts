import {MAX_DENSITY, MAX_END_M, type Segment, type Warning} from '../../engine';
import type {Locale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {gasName} from './gas-names';
import {depthName} from './names';

const explain = ({t, f}: Locale, warning: Warning, depth: string): string => {
  switch (warning.code) {
    case 'outOfRange':
      return t(`warnings.outOfRange.${warning.reason}`);
    case 'ppO2High':
      return t('warnings.ppO2High.text', {
        depth,
        ppO2: f.ppO2(warning.ppO2),
        limit: f.plain(warning.limitBar),
      });
    case 'hypoxic':
      return t('warnings.hypoxic.text', {depth, ppO2: f.lowPpO2(warning.ppO2)});
    case 'hypoxicAtSurface':
      return t(`warnings.hypoxicAtSurface.${warning.severity}`, {
        ppO2: f.lowPpO2(warning.ppO2),
      });
    case 'gasShort':
      return t('warnings.gasShort.text', {
        used: f.gasUsed(warning.usedL),
        available: f.gasLeft(warning.availableL),
      });
    case 'underReserve':
      return t('warnings.underReserve.text', {
        end: f.pressureLeft(warning.endBar),
        reserve: f.pressure(warning.gas.cylinders[0].reserveBar),
      });
    case 'minimumGas':
      return t('warnings.minimumGas.text', {
        depth,
        needed: f.pressureNeeded(warning.neededBar),
        planned: f.pressureLeft(warning.plannedBar),
      });
    case 'cns':
      return t('warnings.cns.text', {
        cns: f.load(warning.cnsPct),
        limit: f.share(warning.limitPct),
      });
    case 'otu':
      return t('warnings.otu.text', {
        otu: f.otu(warning.otu),
        limit: warning.limit,
      });
    case 'density':
      return t(
        warning.limit === MAX_DENSITY
          ? 'warnings.density.maximum'
          : 'warnings.density.recommended',
        {
          depth,
          density: f.density(warning.density),
          limit: f.density(warning.limit),
        },
      );
    case 'narcosis':
      return t('warnings.narcosis.text', {
        depth,
        end: f.depthFelt(warning.narcoticDepthM),
        limit: f.depthLimit(MAX_END_M),
      });
    case 'counterDiffusion':
      return t('warnings.counterDiffusion.text', {
        depth,
        rise: f.share(warning.n2RisePct),
        fall: f.share(warning.heFallPct),
      });
    case 'unusedGas':
      return t(`warnings.unusedGas.${warning.reason}`);
    case 'fastAscent':
      return t('warnings.fastAscent.text', {
        rate: f.rate(warning.rate),
        limit: f.rate(warning.limit),
      });
    case 'noDirectAscent':
      return t('warnings.noDirectAscent.text', {depth});
    case 'startsOverLine':
      return t('warnings.startsOverLine.text', {
        gf: f.load(warning.gfPct),
        limit: f.share(warning.limitPct),
      });
    case 'noBreakGas':
      return t('warnings.noBreakGas.text', {time: f.time(warning.oxygenMin)});
    case 'zeroInterval':
      return t('warnings.zeroInterval.text');
  }
};

export const wordWarning = (
  locale: Locale,
  warning: Warning,
  segments: Segment[],
): Required<Message> => ({
  kind: warning.severity,
  title: locale.t(`warnings.${warning.code}.title`, {
    gas: 'gas' in warning ? gasName(locale, warning.gas) : '',
  }),
  text: explain(
    locale,
    warning,
    'depthM' in warning ? depthName(locale, segments, warning.depthM) : '',
  ),
});
