import {useCallback, useState} from 'react';
import {
  chainOf,
  planGradually,
  type PlannedDive,
  type Trips,
  type Work,
} from '../../engine';
import type {Trip} from '../../models/trip';
import {
  type ExportFile,
  exportFile,
  type ExportFormat,
  type ExportTrip,
  isExportable,
} from '../../services/export-service';
import {shareFile} from '../../services/share-service';
import {useLibrary, useTrips} from '../../state/library';
import {OpenDive, usePlannedDive} from '../../state/open-dive';
import {useServices} from '../../state/services';
import {runWork, useWork} from '../../state/work';
import {Button} from '../generic/Button';
import {Choice} from '../generic/Choice';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import {Pending} from '../generic/Pending';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useAction} from '../generic/useAction';
import type {Routes, ScreenProps} from '../routes';
import {Contents} from './Contents';
import {DiverChoice} from './DiverChoice';

const FORMATS: ExportFormat[] = ['uddf', 'csv'];
const SCOPES = ['dive', 'trip', 'all'] as const;
function* planned(trips: Trip[], library: Trips): Work<ExportTrip[]> {
  const all = [];
  for (const trip of trips) {
    all.push({trip, tripDives: yield* planGradually(chainOf(trip, library))});
  }
  return all;
}

const Export = ({
  params,
  plannedDive,
}: {
  params: Routes['Export'];
  plannedDive?: PlannedDive | null;
}) => {
  const {t, f} = useLocale();
  const {device} = useServices();
  const library = useLibrary();
  const allTrips = useTrips();
  const [format, setFormat] = useState(FORMATS[0]);
  const [scope, setScope] = useState(params.scope);
  const [diverId, setDiverId] = useState(
    (params.scope === 'dive' &&
      plannedDive?.dive.team[params.member]?.diverId) ||
      null,
  );
  const [written, setWritten] = useState(0);

  const {tripId} = params;
  const saved = useWork(
    useCallback(
      () =>
        planned(
          allTrips.filter(trip => scope === 'all' || trip.id === tripId),
          library,
        ),
      [library, allTrips, scope, tripId],
    ),
    scope !== 'dive',
  );
  const open = plannedDive
    ? [{trip: plannedDive.site.trip, tripDives: [plannedDive]}]
    : [];
  const trips = scope === 'dive' ? open : saved;
  const openHint = plannedDive?.dived.length
    ? 'export.asDived'
    : 'export.withEdits';
  const tripDives = trips?.flatMap(each => each.tripDives) ?? [];
  const count = tripDives.filter(each => isExportable(each, diverId)).length;
  const {run, notice, isBusy} = useAction(`${format} ${scope} ${diverId}`);

  const write = async () => {
    setWritten(0);
    const file = await new Promise<ExportFile>((onDone, onError) =>
      runWork(exportFile(format, trips ?? [], library.divers, diverId), {
        onDone,
        onError,
        onProgress: setWritten,
      }),
    );
    setWritten(count);
    await shareFile(device, file);
  };

  return (
    <Screen
      notice={notice}
      footer={
        <Button
          look="primary"
          label={
            isBusy
              ? t('export.progress', {
                  done: f.number(written),
                  total: f.number(count),
                })
              : t('export.action')
          }
          disabled={isBusy || count === 0}
          onPress={() =>
            run(write, () => ({
              kind: 'danger',
              title: t('export.failed'),
              text: t('export.failedText'),
            }))
          }
        />
      }>
      <FormScroll>
        <Text kind="title">{t('export.title')}</Text>
        <Choice
          label={t('export.format')}
          hint={t(`export.${format}`)}
          options={FORMATS.map(value => ({value, label: value.toUpperCase()}))}
          value={format}
          onChange={setFormat}
        />
        <Choice
          label={t('export.scope')}
          hint={
            params.scope === 'dive'
              ? t(scope === 'dive' ? openHint : 'export.savedOnly')
              : undefined
          }
          options={SCOPES.slice(SCOPES.indexOf(params.scope)).map(value => ({
            value,
            label: t(`export.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
        <DiverChoice
          tripDives={tripDives}
          value={diverId}
          onChange={setDiverId}
        />
        <Pending>
          {trips && <Contents trips={trips} diverId={diverId} count={count} />}
        </Pending>
      </FormScroll>
    </Screen>
  );
};

const DiveExport = ({params}: {params: Routes['Export']}) => (
  <Export params={params} plannedDive={usePlannedDive()} />
);

export const ExportScreen = ({route: {params}}: ScreenProps<'Export'>) =>
  params.scope === 'dive' ? (
    <OpenDive value={params}>
      <DiveExport params={params} />
    </OpenDive>
  ) : (
    <Export params={params} />
  );
