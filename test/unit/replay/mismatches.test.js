import {mismatches} from '../../../dev/hermes/mismatches';

const EXPECTED = {kind: 'deco', stops: [[3, 5, 0]], otu: 10, gasUseL: [1000]};

test('figures within their tolerance match', () => {
  const actual = {...EXPECTED, otu: 10.3, gasUseL: [1000.9]};
  expect(mismatches(actual, EXPECTED)).toEqual([]);
});

test.each([
  ['kind', 'noStop'],
  ['stops', [[3, 4, 0]]],
  ['stops', []],
  ['otu', 10.5],
  ['otu', NaN],
  ['otu', undefined],
  ['gasUseL', [1001.1]],
])('%s of %j does not', (key, value) => {
  expect(mismatches({...EXPECTED, [key]: value}, EXPECTED)).toEqual([
    expect.stringContaining(`${key} is`),
  ]);
});

test('a bailout is held to the same tolerances', () =>
  expect(
    mismatches({bailout: {...EXPECTED, otu: 11}}, {bailout: EXPECTED}),
  ).toEqual(['bailout otu is 11, not 10']));
