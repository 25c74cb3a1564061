import {capacityL} from '../../../engine';
import {toStored} from '../../../format/units';
import {onLoop, onOpenCircuit} from '../../../models/circuit';
import {
  carriedCylinderSchema,
  resized,
  withFractions,
} from '../../../models/gas';
import {kitSchema, withBottomMix, withGas} from '../../../models/kit';
import {decoOffers} from '../../../models/mix-offers';
import {carry, defaultKit} from '../../../models/profile-fill';
import {defaultCylinder, STANDARD_CYLINDERS} from '../../../models/standards';
import {cylinder, kitOf, nameOf, planOf} from '../../support/planning';

const psi = shown => toStored('pressure', 'imperial', shown);
const one = (...size) => cylinder(...size).cylinders[0];
const TWINS = cylinder(12, 232, 50, {rig: 'twin'});
const listed = ({gases}) =>
  gases.map(gas => `${nameOf(gas)} ${gas.cylinders.map(each => each.volumeL)}`);
const offer = (kit, name, units = 'metric') =>
  carry(
    decoOffers(
      {bottom: kit.gases[0], had: kit.gases.slice(1), isLoop: !!kit.rebreather},
      [],
      units,
    ).find(mix => nameOf(mix) === name),
  );

test.each(STANDARD_CYLINDERS.filter(({model}) => model))(
  'an $model holds about the cubic feet in its name',
  ({model, volumeL, workingPressureBar}) => {
    const named = toStored('capacity', 'imperial', Number(model.slice(2)));
    const share = capacityL(volumeL, workingPressureBar) / named;
    expect(share).toBeGreaterThan(0.94);
    expect(share).toBeLessThan(1.06);
  },
);

test.each([
  [2640, 3600, true],
  [2640, 3960, true],
  [2640, 3961, false],
  [3000, 4500, true],
  [3442, 5076, true],
  [3442, 5100, false],
])('a %i psi cylinder filled to %i is accepted: %s', (rated, fill, isValid) => {
  const full = one(13, psi(rated), 30, {startPressureBar: psi(fill)});
  expect(carriedCylinderSchema.safeParse(full).success).toBe(isValid);
});

test.each([
  [150, 300, 150],
  [220, 200, 200],
  [null, 300, null],
])('a start of %s bar in a new %i bar cylinder is %s', (typed, rated, kept) => {
  const before = one(12, 232, 50, {startPressureBar: typed});
  expect(resized(before, one(10, rated)).startPressureBar).toBe(kept);
});

test.each([
  ['metric', 'EAN50 7'],
  ['imperial', 'EAN50 5.7'],
])('beside twins, a deco gas in %s is %s', (units, expected) => {
  const kit = kitOf('me', {gases: [[21, 0, TWINS]]});
  const added = withGas(kit, offer(kit, 'EAN50', units), 'deco');
  expect(listed(added)[1]).toBe(expected);
  expect(added.gases[1].cylinders[0].rig).toBe('single');
});

test('a mix that is added again gains a cylinder, which the plan breathes', () => {
  const kit = kitOf('me', {
    gases: [
      [21, 35, cylinder(18, 232, 50, {rig: 'twin'})],
      [50, 0, {...cylinder(5.7, 207), switchDepthM: 18}],
    ],
  });
  const added = withGas(kit, offer(kit, 'EAN50'), 'deco');
  expect(listed(added)).toEqual(['21/35 18', 'EAN50 5.7,5.7']);
  expect(added.gases[1].switchDepthM).toBe(18);
  const isShort = each =>
    planOf('50/30', {team: [each]}).warnings.some(
      ({code, gas}) => code === 'gasShort' && gas.o2Pct === 50,
    );
  expect([kit, added].map(isShort)).toEqual([true, false]);
});

test('another bottom mix keeps the cylinders, and not the name', () => {
  const kit = kitOf('me', {gases: [[21, 0, {...TWINS, name: 'Shop air'}]]});
  expect(withBottomMix(kit, {o2Pct: 32, hePct: 0}).gases).toEqual([
    {...kit.gases[0], o2Pct: 32, name: ''},
  ]);
});

test.each([
  ['Nitrox ３２', 32, ''],
  ['Shop air', 21, ''],
  ['Left stage', 32, 'Left stage'],
  ['Stage 2', 32, 'Stage 2'],
])('typing over “%s” at %i per cent leaves “%s”', (name, o2Pct, left) => {
  const words = {air: 'Air', oxygen: 'O₂'};
  const typed = withFractions({name, o2Pct, hePct: 0}, {o2Pct: 36}, words);
  expect(typed).toEqual({name: left, o2Pct: 36, hePct: 0});
});

describe('a first rebreather', () => {
  test.each(['metric', 'imperial'])(
    'makes a plain dive in %s with no warning',
    units => {
      const team = [onLoop(defaultKit(units), units)];
      expect(planOf('18/25', {team, units}).warnings).toEqual([]);
    },
  );

  test('has an AL80 of bailout at most, and keeps the deco gases', () => {
    const twins = kitOf('me', {
      gases: [
        [18, 45, TWINS],
        [50, 0, cylinder(7)],
      ],
    });
    const small = kitOf('me', {gases: [[21, 0, cylinder(10)]]});
    const kit = kitSchema.parse(onLoop(twins, 'metric'));
    expect(listed(kit)).toEqual(['18/45 3', '18/45 11.1', 'EAN50 7']);
    expect(kit.gases[1].cylinders[0].rig).toBe('single');
    expect(listed(onLoop(small, 'metric'))).toEqual(['air 3', 'air 10']);
    expect(
      listed(withGas(kit, offer(kit, '18/45'), 'deco')).slice(0, 2),
    ).toEqual(['18/45 3', '18/45 11.1,11.1']);
    expect(listed(onOpenCircuit(kit, [defaultCylinder('metric')]))).toEqual([
      '18/45 12',
      'EAN50 7',
    ]);
  });
});
