import {Screen} from '../generic/Screen';
import type {DiverView} from '../routes';

export type CompareParams = DiverView;

export const CompareScreen = () => <Screen />;
