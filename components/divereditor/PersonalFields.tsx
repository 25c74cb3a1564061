import type {DiverProfile} from '../../models/diver';
import {RANGES} from '../../models/limits';
import {gradientProblems} from '../../models/rules';
import {NumberFields} from '../generic/NumberFields';

interface Props<Key extends keyof DiverProfile> {
  value: Pick<DiverProfile, Key>;
  onChange(change: Partial<Pick<DiverProfile, Key>>): void;
}

// A profile and a dive edit these in the same way.

export const GradientFields = (props: Props<'gfLow' | 'gfHigh'>) => (
  <NumberFields
    ranges={{gfLow: RANGES.gf, gfHigh: RANGES.gf}}
    problems={gradientProblems(props.value)}
    {...props}
  />
);

export const SacFields = (props: Props<'sacBottom' | 'sacDeco'>) => (
  <NumberFields
    ranges={{sacBottom: RANGES.sac, sacDeco: RANGES.sac}}
    {...props}
  />
);
