import {comparisonOf} from '../../../components/compare/text';
import {
  AIR,
  cylinder,
  EAN50,
  kitOf,
  loop,
  OXYGEN,
  tripDiveOf,
} from '../../support/planning';
import {localeOf} from '../print/paper';

const DIVERS = [
  {id: 'me', name: 'Me'},
  {id: 'buddy', name: 'Buddy'},
];
const withBuddy = fields => ({buddies: [kitOf('buddy', fields)]});

test.each([
  [['GF 30/70', 'GF 50/80'], {}, {gf: [50, 80]}],
  [['40 m · 20 min', '40 m + 20 m · 20+5 min'], {}, {profile: '40/20 20/5'}],
  [['Air', '21/35'], {}, {gases: [[21, 35]]}],
  [['Without O₂', 'O₂'], {gases: [AIR, EAN50]}, {gases: [AIR, EAN50, OXYGEN]}],
  [['Air 12 L', 'Air 15 L'], {}, {gases: [[...AIR, cylinder(15)]]}],
  [
    ['EAN50', 'EAN50 18 m'],
    {gases: [AIR, EAN50]},
    {gases: [AIR, [...EAN50, {switchDepthM: 18}]]},
  ],
  [['Last stop 3 m', 'Last stop 6 m'], {}, {lastStopM: 6}],
  [['Open circuit', 'SP 0.7 → 1.3'], {}, loop()],
  [['Without Buddy', 'Buddy'], {}, withBuddy()],
  [
    ['GF 30/70 (Buddy)', 'GF 20/60 (Buddy)'],
    withBuddy(),
    withBuddy({gf: [20, 60]}),
  ],
  [
    ['GF 30/70', 'GF 50/80'],
    withBuddy(),
    {gf: [50, 80], ...withBuddy({gf: [50, 80]})},
  ],
  [['Loop volume 7 L', 'Loop volume 9 L'], loop(), loop({loopVolumeL: 9})],
  [['Longer by 5 min', 'Longer by 8 min'], {}, {whatIfMin: 8}],
])('the heads %j say what differs, and no more', (heads, ...variants) => {
  const planned = variants.map(each =>
    tripDiveOf(each.profile ?? '40/20', each),
  );
  const {columns} = comparisonOf(localeOf(), DIVERS, planned, 'me');
  expect(columns.map(({head}) => head.replace(/\s/g, ' '))).toEqual(heads);
});
