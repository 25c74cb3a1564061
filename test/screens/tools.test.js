import {act, screen} from '@testing-library/react-native';
import {en as t} from '../../translation/resources/en';
import {otherApps} from '../phone/native';
import {diveXml, square, uddfOf} from '../support/logs';
import {launch, settle, tap} from './phone';

const heading = name =>
  screen.getAllByRole('heading', {name: new RegExp(name)}).at(-1);

test('the tools that need no trip draw with native components', async () => {
  await launch();
  await tap(t.safety.action);
  for (const {title, open = title} of [{title: t.noStop.title}, t.blender]) {
    await tap(open);
    expect(heading(title)).toBeOnTheScreen();
    await tap('Back');
  }
  await tap(/^Quick plan/);
  for (const title of [t.compare.title, t.range.title]) {
    await tap(title);
    expect(heading(title)).toBeOnTheScreen();
    await tap('Back');
  }
});

test('a log that is tapped in another app starts a trip', async () => {
  await launch();
  await tap(t.safety.action);
  const content = uddfOf([diveXml('2027-06-11T09:10', square(26, 35))]);
  act(() => otherApps.handIn({name: 'dives.uddf', content}));
  for (let step = 0; step < 3; step++) {
    await settle();
  }
  await tap('Add 1 dive');
  await settle();
  expect(screen.getByText('Earliest time to fly')).toBeOnTheScreen();
});
