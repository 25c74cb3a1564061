import type {RangeSteps} from '../../engine';
import type {Dive} from '../../models/dive';
import {Screen} from '../generic/Screen';
import type {DiverView} from '../routes';

export type PrintParams =
  | (DiverView & {steps?: RangeSteps; variants?: Dive[]})
  | {tripId: string; midnightMin: number};

export const PrintScreen = () => <Screen />;
