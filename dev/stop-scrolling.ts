const isHeldStill = (target: EventTarget) =>
  target instanceof Element && getComputedStyle(target).touchAction === 'none';

/** A phone's list stops scrolling when told to during a touch. A browser decides at its start. */
export const letTouchesStopScrolling = () =>
  document.addEventListener(
    'touchmove',
    event => {
      if (event.cancelable && event.composedPath().some(isHeldStill)) {
        event.preventDefault();
      }
    },
    {passive: false},
  );
