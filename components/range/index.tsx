import {Screen} from '../generic/Screen';
import type {DiverView} from '../routes';

export type RangeParams = DiverView;

export const RangeScreen = () => <Screen />;
