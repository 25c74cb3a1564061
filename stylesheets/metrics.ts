export const GUTTER = 16;
export const GAP = 12;
export const RADIUS = 5;
/** The smallest thing that a wet thumb must hit. */
export const TARGET = 44;
/** Content stops growing here, on tablets and in landscape. */
export const MAX_WIDTH = 720;
