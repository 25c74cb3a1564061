import {MAX_DENSITY, type Warning} from '../../engine';
import type {Locale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {gasName} from './gas-names';

const explain = (
  {t, f}: Locale,
  warning: Warning,
  depth: string,
  gas: string,
): string => {
  switch (warning.code) {
    case 'outOfRange':
    case 'bailoutOutOfRange':
      return t(`warnings.outOfRange.${warning.reason}`);
    case 'ppO2High':
    case 'setpointHigh':
      return t('warnings.ppO2High.text', {
        depth,
        ppO2: f.ppO2(warning.ppO2),
        limit: f.plain(warning.limitBar),
      });
    case 'hypoxic':
      return t('warnings.hypoxic.text', {depth, ppO2: f.lowPpO2(warning.ppO2)});
    case 'hypoxicAtSurface':
      return t(
        `warnings.hypoxicAtSurface.${
          warning.isDiluent ? 'diluent' : warning.severity
        }`,
        {
          ppO2: f.lowPpO2(warning.ppO2),
        },
      );
    case 'gasShort':
    case 'bailoutShort':
      return t('warnings.gasShort.text', {
        used: f.gasUsed(warning.usedL),
        available: f.gasLeft(warning.availableL),
      });
    case 'underReserve':
    case 'bailoutUnderReserve':
      return t('warnings.underReserve.text', {
        end: f.pressureLeft(warning.endBar),
        reserve: f.pressure(warning.reserveBar),
      });
    case 'minimumGas':
      return t(
        `warnings.minimumGas.${
          warning.neededBar > warning.startBar ? 'overFill' : 'text'
        }`,
        {
          depth,
          needed: f.pressureNeeded(warning.neededBar),
          planned: f.pressureLeft(warning.plannedBar),
        },
      );
    case 'cns':
    case 'bailoutCns':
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
        limit: f.depth(warning.limitM),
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
    case 'bailoutStops':
      return t(`warnings.${warning.code}.text`, {depth});
    case 'startsOverLine':
      return t('warnings.startsOverLine.text', {
        gf: f.load(warning.gfPct),
        limit: f.share(warning.limitPct),
      });
    case 'noBreakGas':
      return t('warnings.noBreakGas.text', {time: f.time(warning.oxygenMin)});
    case 'zeroInterval':
    case 'noBailout':
      return t(`warnings.${warning.code}.text`);
    case 'crossedLine': {
      const gfPct = Math.round(warning.gfPct);
      const limitPct = Math.round(warning.limitPct);
      return t(`warnings.crossedLine.${warning.depthM ? 'text' : 'surface'}`, {
        depth,
        over: f.share(gfPct - limitPct),
        gf: f.share(gfPct),
        limit: f.share(limitPct),
      });
    }
    case 'overMValue':
    case 'afterOverMValue':
      return t(`warnings.${warning.code}.text`, {gf: f.load(warning.gfPct)});
    case 'overlap':
      return t('warnings.overlap.text', {time: f.time(warning.overlapMin)});
    case 'overfill':
      return t('warnings.overfill.text', {
        start: f.pressure(warning.startBar),
        working: f.pressure(warning.workingPressureBar),
      });
    case 'pastTurn':
      return t('warnings.pastTurn.text', {
        used: f.gasUsed(warning.usedL),
        allowed: f.gasLeft(warning.allowedL),
      });
    case 'diluentRich':
      return t('warnings.diluentRich.text', {
        depth,
        ppO2: f.ppO2(warning.ppO2),
        setpoint: f.plain(warning.setpoint),
      });
    case 'bailoutUnbreathable':
      return t('warnings.bailoutUnbreathable.text', {
        gas,
        ppO2: warning.ppO2 > 1 ? f.ppO2(warning.ppO2) : f.lowPpO2(warning.ppO2),
      });
    case 'scrubber':
      return t('warnings.scrubber.text', {
        time: f.time(warning.runTimeMin),
        limit: f.timeLimit(warning.scrubberMin),
      });
  }
};

export const wordWarning = (
  locale: Locale,
  warning: Warning,
): Required<Message> => {
  const gas = 'gas' in warning ? gasName(locale, warning.gas) : '';
  const depth = 'depthM' in warning ? locale.f.depth(warning.depthM) : '';
  return {
    kind: warning.severity,
    title: locale.t(`warnings.${warning.code}.title`, {gas, depth}),
    text: explain(locale, warning, depth, gas),
  };
};
