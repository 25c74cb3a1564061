import {Screen} from '../generic/Screen';

export type FillsParams = {tripId: string; midnightMin?: number};

export const FillsScreen = () => <Screen />;
