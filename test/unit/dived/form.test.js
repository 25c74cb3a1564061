import {storedForm} from '../../../components/dived/form';
import {outcomeOf, withoutEntry} from '../../../components/dived/outcome';
import {diveOf, kitOf, tripDivesOf} from '../../support/planning';

const TEAM = null;
const buddies = [kitOf('buddy', {gases: [[32, 0]]}), kitOf('guide')];
const placed = dive => tripDivesOf([dive])[0];
const planned = placed(diveOf('18/30', {buddies}));

const enter = (tripDive, scope, edits) => {
  const outcome = outcomeOf(
    tripDive,
    scope,
    {...storedForm(tripDive, scope), ...edits},
    false,
  );
  return outcome && placed(outcome.dive);
};
const to = depthM => ({levels: [{depthM, timeMin: 30}]});
const depthsOf = ({dived}) => dived.map(each => each.maxDepthM);

test('depths apply to the whole team, each on their own gas', () => {
  const tripDive = enter(planned, TEAM, to(21));
  expect(depthsOf(tripDive)).toEqual([21, 21, 21]);
  expect(tripDive.dived.map(each => each.segments[0].gas.o2Pct)).toEqual([
    21, 32, 21,
  ]);
});

test("a diver's own entry stands against the team's, until they follow the team again", () => {
  const own = enter(planned, 1, to(25));
  const both = enter(own, TEAM, to(15));
  expect(depthsOf(own)).toEqual([18, 25, 18]);
  expect(depthsOf(both)).toEqual([15, 25, 15]);
  expect(depthsOf(placed(withoutEntry(both, 1)))).toEqual([15, 15, 15]);
  expect(withoutEntry(both, TEAM)).toEqual(planned.dive);
});

test('a surfacing time may be after midnight, but not before the levels end', () => {
  const surfacing = minutes =>
    enter(planned, TEAM, {
      timeOfDayMin: 23 * 60 + 40,
      end: {kind: 'clock', minutes},
    });
  expect(surfacing(15).dived[0].totalRunTimeMin).toBeCloseTo(35);
  expect([5, 23 * 60, NaN].map(surfacing)).toEqual([null, null, null]);
});
