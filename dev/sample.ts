import {newLevel} from '../models/levels';
import type {Library} from '../models/library';
import type {Files} from '../services/device';
import {openStorage} from '../services/storage-service';
import {
  clockAt,
  dive,
  onLoop,
  startLibrary,
  technical,
} from './library-builder';

export const sampleLibrary = (): Library => {
  const {library, addTrip, asTeam} = startLibrary();
  const options = {safetyStop: {depthM: 5, timeMin: 3}};
  addTrip({name: 'Red Sea liveaboard', startDate: '2027-03-06'}, [
    {...dive('North plateau', 48, 25), ...technical([21, 35], [50], [100])},
    {
      ...dive('East wall', 28, 20, 180),
      levels: [newLevel(28, 20), newLevel(14, 15)],
      options,
    },
    {
      ...dive('Deep wreck', 60, 20),
      ...asTeam(technical([18, 45], [50], [100])),
      day: 2,
    },
    {...dive('House reef', 16, 45, 300), options},
    {...dive('South arch', 42, 25), ...technical([21, 35], [50]), day: 3},
    {...dive('Coral garden', 18, 45, 210), options},
    {...dive('Night dive', 12, 50, 270), options},
    {...dive('Pinnacle', 30, 28), day: 4},
    {...dive('Canyon', 22, 35, 200), options},
    {
      ...dive('Deep wreck, stern', 55, 22),
      ...asTeam(technical([18, 45], [50], [100])),
      day: 5,
    },
    {...dive('Lagoon', 12, 55, 300), options},
    {...dive('Drift', 24, 32), options, day: 6},
    {...dive('Last reef', 15, 45), options, day: 7},
  ]);
  const lake = {...technical([21]), options: {waterType: 'fresh'} as const};
  addTrip(
    {
      name: 'Mountain lake',
      startDate: '2027-06-19',
      elevationM: 1800,
      arrival: {fromElevationM: 400, clockMin: clockAt('2027-06-19', 6)},
    },
    [
      {...dive('Drop-off', 28, 22), ...lake},
      {...dive('Sunken forest', 18, 35, 180), ...lake},
    ],
  );
  addTrip({name: 'Rebreather wrecks', startDate: '2027-09-11'}, [
    {...dive('Freighter', 48, 25), ...onLoop([18, 45], [21, 35], [50], [100])},
    {...dive('Harbour wall', 21, 40, 240), ...onLoop([21], [32])},
    {
      ...dive('Liner', 55, 20),
      ...asTeam(technical([18, 45], [50], [100])),
      ...onLoop([15, 55], [18, 45], [50], [100]),
      day: 2,
    },
    {
      ...dive('Minesweeper', 42, 35),
      ...onLoop([21, 35], [21, 35], [50], [100]),
      day: 3,
    },
  ]);
  return library;
};

export const storeSampleOnce = async (files: Files): Promise<void> => {
  const storage = await openStorage(files);
  if (!storage.library.settings.noticeAccepted) {
    await storage.save(sampleLibrary());
  }
};
