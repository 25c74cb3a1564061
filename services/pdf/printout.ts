/** Width and height in points. */
export const PAPERS = {A4: [595.28, 841.89], Letter: [612, 792]} as const;

export type Paper = keyof typeof PAPERS;

export interface Line {
  text: string;
  isBold?: boolean;
}

export interface Cell extends Line {
  /** A lesser figure after the text. Those of a column stand under one another. */
  aside?: string;
  /** A boxed word. */
  tag?: string;
  /** Small print underneath. */
  note?: string;
}

export interface Grid {
  /** Figures stand to the right. `share` is of the width. */
  columns: {head: string; share: number; isFigure?: boolean}[];
  rows: Cell[][];
}

/** Stays in one piece if a page can hold it. Otherwise each piece repeats its headings. */
export interface Panel {
  title: string;
  subtitle?: string;
  figures?: [label: string, value: string][];
  above?: Line[];
  table?: Grid;
  below?: Line[];
}

/** Starts a page. */
export interface Section {
  title: string;
  /** Slates stand in two columns, each in a frame to cut along. */
  kind: 'slates' | 'list';
  panels: Panel[];
  /** At the foot of each of its pages. */
  footer: Line[];
}

/** A document in words, with no geometry. */
export interface Printout {
  title: string;
  language: string;
  paper: Paper;
  sections: Section[];
}
