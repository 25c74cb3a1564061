import {phone} from '../../services/phone';
import {shareSheet} from './native';

const share = async name => {
  const path = `${phone.files.cacheDir}/${name}`;
  await phone.files.write(path, 'depth,time');
  return phone.shareSheet.shareFile(path, 'text/csv');
};

test.each(['plan.csv', 'Wreck #2, 50% O₂?.csv', '青の洞窟.csv'])(
  'offers the file %s with its type',
  async name => {
    await share(name);
    expect(shareSheet.offered).toMatchObject([
      {name, type: 'text/csv', bytes: Buffer.from('depth,time')},
    ]);
  },
);

test('offers text', async () => {
  await phone.shareSheet.shareText('6 m 14 min');
  expect(shareSheet.offered).toEqual([{text: '6 m 14 min'}]);
});

test('resolves when the user cancels', async () => {
  shareSheet.outcome = 'cancelled';
  await expect(share('plan.csv')).resolves.toBeUndefined();
  await expect(phone.shareSheet.shareText('6 m')).resolves.toBeUndefined();
});

test('rejects when the system fails', async () => {
  shareSheet.outcome = 'failed';
  await expect(share('plan.csv')).rejects.toThrow(
    /activityError|not_available/,
  );
});
