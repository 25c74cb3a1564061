import {Platform} from 'react-native';
import {phone} from '../../services/phone';
import {disk} from './native';

const {files} = phone;
const folder = `${files.documentsDir}/data`;
const [first, second] = [`${folder}/a.json`, `${folder}/b.json`];

beforeEach(() => files.makeDirectory(folder));

test('names the private directories of the app', () => {
  expect(files.documentsDir).toBe(disk.documentsDir);
  expect(files.cacheDir).toBe(disk.cacheDir);
});

test('makes a directory again without harm, and keeps it out of iCloud', async () => {
  await files.write(first, 'kept');
  await files.makeDirectory(folder);
  expect(await files.read(first)).toBe('kept');
  expect(disk.excludedFromICloud.has(folder)).toBe(Platform.OS === 'ios');
});

test.each([0, 1, 20_000])('writes and reads %i lines as UTF-8', async lines => {
  const text = 'Île 青の洞窟 O₂ 🤿\n'.repeat(lines);
  await files.write(first, text);
  expect(disk.files.get(first).equals(Buffer.from(text))).toBe(true);
  expect(await files.read(first)).toBe(text);
});

test('writes base64 as the bytes it stands for', async () => {
  await files.write(first, 'AP+J', 'base64');
  expect([...disk.files.get(first)]).toEqual([0x00, 0xff, 0x89]);
});

test('moves and removes a file', async () => {
  await files.write(first, 'plan');
  await files.move(first, second);
  expect(await files.exists(first)).toBe(false);
  expect(await files.read(second)).toBe('plan');
  await files.remove(second);
  expect(await files.exists(second)).toBe(false);
});

test('rejects when a file is missing or the disk is full', async () => {
  await expect(files.read(first)).rejects.toThrow('ENOENT');
  await expect(files.remove(first)).rejects.toThrow();
  disk.isFull = true;
  await expect(files.write(first, 'plan')).rejects.toThrow();
});

test('a file that cannot be opened rejects, and is not taken for empty', async () => {
  await files.write(first, 'plan');
  disk.locked.add(first);
  await expect(files.read(first)).rejects.toThrow();
  expect(await files.exists(first)).toBe(true);
});

test('reads a font from where the build puts it', async () => {
  const place = Platform.OS === 'ios' ? '/Shotline.app' : 'assets/fonts';
  disk.files.set(`${place}/Inter-Bold.otf`, Buffer.from([79, 84, 255]));
  expect([...(await phone.readFont('Inter-Bold'))]).toEqual([79, 84, 255]);
});
