import type {Device} from './device';
import {fileName} from './export/file-name';
import {pause} from './pdf/pause';
import type {Printout} from './pdf/printout';
import type {OutgoingFile} from './share-service';

export const pdfFile = async (
  device: Device,
  printout: Printout,
): Promise<OutgoingFile> => {
  await pause();
  // The libraries are large, and unpack tables as they load.
  const {writePdf} = await import('./pdf/write');
  return {
    name: fileName(printout.title, 'pdf'),
    mimeType: 'application/pdf',
    encoding: 'base64',
    text: await writePdf(printout, device.readFont),
  };
};
