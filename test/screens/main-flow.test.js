import {act, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, Platform} from 'react-native';
import * as table from '../../engine/table';
import {fr} from '../../translation/resources/fr';
import {ja} from '../../translation/resources/ja';
import {
  disk,
  photoLibrary,
  screenshots,
  shareSheet,
  system,
} from '../phone/native';
import {enter, field, firstDive, launch, layOut, settle, tap} from './phone';

const status = () => screen.getByTestId('status');

test('a dive is planned, saved, found after a restart, shared and exported', async () => {
  await firstDive();
  expect(status()).toHaveTextContent(/^54 min/);
  expect(screen.getByText('First stop 18 m')).toBeOnTheScreen();
  await tap(/^Bottom gas,/);
  await tap('Edit mix and cylinder');
  await tap(/^Cylinder,/);
  await tap(/^15 L/, 'radio');
  await tap('Save');
  await tap('Save');

  screen.unmount();
  await launch();
  await tap(/^Reef/);
  await tap(/^Dive 1/);
  expect(screen.getByText('Air · 15 L')).toBeOnTheScreen();

  await tap('Share card');
  layOut(screen.getByTestId('card'), 432, 800);
  await tap('Share');
  await tap('Save to photos');
  expect(photoLibrary.saved).toHaveLength(1);
  expect(screenshots.taken[0]).toMatchObject({widthPx: 1080, heightPx: 2000});
  await tap('Back');
  await tap('Export');
  shareSheet.outcome = 'cancelled';
  await tap('Export file');
  expect(screen.queryByText('Export failed')).toBeNull();
  expect(shareSheet.offered.map(({name}) => name.split('.')[1])).toEqual([
    'png',
    'uddf',
  ]);
  disk.isFull = true;
  await tap('Export file');
  expect(screen.getByText('Export failed')).toBeOnTheScreen();
});

test('an invalid input leaves no result to see or hear', async () => {
  await firstDive();
  await enter({'Bottom time': 2});
  for (const result of ['First stop 18 m', 'Surface']) {
    expect(
      screen.queryByText(result, {includeHiddenElements: true}),
    ).toBeNull();
  }
  await enter({'Bottom time': 20});
  expect(screen.getByText('Surface')).toBeVisible();
});

test.each([
  ['ja-JP', ja, ja.trips.count_other, ja.dive.count_other],
  ['fr-CA', fr, fr.trips.count_one, fr.dive.count_one],
])(
  'a %s phone gets its language and its plurals',
  async (tag, t, trips, dives) => {
    system.languageTags = ['nl-NL', tag];
    await launch();
    await tap(t.safety.action);
    await tap(t.trips.create);
    await enter({[t.common.name]: 'Reef'});
    await tap(t.common.save);
    await tap(t.common.back);
    const counted = (text, count) => text.replace(/{{.*}}/, count);
    expect(
      screen.getByText(
        new RegExp(`^${counted(trips, 1)} . ${counted(dives, 0)}$`),
      ),
    ).toBeOnTheScreen();
  },
);

test('with the keyboard up the run time stays, and Done puts the pad away', async () => {
  await firstDive();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: 500, height: 300},
    }),
  );
  expect(status()).toHaveTextContent(/^54 min/);
  await tap('Done');
  expect(dismiss).toHaveBeenCalled();
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.queryByText('Done')).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button asks before a new dive is lost', async () => {
    await firstDive();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await settle();
    await tap('Keep draft');
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });
}

test('after a crash there is a way back, and the unsaved dive is still there', async () => {
  await firstDive();
  const faults = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(table, 'tableOf').mockImplementation(() => {
      throw new Error('A bug');
    }),
  ];
  await enter({'Max depth': 41});
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  faults.forEach(fault => fault.mockRestore());
  await tap('Back to trips');
  await tap('Keep editing');
  expect(field('Max depth')).toHaveDisplayValue('41');
});

test('the charts and the remaining screens draw with native components', async () => {
  await firstDive();
  await tap('Open the profile and tissues');
  screen.getAllByRole('img').forEach(chart => layOut(chart, 358, 170));
  // A chart is one image to a screen reader, which its labels are hidden in.
  const [profile] = screen.getAllByRole('img', {name: /^Dive profile/});
  expect(
    within(profile).getByText('Ceiling', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  await tap('Back');
  await tap('Save');
  expect(screen.getByText('Earliest time to fly')).toBeOnTheScreen();
  await tap('Back');
  await tap('Settings');
  await tap('Imperial', 'radio');
  await tap('Backup and hand-over');
  await tap('Share as a file');
  expect(JSON.parse(shareSheet.offered[0].bytes).data.dives).toMatchObject([
    {levels: [{depthM: 40}]},
  ]);
  await tap('Back');
  await tap('Back');
  await tap('Divers');
  expect(screen.getByText(/\d cu ft/)).toBeOnTheScreen();
});
