import {useCallback, useState} from 'react';
import {
  chainOf,
  planGradually,
  type PlannedDive,
  type TripDive,
  type Work,
} from '../../engine';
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
import {Picker} from '../generic/Picker';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useAction} from '../generic/useAction';
import {diverName} from '../plan/names';
import type {Routes, ScreenProps} from '../routes';
import {Contents} from './Contents';

const FORMATS: ExportFormat[] = ['uddf', 'csv'];
const SCOPES = ['dive', 'trip', 'all'] as const;
/** No diver's id has a space. */
const EACH_LEAD = 'each lead';

/** The one who is chosen stays in the list, so that no other's plan is written unasked. */
const diversOn = (tripDives: TripDive[], chosenId: string | null) => [
  ...new Set(
    tripDives
      .flatMap(({dive}) => dive?.team.map(kit => kit.diverId) ?? [])
      .concat(chosenId ?? []),
  ),
];

const Export = ({
  params,
  plannedDive,
}: {
  params: Routes['Export'];
  plannedDive?: PlannedDive | null;
}) => {
  const locale = useLocale();
  const {t, f} = locale;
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

  const trips = useWork(
    useCallback(
      function* (): Work<ExportTrip[]> {
        const planned = [];
        for (const trip of allTrips) {
          if (scope === 'all' || trip.id === params.tripId) {
            const included =
              scope === 'dive' && plannedDive
                ? [plannedDive]
                : yield* planGradually(chainOf(trip, library));
            planned.push({trip, tripDives: included});
          }
        }
        return planned;
      },
      [library, allTrips, plannedDive, scope, params.tripId],
    ),
  );
  const tripDives = trips?.flatMap(each => each.tripDives) ?? [];
  const diverIds = diversOn(tripDives, diverId);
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
              ? t(scope === 'dive' ? 'export.withEdits' : 'export.savedOnly')
              : undefined
          }
          options={SCOPES.slice(SCOPES.indexOf(params.scope)).map(value => ({
            value,
            label: t(`export.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
        {diverIds.length > 1 && (
          <Picker
            label={t('export.diver')}
            options={[
              {value: EACH_LEAD, label: t('export.eachLead')},
              ...diverIds.map(value => ({
                value,
                label: diverName(locale, library.divers, value),
              })),
            ].slice(scope === 'dive' ? 1 : 0)}
            value={diverId ?? (scope === 'dive' ? diverIds[0] : EACH_LEAD)}
            onChange={value => setDiverId(value === EACH_LEAD ? null : value)}
          />
        )}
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
