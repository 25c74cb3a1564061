import {
  departureAfter,
  flightAfter,
  scrubbersOn,
  surfacePressureBar,
} from '../../../engine';
import {restUntil} from '../../../engine/tissues';
import {highestGradient} from '../../../engine/tolerance';
import {DEFAULT_REBREATHER} from '../../../models/rebreather';
import {kitOf} from '../../support/planning';
import {dive, libraryOf, planned} from './trips';

describe('going up from a lake at 1,800 m', () => {
  const lake = (levels, fields) =>
    planned(
      libraryOf({
        lake: {
          elevationM: 1800,
          dives: [dive('a', '12 09:00', levels, fields)],
        },
      }),
    )[0];
  const solo = lake('30/25');

  test.each([2000, 2400, 4000])(
    'the model gives the first minute from which %i m is within GF high',
    highestM => {
      const {modelMin} = departureAfter(solo, highestM);
      const gfAt = clockMin =>
        highestGradient(
          restUntil(
            solo.results[0].tissuesAtSurface,
            solo.site.surfaceBar,
            clockMin,
          ),
          surfacePressureBar(highestM),
        );
      expect(gfAt(modelMin - 1)).toBeGreaterThan(0.7);
      expect(
        Math.max(...Array.from({length: 1500}, (_, i) => gfAt(modelMin + i))),
      ).toBeLessThanOrEqual(0.7);
    },
  );

  test('the flying guideline applies from a climb of 600 m', () => {
    expect(departureAfter(solo, 2399).guideline).toBeNull();
    expect(departureAfter(solo, 2400).guideline).toEqual(flightAfter(solo));
  });

  test('a team waits for its slowest diver', () => {
    const buddy = kitOf('buddy', {gf: [30, 55]});
    expect(departureAfter(lake('30/25', {buddies: [buddy]}), 2300)).toEqual(
      departureAfter(lake('30/25', {gf: [30, 55]}), 2300),
    );
  });

  test('no wait may be enough, and none is known without a plan', () => {
    expect(
      departureAfter(lake('6/10', {gf: [10, 10]}), 5000).modelMin,
    ).toBeNull();
    expect(departureAfter(lake('70/60'), 2400)).toBeNull();
  });
});

test('scrubber time adds up, and a fill that would run out is repacked first', () => {
  const loop = (id, when, levels) =>
    dive(id, when, levels, {rebreather: DEFAULT_REBREATHER});
  const tripDives = planned(
    libraryOf({
      wrecks: [
        loop('a', '12 09:00', '9/99'),
        dive('open', 60),
        loop('b', 60, '9/79'),
        loop('c', '13 09:00', '9/29'),
        loop('d', 60, '9/59'),
      ],
    }),
  );
  expect(
    tripDives.map(each =>
      scrubbersOn(each)
        .map(use => `${use.needsRepack ? 'repack ' : ''}${use.usedMin}`)
        .join(),
    ),
  ).toEqual(['100', '', '180', 'repack 30', '90']);
});
