import {isExportable} from '../../../services/export-service';
import {readCsv, readUddf} from './read-back';
import {fileOf, randomTrips} from './samples';

const trips = randomTrips();
const tripDives = trips
  .flatMap(trip => trip.tripDives)
  .filter(each => isExportable(each, null));
const file = fileOf('uddf', trips);
const uddf = readUddf(file);
const rows = readCsv(fileOf('csv', trips));

const forEachDive = check =>
  tripDives.forEach((tripDive, i) =>
    check({
      tripDive,
      plan: tripDive.results[0],
      dive: uddf.dives[i],
      row: rows[i],
    }),
  );

/** `more` is at least `less`, and above it by under one. */
const expectWithinOne = (less, more) => {
  expect(more - less).toBeGreaterThan(-1e-6);
  expect(more - less).toBeLessThan(1);
};

const mixOf = gas => [gas.o2Pct, gas.hePct];

const valuesOf = attribute =>
  [...file.text.matchAll(` ${attribute}="(.*?)"`)].map(match => match[1]);

test('both files hold every dive that has a plan', () => {
  expect(tripDives.length).toBeGreaterThan(200);
  expect(uddf.dives).toHaveLength(tripDives.length);
  expect(rows).toHaveLength(tripDives.length);
});

test('ids are valid and unique, no ref dangles and no definition is unused', () => {
  const ids = valuesOf('id');
  const targets = ids.filter(id => !/^(owner|group)/.test(id));
  expect(ids.filter(id => !/^[a-z]\w*$/.test(id))).toEqual([]);
  expect(new Set(ids).size).toBe(ids.length);
  expect([...new Set(valuesOf('ref'))].sort()).toEqual(targets.sort());
});

test('only the elements that must be are empty', () => {
  const empty = new Set(file.text.match(/<\w+\/>|<(\w+)>\s*<\/\1>/g));
  expect([...empty]).toEqual(['<lastname/>', '<infinity/>']);
});

test('dives start when planned, and their times are rounded up', () => {
  forEachDive(({tripDive, plan, dive, row}) => {
    const [h, m, s] = row['Duration (h:mm:ss)'].split(':').map(Number);
    expect(Date.parse(`${dive.datetime}Z`)).toBe(tripDive.startMin * 60_000);
    expect(`${row.Date}T${row.Time}`).toBe(dive.datetime);
    expect(h * 3600 + m * 60 + s).toBe(dive.diveduration);
    expectWithinOne(plan.totalRunTimeMin * 60, dive.diveduration);
    expectWithinOne(plan.totalRunTimeMin, Number(row['Run time (min)']));
  });
});

test('waypoints run from surface to surface, and their time only rises', () => {
  forEachDive(({plan, dive: {waypoints, diveduration, switches}}) => {
    const times = waypoints.map(point => point.divetime);
    expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    expect(waypoints[0]).toMatchObject({depth: 0, divetime: 0, switchmix: {}});
    expect(waypoints.at(-1)).toMatchObject({depth: 0, divetime: diveduration});
    expect(switches[0]).toEqual([0, mixOf(plan.segments[0].gas)]);
  });
});

test('half-way through each hold, the file has its depth and its gas', () => {
  forEachDive(({plan, dive}) => {
    const holds = plan.segments.filter(
      each => each.fromM === each.toM && each.durationMin > 0.1,
    );
    const read = holds.map(({startMin, durationMin}) => {
      const second = (startMin + durationMin / 2) * 60;
      const passed = dive.waypoints.filter(point => point.divetime <= second);
      const {switchmix} = passed.findLast(point => point.switchmix);
      return [passed.at(-1).depth, uddf.mixOf(switchmix)];
    });
    expect(read).toEqual(
      holds.map(hold => [expect.closeTo(hold.toM, 2), mixOf(hold.gas)]),
    );
  });
});

test('every row of the stop table is a stop, and the last is cleared', () => {
  forEachDive(({plan, dive: {waypoints}}) => {
    const stops = waypoints.flatMap(point => point.decostop ?? []);
    expect(stops.filter(stop => stop.decodepth > 0)).toEqual(
      plan.stops.map(stop => ({
        kind: stop.kind === 'safety' ? 'safety' : 'mandatory',
        decodepth: expect.closeTo(stop.depthM, 2),
        duration: stop.timeMin * 60,
      })),
    );
    expect(waypoints.at(-1).decostop?.decodepth).toBe(
      plan.stops.length ? 0 : undefined,
    );
  });
});

test('on open circuit the cylinders are those breathed, with end pressures rounded down', () => {
  forEachDive(({plan, dive: {tanks}, row}) => {
    const breathed = plan.cylinders.filter(({usedL}) => usedL > 0);
    if (plan.segments[0].setpoint !== null || breathed[0].role !== 'back') {
      return;
    }
    expect(tanks).toMatchObject(breathed.map(({gas}) => ({mix: mixOf(gas)})));
    breathed.forEach((supply, i) =>
      expectWithinOne(tanks[i].tankpressureend / 1e5, supply.endBar),
    );
    expectWithinOne(Number(row['End pressure (bar)']), breathed[0].endBar);
  });
});
