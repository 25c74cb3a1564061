import type {Work} from '../../engine';

/** Runs work without its pauses. */
export const finish = <T>(work: Work<T>): T => {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
};
