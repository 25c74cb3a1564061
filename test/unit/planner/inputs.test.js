import {faultOf} from '../../../components/planner/fault';
import {startLibrary} from '../../../dev/library-builder';
import {withOptions} from '../../../models/dive';
import {NO_PROFILE_ID} from '../../../models/diver';
import {withLevel} from '../../../models/levels';
import {changedDefaults, quickDive} from '../../../models/quick-plan';
import {withKit} from '../../../models/team';
import {withEdit} from '../../../state/draft';
import {rememberQuickDive} from '../../../state/edits/quick-plan';
import {cylinder, diveOf, kitOf} from '../../support/planning';

describe('the quick plan', () => {
  const {library} = startLibrary();
  const remembering = (dive, before = library) => ({
    ...before,
    ...rememberQuickDive(dive)(before),
  });

  test('goes to the first profile once there is one, whose dives then count', () => {
    const dive = withLevel(quickDive({...library, divers: []}, 0), 0, {
      depthM: 27,
    });
    expect(dive.team[0].diverId).toBe(NO_PROFILE_ID);
    expect(quickDive(remembering(dive), 600)).toMatchObject({
      start: {clockMin: 600},
      levels: [{depthM: 27}],
      team: [{...dive.team[0], diverId: library.divers[0].id}],
    });
  });

  test('drops a buddy whose profile is gone', () => {
    const dive = quickDive(library, 0);
    const team = [...dive.team, kitOf('gone')];
    expect(quickDive(remembering({...dive, team}), 0).team).toEqual(dive.team);
  });

  test('takes a setting that has changed since, and keeps its other options', () => {
    const stored = remembering(
      withOptions(quickDive(library, 0), {lastStopM: 6}),
    );
    expect(changedDefaults(stored)).toEqual({});
    const settings = {...stored.settings, ppO2Bottom: 1.2};
    expect(changedDefaults({...stored, settings})).toEqual({ppO2Bottom: 1.2});
  });
});

describe('an entry outside the limits is found', () => {
  const dive = diveOf('30/20 12/10', {buddies: [kitOf('buddy')]});
  const {gases} = kitOf('buddy', {gases: [[21, 0, cylinder(900)]]});
  test.each([
    [withLevel(dive, 0, {timeMin: 1}), {part: 'main'}],
    [withLevel(dive, 1, {timeMin: 1}), {part: 'levels'}],
    [withLevel(dive, 1, {depthM: NaN}), {part: 'levels'}],
    [withOptions(dive, {decoAscentRate: 20}), {part: 'options'}],
    [withOptions(dive, {ppO2Deco: 16}), {part: 'options'}],
    [{...dive, name: 'x'.repeat(81)}, {part: 'name'}],
    [withKit(dive, 1, {gfLow: 90}), {part: 'main', diverId: 'buddy'}],
    [withKit(dive, 1, {gases}), {part: 'gases', diverId: 'buddy'}],
  ])('case %#', (wrong, fault) => expect(faultOf(wrong)).toEqual(fault));
});

test('waiting edits do not undo a move, or an as-dived entry', () => {
  const edited = diveOf('33/20');
  const stored = {
    ...withLevel(edited, 0, {depthM: 30}),
    tripId: 'other',
    dived: [{source: 'plan'}],
  };
  const ids = {tripId: 'other', diveId: edited.id};
  const [{dive}] = withEdit(ids, stored, same => same)([{ids, dive: edited}]);
  expect(dive).toEqual({...stored, levels: edited.levels});
});
