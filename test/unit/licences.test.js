import licences from '../../assets/licences.json';
import {dependencies} from '../../package.json';

test('the Licences screen lists the fonts and every library; `npm run licences` updates it', () => {
  expect(licences.map(({name}) => name)).toEqual([
    'Inter',
    'M PLUS 1',
    ...Object.keys(dependencies),
  ]);
});
