/** Runs work without its pauses. */
export const finish = <T>(work: Generator<unknown, T, void>): T => {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
};
