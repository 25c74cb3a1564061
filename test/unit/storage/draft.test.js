import {openDraft} from '../../../services/draft-service';
import {PLATFORMS} from '../../support/memory-files';
import {diskWith, underEveryFault} from './disk';
import {aDive, aLibrary, atDepth} from './records';

const draftAt = depthM => ({
  ids: {tripId: 'reef', diveId: 'new', afterDiveId: 'r1'},
  dive: aDive('new', 'reef', {...atDepth(depthM), notes: 'NaN'}),
});

test.each([30, 999, NaN])(
  'a draft at %d m is there at the next start, until it is cleared',
  async depthM => {
    const files = diskWith('ios', aLibrary());
    await (await openDraft(files)).keep(draftAt(depthM));
    const next = await openDraft(files);
    expect(next.left).toEqual(draftAt(depthM));
    await next.keep(undefined);
    expect((await openDraft(files)).left).toBeUndefined();
  },
);

test.each(PLATFORMS)(
  'on %s a kill while writing leaves this draft or the one before',
  async platform => {
    const runs = await underEveryFault(async () => {
      const files = diskWith(platform, aLibrary());
      const {keep} = await openDraft(files);
      await keep(draftAt(20));
      return {files, job: () => keep(draftAt(30))};
    });
    for (const {files} of runs) {
      expect([20, 30].map(draftAt)).toContainEqual(
        (await openDraft(files)).left,
      );
    }
  },
);
