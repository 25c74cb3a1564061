// Hermes has these two, which React Native's tsconfig leaves out. All of
// es2023.array would also allow methods that it may lack, such as toSorted.
interface Array<T> {
  findLast(test: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(test: (value: T, index: number) => unknown): number;
}
