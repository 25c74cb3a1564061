/** Why nothing of a file can be read. */
export type FileProblem =
  | 'tooLarge'
  | 'unreadable'
  | 'foreign'
  | 'damaged'
  | 'entities'
  | 'noDives';

/** Why one dive of a file is left out. */
export type DiveProblem =
  | 'planned'
  | 'noSamples'
  | 'badSamples'
  | 'noStart'
  | 'unknownGas'
  | 'impossibleGas'
  | 'tooShallow'
  | 'freedive';

export class FileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(problem);
  }
}

export class DiveError extends Error {
  /** `detail` quotes the file: the gas or the value that is at fault. */
  constructor(readonly problem: DiveProblem, readonly detail = '') {
    super(problem);
  }
}
