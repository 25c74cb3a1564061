import {slateText} from '../../../components/share/plain-text';
import {whatIfs} from '../../../engine';
import {
  cylinder,
  EAN50,
  finish,
  kitOf,
  loop,
  tripDiveOf,
} from '../../support/planning';
import {localeOf} from './paper';

const TRIMIX = [21, 35];
const divers = [
  {id: 'me', name: 'Ana'},
  {id: 'buddy', name: 'Ben'},
];

describe('with Ana on a loop and short of bailout, and Ben on open circuit', () => {
  const tripDive = tripDiveOf('45/20', {
    ...loop(),
    gases: [TRIMIX, [...TRIMIX, cylinder(3)], EAN50],
    buddies: [kitOf('buddy', {gases: [[...TRIMIX, cylinder(40)], EAN50]})],
    sharedSchedule: true,
  });
  const [ana, ben] = tripDive.results.map((plan, member) =>
    slateText(
      localeOf(),
      {tripDive, member, plan, divers},
      finish(whatIfs(tripDive, member)),
    ).replaceAll('\u00a0', ' '),
  );

  test('a slate keeps bailouts apart, and names a buddy’s failure', () => {
    expect(ana.match(/^Depth: .*\|.*/gm)).toEqual([
      'Depth: Plan | +5 min | +3 m | Both',
      'Depth: Plan | +5 min | +3 m | Both',
      'Depth: Bailout 21/35 lost | Bailout EAN50 lost',
      'Depth: EAN50 lost (Ben) | On the low setpoint',
    ]);
    expect(ben).toContain('Depth: EAN50 lost | On the low setpoint (Ana)');
  });

  test('a slate names a buddy’s danger, once for all columns', () => {
    expect(ana).toContain('\n▲ Not enough bailout: 21/35\n');
    expect(ben).toContain('\n▲ Not enough bailout: 21/35 (Ana)\n');
  });

  test('the setpoint that all begin on stands by the depth', () =>
    expect(ana).toContain('48 m SP 1.3: – | – | (20) | (25)'));
});
