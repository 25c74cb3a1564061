import type {Settings} from '../../models/settings';
import type {Edit} from '../library';

export const changeSettings =
  (change: Partial<Settings>): Edit =>
  ({settings}) => ({settings: {...settings, ...change}});
