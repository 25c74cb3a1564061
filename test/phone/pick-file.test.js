import {phone} from '../../services/phone';
import {saveToFiles} from '../../services/share-service';
import {disk, filePicker} from './native';

const content = '{"name":"青"}';
const choice = {name: 'My plans.json', content};

const cached = () =>
  [...disk.files.keys()].filter(path => path.startsWith(disk.cacheDir));

test('gives null when the user cancels', async () => {
  expect(await phone.pickFile()).toBeNull();
});

test('tells the size before it copies anything', async () => {
  filePicker.choice = choice;
  expect((await phone.pickFile()).sizeBytes).toBe(14);
  expect(cached()).toEqual([]);
});

test('reads the file, as often as asked, from one copy', async () => {
  filePicker.choice = choice;
  const picked = await phone.pickFile();
  expect([await picked.read(), await picked.read()]).toEqual([
    content,
    content,
  ]);
  expect(cached()).toHaveLength(1);
});

test('measures a file whose provider tells no size', async () => {
  filePicker.choice = {...choice, hidesSize: true};
  const picked = await phone.pickFile();
  expect(picked.sizeBytes).toBe(14);
  expect(await picked.read()).toBe(content);
});

test('rejects a failed copy, which the library resolves', async () => {
  filePicker.choice = choice;
  disk.isFull = true;
  const picked = await phone.pickFile();
  await expect(picked.read()).rejects.toThrow('Could not copy');
});

test('does not take other errors for a cancellation', async () => {
  filePicker.isOpen = true;
  await expect(phone.pickFile()).rejects.toMatchObject({
    code: 'ASYNC_OP_IN_PROGRESS',
  });
});

test('gives the name, and bytes that are no text', async () => {
  filePicker.choice = {
    name: 'Dive 7.fit',
    content: Buffer.from([14, 0, 255, 128]),
  };
  const picked = await phone.pickFile();
  expect(picked.name).toBe('Dive 7.fit');
  expect([...(await picked.readBytes())]).toEqual([14, 0, 255, 128]);
  expect([...(await picked.readBytes(3))]).toEqual([14, 0, 255]);
});

describe('saving to the phone’s files', () => {
  const name = '青の洞窟 #2.shotline';
  const save = () =>
    saveToFiles(phone, {name, mimeType: 'text/plain', text: content});

  test('writes the content under its name', async () => {
    filePicker.choice = choice;
    expect(await save()).toBe('saved');
    expect(filePicker.saved).toEqual([{name, content}]);
  });

  test('is not called saved when the user cancels', async () => {
    expect(await save()).toBe('cancelled');
  });

  test('rejects a failed write, which the library resolves', async () => {
    const path = `${disk.cacheDir}/${name}`;
    await phone.files.write(path, content);
    filePicker.choice = choice;
    disk.isFull = true;
    await expect(phone.saveFile(path, 'text/plain')).rejects.toThrow('No data');
  });
});
