import {useRef} from 'react';
import {fileName} from '../../services/export/file-name';
import {
  type OutgoingFile,
  saveToPhotos,
  shareFile,
} from '../../services/share-service';
import {useServices} from '../../state/services';
import {useLocale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {useAction} from '../generic/useAction';
import type {Capturable} from './Picture';

/**
 * Props for the buttons that send a `Picture`, or its text. `title` names the file,
 * and a notice lasts only while the picture has that title. With no `text` yet, they wait.
 */
export const useSharing = (title: string, text?: () => string) => {
  const {t} = useLocale();
  const {device} = useServices();
  const {run, notice, isBusy} = useAction(title);
  const pictureRef = useRef<Capturable>(null);

  const file = async (): Promise<OutgoingFile> => ({
    name: fileName(title, 'png'),
    mimeType: 'image/png',
    encoding: 'base64',
    text: await pictureRef.current!.capture(),
  });
  const toPhotos = async (): Promise<Message> =>
    (await saveToPhotos(device, await file())) === 'saved'
      ? {kind: 'good', title: t('share.saved')}
      : {
          kind: 'caution',
          title: t('share.refused'),
          text: t('share.refusedText'),
        };
  const failure = (): Message => ({
    kind: 'danger',
    title: t('share.failed'),
    text: t('export.failedText'),
  });
  const disabled = isBusy || !text;

  return {
    pictureRef,
    notice,
    toPhotos: {
      label: t('share.toPhotos'),
      disabled,
      onPress: () => run(toPhotos, failure),
    },
    asText: {
      label: t('share.asText'),
      disabled,
      onPress: () => run(() => device.shareSheet.shareText(text!()), failure),
    },
    asImage: {
      label: t('share.image'),
      disabled,
      onPress: () => run(async () => shareFile(device, await file()), failure),
    },
  };
};
