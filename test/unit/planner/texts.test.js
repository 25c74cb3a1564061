import {
  gaugeText,
  minimumText,
  turnText,
} from '../../../components/plan/gauge-text';
import {tableText} from '../../../components/plan/table-text';
import {statusText} from '../../../components/planner/status-text';
import {
  cylinder,
  cylinders,
  EAN50,
  loop,
  planOf,
  tripDiveOf,
} from '../../support/planning';
import {localeOf} from '../print/paper';

const locale = localeOf();
const plain = value =>
  JSON.parse(JSON.stringify(value).replace(/\u00a0/g, ' '));
const gaugesOf = (...inputs) => {
  const all = planOf(...inputs).cylinders;
  return plain(all.map(use => gaugeText(locale, use, all)));
};
const TWINS = cylinder(12, 232, 50, {rig: 'twin'});

describe('a gauge', () => {
  test('is marked with reserve, minimum and turn', () => {
    const [gauge] = gaugesOf('40/12', {
      gases: [[21, 35, TWINS]],
      turnRule: 'thirds',
    });
    expect(gauge).toMatchObject({
      about: '2 × 12 L',
      start: '232',
      tone: 'label',
    });
    expect(gauge.marks.map(({word}) => word).sort()).toEqual([
      'minimum',
      'reserve',
      'turn',
    ]);
    expect(gauge.remarks).toContain('direct ascent from 40 m');
  });

  test('has words for what the fill cannot give', () => {
    const inputs = ['45/25', {turnRule: 'thirds'}];
    const [gauge] = gaugesOf(...inputs);
    expect(gauge).toMatchObject({
      start: '200 bar',
      end: 'empty',
      shareLeft: 0,
      tone: 'danger',
      marks: [{word: 'reserve'}],
    });
    expect(gauge.remarks).toMatch(
      /more than the whole fill[^]*no gas to spend/,
    );
    const [use] = planOf(...inputs).cylinders;
    expect(minimumText(locale, use) + turnText(locale, use)).not.toMatch(/\d/);
  });

  test('tells cylinders of one mix apart, and says when a stage is done', () => {
    const stage = cylinder(7, 200, 120);
    const gauges = gaugesOf('30/40', {
      gases: [[32, 0, cylinders(TWINS, stage, stage)]],
    });
    expect(gauges.map(({about}) => about)).toEqual([
      '2 × 12 L · back gas',
      '7 L · stage · 1 of 2',
      '7 L · stage · 2 of 2',
    ]);
    expect(gauges[1]).toMatchObject({
      end: '120 bar',
      marks: [{figure: '120', word: 'drop'}],
    });
    expect(gauges[1].remarks).toMatch(/^Done at run time \d min/);
  });
});

describe('the stop table', () => {
  const column = (name, plan, shownIn = locale) =>
    plain(tableText(shownIn, plan.segments).map(row => row[name]));

  test('gives a stop’s true depth in the other units', () => {
    const gases = [[21, 0], EAN50];
    expect(
      column('depth', planOf('45/15', {gases}), localeOf('en', 'imperial')),
    ).toContain('69 ft');
    expect(
      column('depth', planOf('45/15', {gases, units: 'imperial'})),
    ).toContain('21.3 m');
  });

  test('names setpoints on the loop', () => {
    const plan = planOf('40/25', loop({deco: {setpoint: 1.5, fromDepthM: 6}}));
    expect(new Set(column('gas', plan))).toEqual(
      new Set(['SP 1.3', 'SP 1.5', '']),
    );
  });
});

test.each([
  ['18/20', {}, '33 min no-stop limit: No warnings'],
  ['5/20', {}, '300+ min no-stop limit: No warnings'],
  ['18/10 5/10', {}, '300+ min limit at 5 m: No warnings'],
  ['45/20', {}, /^\d+ min with stops: Not enough gas: Air$/],
  ['45/20', {gases: [[32, 0]]}, /with stops: Too deep for EAN32 \+2$/],
])('the foot of %s names the worst warning', (levels, fields, wanted) => {
  const {figure, meaning, title} = statusText(
    locale,
    [],
    tripDiveOf(levels, fields),
    0,
  );
  expect(plain(`${figure} ${meaning}: ${title}`)).toMatch(wanted);
});
