import {Screen} from '../generic/Screen';

export type BlenderParams = undefined;

export const BlenderScreen = () => <Screen />;
