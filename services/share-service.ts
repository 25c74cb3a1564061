import type {Device} from './device';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
  encoding?: 'base64';
}

/** Android can hand other apps a file only from the cache directory. */
const writeToCache = async ({files}: Device, file: OutgoingFile) => {
  const path = `${files.cacheDir}/${file.name}`;
  await files.write(path, file.text, file.encoding);
  return path;
};

export const shareFile = async (device: Device, file: OutgoingFile) =>
  device.shareSheet.shareFile(await writeToCache(device, file), file.mimeType);

export const saveToPhotos = async (device: Device, file: OutgoingFile) =>
  device.photos.save(await writeToCache(device, file));

export const saveToFiles = async (device: Device, file: OutgoingFile) =>
  device.saveFile(await writeToCache(device, file), file.mimeType);
