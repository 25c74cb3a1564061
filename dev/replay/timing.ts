const WARM_UP_MS = 50;
/** Far above the resolution of the clock, and too short to be interrupted often. */
const SAMPLE_MS = 2;

type Task = () => unknown;

/** Calls it at least once, until the time is up, and gives the time a call took. */
const msPerCall = (task: Task, leastMs: number) => {
  const start = performance.now();
  let calls = 0;
  let elapsedMs;
  do {
    task();
    calls++;
    elapsedMs = performance.now() - start;
  } while (elapsedMs < leastMs);
  return elapsedMs / calls;
};

export const median = (values: number[]) =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

/**
 * Each task's median warm time in milliseconds. They take turns, so that a busy
 * moment on the machine slows them all alike.
 */
export const medianTimes = (tasks: Task[], rounds: number): number[] => {
  tasks.forEach(task => msPerCall(task, WARM_UP_MS));
  const samples = Array.from({length: rounds}, () =>
    tasks.map(task => msPerCall(task, SAMPLE_MS)),
  );
  return tasks.map((_, index) => median(samples.map(round => round[index])));
};

export const threeFigures = (value: number): number =>
  Number(value.toPrecision(3));
