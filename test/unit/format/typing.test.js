import {readNumber} from '../../../format/typed-number';
import {alsoMinutes, readTime, writeTime} from '../../../format/typed-time';

const outcome = reading => reading.value ?? reading.error;

test.each([
  ['12,5', 12.5, 'notWhole'],
  [' 12.5 ', 12.5, 'notWhole'],
  ['１２．５', 12.5, 'notWhole'],
  ['１２。５', 12.5, 'notWhole'],
  ['\ufeff12\u3000', 12, 12],
  ['12,', 12, 12],
  [',5', 0.5, 'notWhole'],
  ['0.500', 0.5, 'notWhole'],
  ['−3', -3, -3],
  ['3,000', 'ambiguous', 3000],
  ['3.000', 'ambiguous', 3000],
  ['３，０００', 'ambiguous', 3000],
  ['3\u202f000', 3000, 3000],
  ['3’000', 3000, 3000],
  ['', 'empty', 'empty'],
  ['  ', 'empty', 'empty'],
  ...['12abc', '1e2', '0x10', '1 2', '1.2.3', '.', 'Infinity', '4²', '1½'].map(
    text => [text, 'notNumber', 'notNumber'],
  ),
])('%j is %j, and %j where only whole numbers fit', (text, decimal, whole) => {
  expect(outcome(readNumber(text, false))).toBe(decimal);
  expect(outcome(readNumber(text, true))).toBe(whole);
});

test.each([
  ['1:30', 90, 90],
  ['130', 90, 90],
  ['１：３０', 90, 90],
  ['1h30', 90, 90],
  ['2h', 120, 120],
  ['9', 9, 540],
  ['0900', 540, 540],
  ['9.30', 'notTime', 570],
  ['1,5', 'notTime', 'notTime'],
  ['1:5', 'notTime', 'notTime'],
  ['90', 90, 5400],
  ['120', 80, 80],
  ['180', 180, 'notTime'],
  ['１０８０', 1080, 'notTime'],
  ['', 'notTime', 'notTime'],
])(
  '%j is %j as a duration and %j as a time of day',
  (text, duration, clock) => {
    expect(outcome(readTime(text, 'duration'))).toBe(duration);
    expect(outcome(readTime(text, 'clock'))).toBe(clock);
  },
);

test.each([
  ['120', 120],
  ['１５０', 150],
  ['1440', 1440],
  ['1:20', undefined],
  ['0120', undefined],
  ['180', undefined],
  ['45', undefined],
])('the interval %j may also mean %j minutes', (text, minutes) => {
  expect(alsoMinutes(text)).toBe(minutes);
});

test('every interval reads back as it is written, with or without the colon', () => {
  const wrong = Array.from({length: 60000}, (_, minutes) =>
    writeTime(minutes, 'duration'),
  ).filter((text, minutes) =>
    [text, text.replace(':', '')].some(
      typed => readTime(typed, 'duration').value !== minutes,
    ),
  );
  expect(wrong).toEqual([]);
});
