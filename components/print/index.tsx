import {Screen} from '../generic/Screen';
import type {DiverView} from '../routes';

export type PrintParams = DiverView | {tripId: string; midnightMin: number};

export const PrintScreen = () => <Screen />;
