import {createFormat} from '../../../format';
import {en} from '../../../translation/resources/en';

const metric = createFormat('en-GB', 'metric', en.units);
const imperial = createFormat('en-US', 'imperial', en.units);

const unbroken = amount => amount.replaceAll(' ', '\u00a0');

test.each([
  ['time', 53.01, '54 min', '54 min'],
  ['time', 47.00000000000001, '47 min', '47 min'],
  ['timeLimit', 33.99, '33 min', '33 min'],
  ['load', 68.01, '69 %', '69 %'],
  ['load', -9.3, '0 %', '0 %'],
  ['gasUsed', 2816.07, '2,817 L', '99.5 cu ft'],
  ['gasLeft', 1799.9999999999998, '1,800 L', '63.5 cu ft'],
  ['pressureNeeded', 85.1, '86 bar', '1,235 psi'],
  ['pressureLeft', 85.9, '85 bar', '1,245 psi'],
  ['depthLimit', 21.8675, '21.8 m', '71 ft'],
  ['stopDepth', 21, '21 m', '69 ft'],
  ['stopDepth', 21.336, '21.3 m', '70 ft'],
  ['stopDepth', 30.48, '30.5 m', '100 ft'],
  ['density', 5.24, '5.2 g/L', '5.2 g/L'],
  ['stopDepth', 5, '5 m', '16 ft'],
  ['depth', 30.48, '30.48 m', '100 ft'],
  ['rate', 9, '9 m/min', '30 ft/min'],
])('%s of %d is %s or %s', (kind, value, inMetric, inImperial) => {
  expect([metric[kind](value), imperial[kind](value)]).toEqual(
    [inMetric, inImperial].map(unbroken),
  );
});

test('numbers follow the language', () => {
  const german = createFormat('de', 'metric', en.units);
  expect([
    german.depth(12.5),
    german.gasUsed(2816),
    german.ppO2(1.401),
  ]).toEqual(['12,5 m', '2.816 L', '1,41'].map(unbroken));
});
