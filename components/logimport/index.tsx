import {useEffect, useState} from 'react';
import type {PickedFile} from '../../services/device';
import {isSkipped, type Log} from '../../services/log/logged-dive';
import {FileError, type FileProblem} from '../../services/log/problems';
import {loadLog, readLog} from '../../services/log-service';
import {useOpenedFile} from '../../state/opened-file';
import {useLocale} from '../generic/locale';
import type {ScreenProps} from '../routes';
import {ChooseFile} from './ChooseFile';
import {refusal, skippedMessage} from './log-text';
import {Progress} from './Progress';
import {Review} from './Review';
import {useProgress} from './useProgress';

export type LogImportParams = {tripId?: string; fileId?: string};

const OpenedLog = ({file, tripId}: {file: PickedFile; tripId?: string}) => {
  const locale = useLocale();
  const {percent, start, cancel} = useProgress();
  const [outcome, setOutcome] = useState<Log | FileProblem | 'cancelled'>();
  const isReading = outcome === undefined;

  useEffect(() => {
    let isWanted = isReading;
    const onError = (error: unknown) =>
      isWanted &&
      setOutcome(error instanceof FileError ? error.problem : 'damaged');
    if (isReading) {
      loadLog(file).then(
        content =>
          isWanted && start(readLog(content), {onDone: setOutcome, onError}),
        onError,
      );
    }
    return () => {
      isWanted = false;
      cancel();
    };
  }, [file, isReading, start, cancel]);

  if (isReading) {
    return (
      <Progress
        task="reading"
        percent={percent ?? 0}
        onCancel={() => setOutcome('cancelled')}
      />
    );
  }
  if (typeof outcome === 'string') {
    const cause =
      outcome === 'cancelled' ? undefined : refusal(locale, outcome);
    return <ChooseFile tripId={tripId} cause={cause} />;
  }
  const {dives} = outcome;
  return dives.every(isSkipped) ? (
    <ChooseFile tripId={tripId} cause={skippedMessage(locale, dives)} />
  ) : (
    <Review log={outcome} tripId={tripId} />
  );
};

export const LogImportScreen = ({route}: ScreenProps<'LogImport'>) => {
  const {tripId, fileId} = route.params;
  const file = useOpenedFile(fileId);
  return file ? (
    <OpenedLog key={fileId} file={file} tripId={tripId} />
  ) : (
    <ChooseFile tripId={tripId} />
  );
};
