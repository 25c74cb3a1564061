/** A stepped dive profile that ends in a buoy, on a 32 by 32 grid. */
export const MARK = {
  line: 'M3 7 L6 28 H12 L14 20 H18.5 L19.5 14.5 H25 V8',
  lineWidth: 3,
  buoy: {cx: 25, cy: 6.5, r: 4.2},
};
