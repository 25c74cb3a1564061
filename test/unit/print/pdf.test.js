import {planAt, tableOf} from '../../../engine';
import {withLevel} from '../../../models/levels';
import {withKit} from '../../../models/team';
import {LANGUAGES} from '../../../translation/languages';
import {
  cylinder,
  cylinders,
  diveOf,
  EAN50,
  kitOf,
  loop,
  OXYGEN,
  tripDivesOf,
} from '../../support/planning';
import {localeOf, printed, readBack} from './paper';

jest.setTimeout(60_000);

const TWINS = cylinder(12, 232, 50, {rig: 'twin'});
const AL80 = cylinder(11.1, 207);
const GASES = [
  [21, 35, TWINS],
  [...EAN50, AL80],
  [...OXYGEN, AL80],
];
const DIVERS = [
  {id: 'me', name: 'Zoë Weiß'},
  {id: 'buddy', name: '山田 太郎'},
];

const plateau = fields =>
  diveOf('48/25', {
    name: 'North plateau',
    gases: GASES,
    gf: [40, 80],
    ...fields,
  });
const pagesOf = async (dives, request) =>
  readBack(await printed(tripDivesOf(dives), DIVERS, request));
const unspaced = text => text.replace(/\s/g, '');
const minutes = time => Math.ceil(time - 1e-7);

/** Text outside the margins, or on top of other text. */
const misplaced = ({size: [width, height], boxes}) =>
  boxes
    .filter(
      a =>
        Math.min(a.left, a.bottom, width - a.right, height - a.top) < 25 ||
        boxes.some(
          b =>
            a !== b &&
            Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
            Math.min(a.top, b.top) - Math.max(a.bottom, b.bottom) > 0.5,
        ),
    )
    .map(box => box.text)
    .join();

test('the slates hold the stops of the plan and its contingencies, and the range’s run times', async () => {
  const [tripDive] = tripDivesOf([plateau({turnRule: 'halves'})]);
  const [{text}] = await readBack(await printed([tripDive], DIVERS));
  const planFor = (depthM, timeMin) =>
    planAt(tripDive, withLevel(tripDive.dive, 0, {depthM, timeMin})).results[0];
  const without = place =>
    planAt(
      tripDive,
      withKit(tripDive.dive, 0, {
        gases: tripDive.dive.team[0].gases.filter((_, i) => i !== place),
      }),
    ).results[0];
  const tableText = plans => {
    const depths = new Set(
      plans.flatMap(plan => plan.stops.map(s => s.depthM)),
    );
    const rows = [...depths]
      .sort((a, b) => b - a)
      .flatMap(depthM => [
        `${depthM} m`,
        ...plans.map(plan => {
          const row = tableOf(plan.segments).find(r => r.depthM === depthM);
          return row ? `${row.timeMin} ${minutes(row.runTimeMin)}` : '–';
        }),
      ]);
    const runTimes = plans.map(plan => minutes(plan.totalRunTimeMin));
    return [...rows, 'Run time', ...runTimes].join(' ');
  };
  const figures = text.replace(/ (EAN50|O₂|▲[A-Z]+)(?= )|▲/g, '');

  expect(figures).toContain(
    tableText([
      planFor(48, 25),
      planFor(48, 30),
      planFor(51, 25),
      planFor(51, 30),
    ]),
  );
  expect(figures).toContain(tableText([without(1), without(2)]));
  for (const depthM of [42, 45, 48, 51, 54]) {
    const runTimes = [15, 20, 25, 30, 35].map(timeMin =>
      minutes(planFor(depthM, timeMin).totalRunTimeMin),
    );
    expect(figures).toContain(`${depthM} m ${runTimes.join(' ')}`);
  }
  const [{turnBar, minimum}] = tripDive.results[0].cylinders;
  expect(text).toContain(
    `Depth Leave at Turn Minimum 48 m 25 min ${Math.ceil(
      turnBar,
    )} bar ${Math.ceil(minimum.neededBar)} bar`,
  );
  expect(text).toContain('21 m EAN50 1 29');
  expect(text).toMatch(/▲ A: [^▲]*21\/35/);
});

describe.each(LANGUAGES)('in %s', language => {
  test('a day is real text, and every page has the assumptions and the notice', async () => {
    const locale = localeOf(language);
    const {t} = locale;
    const buddies = [kitOf('buddy', {gases: GASES})];
    const bytes = await printed(
      tripDivesOf([
        plateau({name: 'Épave (沈船) \\ <1>', buddies, sharedSchedule: true}),
        diveOf('15/30', {name: 'Arrecife señal', surfaceIntervalMin: 240}),
      ]),
      DIVERS,
      {locale},
    );
    const pages = await readBack(bytes);
    for (const page of pages) {
      for (const words of [t('safety.text'), t('card.model'), t('plan.gf')]) {
        expect(unspaced(page.text)).toContain(unspaced(words));
      }
      expect(misplaced(page)).toBe('');
    }
    const all = unspaced(pages.map(page => page.text).join(''));
    for (const name of [
      'Épave(沈船)\\<1>',
      'Arrecifeseñal',
      'ZoëWeiß',
      '山田太郎',
    ]) {
      expect(all).toContain(name);
    }
    expect(all).not.toContain('?');
    expect(unspaced(pages.at(-1).text)).toContain(unspaced(t('fills.title')));
    // Whole, the four fonts are 3.7 MB.
    expect(bytes.length).toBeLessThan(150_000);
  });
});

