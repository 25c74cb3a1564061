import {useCallback, useEffect} from 'react';
import {useRecoilState, useRecoilValue, useSetRecoilState} from 'recoil';
import {newId} from '../models/ids';
import type {PickedFile} from '../services/device';
import {type FileKind, kindOfFile} from '../services/file-kind';
import {stored} from './atoms';
import {useServices} from './services';

/** A route can carry only plain values, so it names its file by `fileId`. */
interface OpenedFile {
  fileId: string;
  file: PickedFile;
  kind: FileKind;
  /** The trip from which the user opened it. */
  tripId?: string;
  isShown: boolean;
}

const openedFileState = stored<OpenedFile | null>('openedFile', null);

/** Sends a file to the screen that reads its kind. */
export const useOpenFile = () => {
  const setOpened = useSetRecoilState(openedFileState);
  return useCallback(
    async (file: PickedFile, tripId?: string) => {
      const kind = await kindOfFile(file);
      setOpened({fileId: newId(), file, kind, tripId, isShown: false});
    },
    [setOpened],
  );
};

/** Opens the files that other apps hand in. One waits until there are screens to show it. */
export const useHandedInFiles = () => {
  const {device} = useServices();
  const openFile = useOpenFile();
  useEffect(() => device.onFileOpened(openFile), [device, openFile]);
};

/** Calls `show` once for each file that is opened. */
export const useShowOpenedFile = (show: (opened: OpenedFile) => void) => {
  const [opened, setOpened] = useRecoilState(openedFileState);
  useEffect(() => {
    if (opened && !opened.isShown) {
      setOpened({...opened, isShown: true});
      show(opened);
    }
  }, [opened, setOpened, show]);
};

/** The file that a route names, until another one is opened. */
export const useOpenedFile = (fileId?: string): PickedFile | undefined => {
  const opened = useRecoilValue(openedFileState);
  return opened && opened.fileId === fileId ? opened.file : undefined;
};
