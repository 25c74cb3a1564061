import {kindOfFile} from '../../services/file-kind';
import {phone} from '../../services/phone';
import {disk, otherApps} from './native';

const backup = {name: 'Île #2.shotline', content: '{"format":"青"}'};

const nextFile = () =>
  new Promise(resolve => {
    const stop = phone.onFileOpened(file => {
      stop();
      resolve(file);
    });
  });

const handIn = file => {
  const arriving = nextFile();
  otherApps.handIn(file);
  return arriving;
};

test('reports the file that launched the app', async () => {
  otherApps.launchWith(backup);
  const file = await nextFile();
  expect(file.sizeBytes).toBe(16);
  expect(await file.read()).toBe(backup.content);
});

test.each([
  ['backup', backup.name, backup.content],
  ['backup', 'trip.json', '\uFEFF {"notes":"<uddf>"}'],
  ['log', 'dives.uddf', '\uFEFF\n<?xml version="1.0"?><uddf/>'],
  ['log', '7.fit', Buffer.from('0e10ff08300a00002e464954', 'hex')],
])('knows a %s that is tapped as %s', async (kind, name, content) => {
  expect(await kindOfFile(await handIn({name, content}))).toBe(kind);
});

test('a file that cannot be copied still arrives, so that the user is told', async () => {
  disk.isFull = true;
  await expect((await handIn(backup)).read()).rejects.toThrow('Could not copy');
});
