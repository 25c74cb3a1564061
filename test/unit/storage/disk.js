import {faultyFiles, memoryFiles} from '../../support/memory-files';

export const pathOf = name => `/documents/shotline/${name}`;

export const storedText = (data, version = 1) =>
  JSON.stringify({version, data});

/** Files that hold `library`, and any other texts by file name. */
export const diskWith = (platform, library, texts = {}) => {
  const stored = Object.entries(library).map(([collection, data]) => [
    `${collection}.json`,
    storedText(data),
  ]);
  const byPath = [...stored, ...Object.entries(texts)].map(([name, text]) => [
    pathOf(name),
    text,
  ]);
  return faultyFiles(memoryFiles(platform, Object.fromEntries(byPath)));
};

export const textsOn = files =>
  Object.fromEntries(
    [...files.contents].map(([path, text]) => [path.split('/').pop(), text]),
  );

/** Runs the job that `prepare` gives once with the fault at each operation. */
export const atEveryOperation = async (fault, prepare) => {
  const runs = [];
  for (let at = 0; ; at++) {
    const scene = await prepare();
    const run = await scene.files.during(scene.job, fault, at);
    if (!run.reached) {
      expect(runs).not.toHaveLength(0);
      return runs;
    }
    runs.push({...scene, ...run});
  }
};
