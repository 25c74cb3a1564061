import {backupText} from '../../../services/backup-service';
import {sampleLibrary} from '../../sample';
import {row, starting, type Visit} from './guide';

const WAYPOINTS = [
  [0, 0],
  [2, 26],
  [24, 26],
  [28, 5],
  [35, 0],
].map(
  ([minutes, depthM]) =>
    `<waypoint><depth>${depthM}</depth><divetime>${
      minutes * 60
    }</divetime></waypoint>`,
);

/** The lake's first dive, from a computer that names no gas. */
const LOG = `<uddf version="3.2.3"><profiledata><repetitiongroup><dive>
  <informationbeforedive><datetime>2027-06-19T09:10</datetime></informationbeforedive>
  <samples>${WAYPOINTS.join('')}</samples>
</dive></repetitiongroup></profiledata></uddf>`;

export const logs: Visit = async ({t, at, close, menuOf, ...guide}) => {
  await guide.start();
  await at('log-file', t.logs.open);
  await guide.pickFile(t.logs.choose, 'lake.uddf', LOG);
  await at('log-clock', t.logs.correct);
  await at('log-review', close);
  await at('log-dive', guide.radio('EAN32'), /26\sm/);
  await guide.tap(close, guide.page.getByRole('button').last());
  await at('as-dived', menuOf('Sunken forest'), t.dived.open);
  await at('dived-trip', close);
  await at('dived-planner', row('Drop-off'));
};

export const handOver: Visit = async ({t, at, ...guide}) => {
  const library = sampleLibrary();
  const [me, ...others] = library.divers;
  const sent = backupText({
    ...library,
    trips: library.trips.map(trip => ({...trip, elevationM: 1800})),
    divers: [
      {...me, gfLow: 50},
      ...others,
      {...me, id: 'anna', name: 'Anna', gasIds: []},
    ],
    settings: {...library.settings, lastStopM: 6},
  });
  await guide.start(library);
  await at('backup', t.backup.title);
  await guide.pickFile(t.backup.open, 'trips.shotline', sent);
  await guide.page.getByRole('dialog').waitFor();
  await at('hand-over');
};

export const recovery: Visit = async ({t, at, page, ...guide}) => {
  const library = sampleLibrary();
  const diveIds = [library.dives[0].id];
  await guide.start({
    ...library,
    settings: {...library.settings, units: 'imperial'},
    notices: [{id: 'rules', kind: 'rulesChanged', diveIds}],
  });
  await at('upgraded');
  await at('rules-changed', t.rulesChanged.open);
  await guide.start(library, {'trips.json': '{"cut'});
  await page.getByRole('alert').waitFor();
  await at('damaged');
  await at('damaged-backup', t.storage.openBackup);
  await guide.open('?fail-reads');
  await guide.tap(t.openFailed.action);
  await page
    .getByRole('button', {name: starting(t.openFailed.setAside)})
    .waitFor();
  await at('cannot-open');
};
