// What a mounted native view would answer. The preset's views answer nothing.
import {View} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A dropdown opens only once it knows where it is.
View.prototype.measureInWindow = callback => callback(16, 200, 160, 44);

// A capture names its view to the native side by this tag.
View.prototype._nativeTag = 1;
