/** Lets the screen draw and take taps: without a JIT, a PDF takes seconds. */
export const pause = () => new Promise<void>(resolve => setTimeout(resolve, 0));
