import {act, renderHook, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {backupText} from '../../services/backup-service';
import {phone} from '../../services/phone';
import {openStorage} from '../../services/storage-service';
import {useCommit, useLibrary} from '../../state/library';
import {useOpening} from '../../state/services';
import {StateProvider} from '../../state/StateProvider';
import {useUndo} from '../../state/undo';
import {useWriteWhenIdle} from '../../state/when-idle';
import {enter, field, launch, settle, tap} from '../screens/phone';
import {aLibrary, edited} from '../unit/storage/records';
import {disk, otherApps} from './native';

test('a backup that launches a new install opens after the safety notice', async () => {
  otherApps.launchWith({name: 'All.shotline', content: backupText(aLibrary())});
  await launch();
  await tap('I understand');
  await settle();
  await tap('Apply');
  expect(screen.getByText('2 trips · 3 dives')).toBeOnTheScreen();
});

const withLibrary = async () =>
  (await openStorage(phone.files)).save(aLibrary());

test('every unsaved dive outlives the app being killed', async () => {
  await withLibrary();
  for (const [trip, depthM] of [
    [/^Reef/, 21],
    [/^Lake/, 22],
  ]) {
    await launch();
    await tap(trip);
    await tap(/^Dive 1/);
    await enter({'Max depth': depthM});
    screen.unmount();
  }
  await launch();
  await tap('Discard');
  await tap('Keep editing');
  expect(field('Max depth')).toHaveDisplayValue('21');
});

test('files that could not be read open on trying again', async () => {
  await withLibrary();
  [...disk.files.keys()].forEach(path => disk.locked.add(path));
  await launch();
  await tap('Try again');
  expect(screen.getByText('Set them aside and go on')).toBeOnTheScreen();
  disk.locked.clear();
  await tap('Try again');
  expect(screen.getByText('2 trips · 3 dives')).toBeOnTheScreen();
});

test('what waits to be written is written on leaving the screen', () => {
  const written = [];
  renderHook(() => useWriteWhenIdle(() => written.push('draft'), 1000));
  AppState.addEventListener.mock.lastCall[1]('background');
  expect(written).toEqual(['draft']);
});

describe('undo', () => {
  const Opened = ({children}) => {
    const {services} = useOpening(phone);
    return (
      services && <StateProvider services={services}>{children}</StateProvider>
    );
  };
  const naming = (id, name) => library => edited(library, 'trips', id, {name});

  const afterRenaming = async () => {
    await withLibrary();
    const {result} = renderHook(
      () => ({
        commit: useCommit(),
        offer: useUndo(),
        names: useLibrary().trips.map(trip => trip.name),
      }),
      {wrapper: Opened},
    );
    await settle();
    await act(() =>
      result.current.commit(naming('reef', 'Wall'), undefined, 'Renamed'),
    );
    return result;
  };

  test('takes the last edit back', async () => {
    const result = await afterRenaming();
    await act(result.current.offer.undo);
    expect(result.current).toMatchObject({
      names: ['Reef', 'Lake'],
      offer: null,
    });
  });

  test('never wipes a later edit, even one that is still being stored', async () => {
    const result = await afterRenaming();
    const {commit, offer} = result.current;
    await act(() =>
      Promise.all([commit(naming('lake', 'Tarn')), offer.undo()]),
    );
    expect(result.current).toMatchObject({
      names: ['Wall', 'Tarn'],
      offer: null,
    });
  });
});
