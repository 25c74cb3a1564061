/** Runs jobs one at a time, in order. One that fails does not stop the next. */
export const newQueue = () => {
  let last = Promise.resolve();
  return (job: () => Promise<void>): Promise<void> => {
    const done = last.then(job);
    last = done.catch(() => {});
    return done;
  };
};
