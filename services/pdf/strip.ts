import type {Style, Typeface} from './typeface';

export type Pen = 'hairline' | 'rule' | 'cut';

/** In points, from the top left. A text's `y` is the top of its line. */
export type Mark = {x: number; y: number} & (
  | {kind: 'text'; text: string; style: Style}
  /** A line if it has no width or no height, and otherwise a box. */
  | {kind: Pen; width: number; height: number}
);

/** A band across a column, which no page break may split. */
export interface Strip {
  height: number;
  marks: Mark[];
}

export interface Column {
  width: number;
  widthOf: Typeface['widthOf'];
}

export const space = (height: number): Strip => ({height, marks: []});

export const rule = (width: number, kind: Pen): Strip => ({
  height: 0.4,
  marks: [{kind, x: 0, y: 0.2, width, height: 0}],
});

export const moved = ({marks}: Strip, x: number, y: number): Mark[] =>
  marks.map(mark => ({...mark, x: mark.x + x, y: mark.y + y}));

export const stacked = (strips: Strip[]): Strip => {
  let height = 0;
  const marks = strips.flatMap(strip => {
    height += strip.height;
    return moved(strip, 0, height - strip.height);
  });
  return {height, marks};
};

/** Strips side by side, each from its own left edge. */
export const abreast = (strips: Strip[], lefts: number[]): Strip => ({
  height: Math.max(0, ...strips.map(strip => strip.height)),
  marks: strips.flatMap((strip, index) => moved(strip, lefts[index], 0)),
});

/** Narrower columns that share this one's width, with gaps between them. */
export const divided = (column: Column, shares: number[], gap: number) => {
  const total = shares.reduce((sum, share) => sum + share, 0);
  const widths = shares.map(share => ((column.width + gap) * share) / total);
  let right = 0;
  return {
    lefts: widths.map(width => (right += width) - width),
    columns: widths.map(width => ({...column, width: width - gap})),
  };
};
