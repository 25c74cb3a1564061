import type {DiverProfile} from '../../models/diver';
import {RANGES} from '../../models/limits';
import {gradientProblems} from '../../models/rules';
import {NumberFields} from '../generic/NumberFields';

type Personal = Pick<
  DiverProfile,
  'gfLow' | 'gfHigh' | 'sacBottom' | 'sacDeco'
>;

interface Props {
  value: Personal;
  onChange(change: Partial<Personal>): void;
}

// A profile and a dive edit these in the same way.

export const GradientFields = (props: Props) => (
  <NumberFields
    ranges={{gfLow: RANGES.gf, gfHigh: RANGES.gf}}
    problems={gradientProblems(props.value)}
    {...props}
  />
);

export const SacFields = (props: Props) => (
  <NumberFields
    ranges={{sacBottom: RANGES.sac, sacDeco: RANGES.sac}}
    {...props}
  />
);
