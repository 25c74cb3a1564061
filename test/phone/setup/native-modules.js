// The libraries' own JavaScript runs; only the native module under each is a
// stand-in, written from that module's source. Every test gets a new phone.
import {NativeModules} from 'react-native';
import * as standIns from '../native';

for (const standIn of Object.values(standIns)) {
  Object.assign(NativeModules, standIn.nativeModules);
  beforeEach(() => standIn.reset());
}
