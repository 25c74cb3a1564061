import {Platform} from 'react-native';
import {phone} from '../../services/phone';
import {photoLibrary, system} from './native';

const name = 'Wreck #2 洞窟.png';
const path = `${phone.files.cacheDir}/${name}`;

const expectSaved = async () => {
  expect(await phone.photos.save(path)).toBe('saved');
  expect(photoLibrary.saved).toMatchObject([{name}]);
};

const expectRefused = async () => {
  photoLibrary.userAllows = false;
  expect(await phone.photos.save(path)).toBe('refused');
  expect(photoLibrary.saved).toEqual([]);
};

beforeEach(() => phone.files.write(path, 'iVBORw==', 'base64'));

test('rejects when the picture was not saved', async () => {
  await phone.files.remove(path);
  await expect(phone.photos.save(path)).rejects.toThrow(/3302|ENOENT/);
});

if (Platform.OS === 'ios') {
  test('saves with add-only access, though the library then rejects', async () => {
    await expectSaved();
    expect([...photoLibrary.asked]).toEqual(['addOnly']);
  });

  test('saves with full access', async () => {
    photoLibrary.hasFullIosAccess = true;
    await expectSaved();
  });

  test('reports a refusal', expectRefused);
} else {
  test('asks for nothing from Android 10', async () => {
    system.version = 29;
    await expectSaved();
    expect([...photoLibrary.asked]).toEqual([]);
  });

  test('gets the storage permission on Android 9', async () => {
    system.version = 28;
    await expectSaved();
  });

  test('reports a refusal on Android 9', async () => {
    system.version = 28;
    await expectRefused();
  });
}
