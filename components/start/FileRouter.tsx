import {useShowOpenedFile} from '../../state/opened-file';
import {useRoutes} from '../routes';

/** Takes a picked or handed-in file to its screen, on top of whichever is open. */
export const FileRouter = () => {
  const navigation = useRoutes();
  useShowOpenedFile(({kind, fileId, tripId}) =>
    kind === 'log'
      ? navigation.navigate('LogImport', {fileId, tripId})
      : navigation.navigate('Backup', {fileId}),
  );
  return null;
};
