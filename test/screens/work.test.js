import {runWork} from '../../state/work';

const FRAME_MS = 1000 / 60;

/** Runs timers as Android does: each at the first frame after it was set. */
const onAndroidFrames = start => {
  const clock = {nowMs: 0};
  const timers = new Set();
  const setTimer = run => {
    const timer = {run, frame: Math.floor(clock.nowMs / FRAME_MS + 1e-9) + 1};
    timers.add(timer);
    return timer;
  };
  const clearTimer = timer => timers.delete(timer);
  const fakes = [
    jest.spyOn(Date, 'now').mockImplementation(() => clock.nowMs),
    jest.spyOn(global, 'setTimeout').mockImplementation(setTimer),
    jest.spyOn(global, 'requestAnimationFrame').mockImplementation(setTimer),
    jest.spyOn(global, 'clearTimeout').mockImplementation(clearTimer),
    jest.spyOn(global, 'cancelAnimationFrame').mockImplementation(clearTimer),
  ];
  start(clock);
  for (const timer of timers) {
    clock.nowMs = Math.max(clock.nowMs, timer.frame * FRAME_MS);
    timer.run();
  }
  fakes.forEach(fake => fake.mockRestore());
};

function* steps(clock, count, eachMs) {
  for (let step = 0; step < count; step++) {
    clock.nowMs += eachMs;
    yield;
  }
  return clock.nowMs;
}

test.each([1, 9, 17])(
  'work in steps of %d ms loses no frames to waiting',
  eachMs => {
    const ends = [];
    onAndroidFrames(clock =>
      runWork(steps(clock, 200, eachMs), {onDone: endMs => ends.push(endMs)}),
    );
    expect(ends).toHaveLength(1);
    expect(ends[0]).toBeLessThan(1.4 * 200 * eachMs + 2 * FRAME_MS);
  },
);

test('work that is cancelled gives no answer', () => {
  const ends = [];
  onAndroidFrames(clock => {
    const cancel = runWork(steps(clock, 200, 1), {
      onDone: endMs => ends.push(endMs),
      onProgress: () => cancel(),
    });
  });
  expect(ends).toEqual([]);
});
