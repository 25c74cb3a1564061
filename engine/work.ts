/** A long calculation that pauses after each plan, so that a screen can draw. */
export type Work<T> = Generator<void, T, void>;