test('the fill list is the day’s, on Letter in feet and psi', async () => {
  const pages = await pagesOf(
    [
      plateau({units: 'imperial'}),
      diveOf('15/20', {name: 'Reef'}),
      diveOf('15/20', {name: 'Tomorrow', surfaceIntervalMin: 1200}),
    ],
    {paper: 'Letter', locale: localeOf('en', 'imperial')},
  );
  expect(pages.map(page => page.size.join())).toEqual(Array(3).fill('612,792'));
  expect(pages[0].text).toContain('70 ft EAN50');
  expect(pages[2].text).toMatch(/AL80 EAN50 3,002 psi [\d,]+ psi/);
  expect(pages[2].text).toContain('Reef');
  expect(pages[2].text).not.toContain('Tomorrow');
});

test('a loop has its setpoints and bailout, and a stage its drop pressure', async () => {
  const stage = cylinder(11.1, 207, 120);
  const buddy = kitOf('buddy', {gases: [[21, 35, cylinders(TWINS, stage)]]});
  const [tripDive] = tripDivesOf([
    plateau({
      ...loop(),
      gases: [[21, 35, cylinder(3)], ...GASES],
      buddies: [buddy],
    }),
  ]);
  const pages = await readBack(await printed([tripDive], DIVERS));
  const text = pages.map(page => page.text).join(' ');
  const [{bailout}, {cylinders: uses}] = tripDive.results;
  expect(text).toContain('Setpoints 0.7 / 1.3');
  expect(text).toContain('SP 1.3');
  expect(
    text.split('North plateau · Bailout')[1].match(/Run time ▲?(\d+)/)[1],
  ).toBe(String(minutes(bailout.totalRunTimeMin)));
  expect(text).toContain(
    `Stage AL80 · 207 bar · drop at 120 bar · done at ${Math.floor(
      uses[1].doneAtMin,
    )} min`,
  );
});

test('variants stand side by side, and a reserve over the minimum is named', async () => {
  const [tripDive] = tripDivesOf([diveOf('15/30', {gases: [[21, 0, TWINS]]})]);
  const variants = [tripDive.dive, withKit(tripDive.dive, 0, {gfHigh: 30})];
  const [{text}] = await readBack(
    await printed([tripDive], DIVERS, {variants}),
  );
  const runTimes = variants.map(dive =>
    minutes(planAt(tripDive, dive).results[0].totalRunTimeMin),
  );
  expect(text.split('Dive 1 · Compare')[1].replaceAll('▲', '')).toContain(
    `Run time ${runTimes.join(' ')} `,
  );
  expect(text).toMatch(/Minimum Reserve 15 m 30 min 4\d bar 50 bar/);
});

test('a stop of three digits stays whole among five columns', async () => {
  const [tripDive] = tripDivesOf([diveOf('40/50', {lastStopM: 6})]);
  const pages = await readBack(
    await printed([tripDive], DIVERS, {range: 'stops', hasFills: false}),
  );
  const {timeMin, runTimeMin} = tripDive.results[0].stops.at(-1);
  expect(timeMin).toBeGreaterThan(99);
  expect(
    pages
      .map(page => page.text)
      .join(' ')
      .split('Dive 1 · 40 m')[1],
  ).toContain(` ${timeMin} ${minutes(runTimeMin)} `);
});

test('a table longer than a page goes on with its heads, under a name of any length', async () => {
  const dive = diveOf('120/12 30/12 100/8', {
    name: `${'W'.repeat(39)}🐙${'沈'.repeat(40)}`,
    gases: [[8, 80], [21, 35], [35, 25], EAN50, OXYGEN],
    gf: [10, 100],
    oxygenBreaks: {onMin: 5, offMin: 2},
  });
  const [tripDive] = tripDivesOf([dive]);
  const request = {range: 'none', hasFills: false};
  const pages = await readBack(await printed([tripDive], DIVERS, request));
  const text = pages.map(page => page.text).join(' ');
  expect(pages[0].size.join()).toBe('595,842');
  expect(pages.map(misplaced).join('')).toBe('');
  expect(text.match(/Depth Plan/g).length).toBeGreaterThan(1);
  for (const {timeMin, runTimeMin} of tripDive.results[0].stops) {
    expect(text).toContain(` ${timeMin} ${minutes(runTimeMin)} `);
  }
});
