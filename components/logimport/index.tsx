import {Screen} from '../generic/Screen';

export type LogImportParams = {tripId?: string};

export const LogImportScreen = () => <Screen />;
