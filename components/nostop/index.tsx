import {Screen} from '../generic/Screen';

export type NoStopParams = {
  tripId?: string;
  afterDiveId?: string;
  diverId?: string;
};

export const NoStopScreen = () => <Screen />;
