import type {CarriedGas} from '../models/gas';

export type RangeReason = 'tooLong' | 'noStopDepth' | 'overLine';

type AtDepth = {gas: CarriedGas; depthM: number};

export type Finding =
  | {code: 'outOfRange'; reason: RangeReason}
  | ({
      code: 'ppO2High' | 'setpointHigh';
      ppO2: number;
      limitBar: number;
    } & AtDepth)
  | ({code: 'hypoxic'; ppO2: number} & AtDepth)
  | {
      code: 'hypoxicAtSurface';
      gas: CarriedGas;
      ppO2: number;
      isDiluent: boolean;
    }
  | ({code: 'diluentRich'; ppO2: number; setpoint: number} & AtDepth)
  | {
      code: 'gasShort' | 'bailoutShort';
      gas: CarriedGas;
      usedL: number;
      availableL: number;
    }
  | {
      code: 'underReserve' | 'bailoutUnderReserve';
      gas: CarriedGas;
      endBar: number;
      reserveBar: number;
    }
  | {
      code: 'overfill';
      gas: CarriedGas;
      startBar: number;
      workingPressureBar: number;
    }
  | {code: 'pastTurn'; gas: CarriedGas; usedL: number; allowedL: number}
  | ({
      code: 'minimumGas';
      neededBar: number;
      plannedBar: number;
      startBar: number;
    } & AtDepth)
  | {code: 'cns' | 'bailoutCns'; cnsPct: number; limitPct: number}
  | ({code: 'density'; density: number; limit: number} & AtDepth)
  | ({code: 'narcosis'; narcoticDepthM: number; limitM: number} & AtDepth)
  | ({code: 'counterDiffusion'; n2RisePct: number; heFallPct: number} & AtDepth)
  | {
      code: 'unusedGas';
      gas: CarriedGas;
      reason: 'notRicher' | 'tooRich' | 'outranked';
    }
  | {code: 'fastAscent'; rate: number; limit: number}
  | {code: 'noDirectAscent'; depthM: number}
  | {code: 'otu'; otu: number; limit: number}
  | {code: 'startsOverLine'; gfPct: number; limitPct: number}
  | {code: 'noBreakGas'; oxygenMin: number}
  | {code: 'zeroInterval'}
  | {code: 'overlap'; overlapMin: number}
  | {code: 'crossedLine'; gfPct: number; limitPct: number; depthM: number}
  | {code: 'overMValue' | 'afterOverMValue'; gfPct: number}
  | {code: 'noBailout'}
  | ({code: 'bailoutUnbreathable'; ppO2: number} & AtDepth)
  | {code: 'bailoutOutOfRange'; depthM: number; reason: RangeReason}
  | {code: 'bailoutStops'; depthM: number}
  | {code: 'scrubber'; runTimeMin: number; scrubberMin: number};

export type Warning = Finding & {severity: 'danger' | 'caution'};

export const danger = (finding: Finding): Warning => ({
  ...finding,
  severity: 'danger',
});

export const caution = (finding: Finding): Warning => ({
  ...finding,
  severity: 'caution',
});

export const isDanger = (warning: Warning) => warning.severity === 'danger';

export const dangersFirst = (warnings: Warning[]): Warning[] => [
  ...warnings.filter(isDanger),
  ...warnings.filter(warning => !isDanger(warning)),
];
