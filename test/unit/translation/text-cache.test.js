import {i18n} from '../../../translation';
import {withTextCache} from '../../../translation/text-cache';

test('a text is looked up once for each set of values', () => {
  const lookUp = jest.fn(i18n.getFixedT('en'));
  const t = withTextCache(lookUp);
  expect([1, 2, 1].map(count => t('dive.count', {count}))).toEqual([
    '1 dive',
    '2 dives',
    '1 dive',
  ]);
  expect(lookUp).toHaveBeenCalledTimes(2);
});

test('texts do not pile up without end', () => {
  const lookUp = jest.fn();
  const t = withTextCache(lookUp);
  for (let number = 0; number <= 1000; number++) {
    t('dive.numbered', {number});
  }
  t('dive.numbered', {number: 0});
  expect(lookUp).toHaveBeenCalledTimes(1002);
});
