import {phone} from '../../services/phone';
import {system} from './native';

test('gives the languages that the user wants now, in their order', () => {
  expect(phone.languages()).toEqual(['en-US']);
  system.languageTags = ['de-CH', 'ja-JP'];
  expect(phone.languages()).toEqual(['de-CH', 'ja-JP']);
});
