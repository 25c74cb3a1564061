import {diverNamed, newDiver, NO_PROFILE_ID} from '../../../models/diver';
import {diveAfter} from '../../../models/profile-fill';
import {refillsOf} from '../../../models/refill';
import {withMixesOf} from '../../../models/same-mixes';
import {withPart} from '../../../models/team';
import {deleteDiver, saveDiver} from '../../../state/edits/divers';
import {safeRefills} from '../../../state/refills';
import {withLog} from '../../support/dived';
import {
  cylinder,
  diveOf,
  EAN50,
  finish,
  kitOf,
  loop,
  nameOf,
  OXYGEN,
  tripDiveOf,
  tripDivesOf,
  warningsOf,
} from '../../support/planning';
import {applied, libraryOf} from './library';

const TWINS = cylinder(12, 200, 50, {rig: 'twin'});
const SHORT = cylinder(12, 232, 50, {startPressureBar: 150});
const listed = ({gases}) =>
  gases.map(gas => `${nameOf(gas)} ${gas.cylinders[0].volumeL}`);

test('a buddy on the lead’s mixes keeps one cylinder, and its warning', () => {
  const gf = [40, 85];
  const lead = kitOf('me', {gases: [[32, 0, TWINS]], gf});
  const buddy = withMixesOf(kitOf('buddy', {gf}), lead, [], 'metric');
  const {results} = tripDiveOf('30/28', {team: [lead, buddy]});
  expect(buddy.gases).toMatchObject([{o2Pct: 32, ...cylinder(12)}]);
  expect(warningsOf(results[1], 'gasShort')).toHaveLength(1);
});

test('a copied deco mix goes in the cylinder that it frees, or else a small stage', () => {
  const lead = kitOf('me', {gases: [[18, 45], EAN50, OXYGEN]});
  const buddy = kitOf('buddy', {
    gases: [
      [21, 0],
      [80, 0, cylinder(3)],
    ],
  });
  expect(listed(withMixesOf(buddy, lead, [], 'metric'))).toEqual([
    '18/45 12',
    'EAN50 3',
    'O2 7',
  ]);
});

test('an open-circuit buddy takes a loop’s bailout mixes, not its diluent', () => {
  const lead = kitOf('me', {gases: [[10, 70], EAN50, [18, 45]], ...loop()});
  const buddy = withMixesOf(kitOf('buddy'), lead, [], 'imperial');
  expect(listed(buddy)).toEqual(['18/45 12', 'EAN50 5.7']);
  expect(buddy.rebreather).toBeNull();
});

test.each([
  ['a higher SAC', {sacBottom: 25}, true],
  ['lower GFs', {gf: [20, 60]}, true],
  ['a smaller cylinder', {gases: [[21, 0, cylinder(10)]]}, true],
  ['a lower SAC', {sacBottom: 12}, false],
  ['higher GFs', {gf: [30, 85]}, false],
  ['twins', {gases: [[21, 0, TWINS]]}, false],
  ['less reserve', {gases: [[21, 0, cylinder(12, 200, 30)]]}, false],
  ['nitrox', {gases: [[32, 0]]}, false],
  ['a deco gas', {gases: [[21, 0], EAN50]}, false],
])(
  'a refill that brings %s is ticked only if it cannot flatter',
  (_, profile, isTicked) => {
    const library = libraryOf(diveOf('18/25'), [kitOf('me', profile)]);
    const refills = refillsOf(library.trips[0], library);
    expect(refills).toHaveLength(1);
    expect(finish(safeRefills(library, refills))).toEqual(
      isTicked ? refills : [],
    );
  },
);

test('the next dive has the gases and fills of the one before, and the profile’s GFs', () => {
  const before = diveOf('45/20', {
    gases: [[21, 35, SHORT], EAN50],
    gf: [60, 90],
    waterType: 'fresh',
  });
  const library = libraryOf(before, [kitOf('me')]);
  expect(diveAfter(before, {}, library)).toMatchObject({
    team: [{gases: before.team[0].gases, gfLow: 30, gfHigh: 70}],
    options: {waterType: 'fresh'},
  });
});

test('an heir dives the planned mixes in their own kit, with fills and level gases as typed', () => {
  const planned = diveOf('45/20 6/5@1r', {
    gases: [[21, 35, SHORT], OXYGEN],
    gf: [60, 90],
  });
  const heirs = kitOf('heir', {gases: [[21, 0, cylinder(10)]]});
  const library = libraryOf(withPart(planned, 'heir', 'satOut'), [
    planned.team[0],
    heirs,
  ]);
  expect(() => deleteDiver('me')(library)).toThrow('in use');
  const heir = {diver: library.divers[1], bringsOwnKit: true};
  const [dive] = deleteDiver('me', heir)(library).dives;
  const [kit] = dive.team;
  expect(listed(kit)).toEqual(['21/35 10', 'O2 7']);
  expect(kit).toMatchObject({diverId: 'heir', gfHigh: 70});
  expect(kit.gases[0].cylinders[0].startPressureBar).toBe(150);
  expect(dive.levels[1].gasIds).toEqual({heir: kit.gases[1].id});
  expect(dive.offTeam).toEqual([]);
});

test('the first profile takes over the dives that were planned without one', () => {
  const library = libraryOf(diveOf('18/25@0', {diverId: NO_PROFILE_ID}), []);
  const me = newDiver('Me', []);
  const [dive] = applied(library, saveDiver(me, [])).dives;
  expect(dive.team).toEqual([{...library.dives[0].team[0], diverId: me.id}]);
  expect(dive.levels[0].gasIds).toEqual({[me.id]: 'gas0'});
});

test.each([' ana  maría ', 'ＡＮＡ María', 'Ana Mari\u0301a'])(
  '“%s” is Ana María’s name',
  name => {
    const divers = [newDiver('Ana', []), newDiver('Ana María', [])];
    expect(diverNamed(name, divers)).toBe(divers[1]);
  },
);

test('a dive stays as dived when the only diver with a record of it is deleted', () => {
  const dive = withLog(
    diveOf('18/20', {buddies: [kitOf('buddy')]}),
    '2:30 20:30 4:0',
  );
  const library = libraryOf(dive);
  const heir = {diver: library.divers[1], bringsOwnKit: true};
  const [left] = deleteDiver('me', heir)(library).dives;
  expect(tripDivesOf([left])[0].dived).toMatchObject([
    {diverId: 'buddy', maxDepthM: 30},
  ]);
});
