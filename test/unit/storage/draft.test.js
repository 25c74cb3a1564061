import {openDrafts} from '../../../services/draft-service';
import {PLATFORMS} from '../../support/memory-files';
import {diskWith, textsOn, underEveryFault} from './disk';
import {aDive, aLibrary, atDepth} from './records';

const draftAt = (depthM, diveId = 'new') => ({
  ids: {tripId: 'reef', diveId, afterDiveId: 'r1'},
  dive: aDive(diveId, 'reef', {...atDepth(depthM), notes: 'NaN'}),
});

test.each([30, 999, NaN])(
  'drafts at %d m are there at the next start, until they are cleared',
  async depthM => {
    const drafts = [draftAt(depthM), draftAt(depthM, 'r2')];
    const files = diskWith('ios', aLibrary());
    await (await openDrafts(files)).keep(drafts);
    const next = await openDrafts(files);
    expect(next.left).toEqual(drafts);
    await next.keep([]);
    expect((await openDrafts(files)).left).toEqual([]);
  },
);

test.each(PLATFORMS)(
  'on %s two kills in a row while writing leave one of the drafts',
  async platform => {
    const first = diskWith(platform, {trips: []});
    await (await openDrafts(first)).keep([draftAt(20)]);
    const writing = (before, depthM) => () => {
      const files = diskWith(platform, {}, textsOn(before));
      const job = async () => (await openDrafts(files)).keep([draftAt(depthM)]);
      return {files, job};
    };
    for (const once of await underEveryFault(writing(first, 30))) {
      for (const {files} of await underEveryFault(writing(once.files, 40))) {
        const [{dive}] = (await openDrafts(files)).left;
        expect([20, 30, 40]).toContain(dive.levels[0].depthM);
      }
    }
  },
);
