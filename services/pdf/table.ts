import type {Cell, Grid} from './printout';
import {
  abreast,
  type Column,
  divided,
  type Pen,
  rule,
  space,
  stacked,
  type Strip,
} from './strip';
import {lineHeight, paragraph, SIZES} from './text';

const GAP = 3.5;
const TAG = {size: SIZES.note, isBold: true};
const TAG_PADDING = 1.5;
const ASIDE = {size: SIZES.aside};
/** Lowers a tag to the middle of a cell's line. */
const DROP = 2;

const tagged = (text: string, width: number): Strip => ({
  height: lineHeight(SIZES.cell),
  marks: [
    {kind: 'rule', x: 0, y: DROP, width, height: lineHeight(TAG.size)},
    {kind: 'text', x: TAG_PADDING, y: DROP, text, style: TAG},
  ],
});

const cellStrip = (
  column: Column,
  {text, isBold, aside = '', tag, note = ''}: Cell,
  isRight: boolean,
  asideWidth: number,
): Strip => {
  const {width, widthOf} = column;
  const style = {size: SIZES.cell, isBold};
  // A figure is never broken, so its aside goes under one that is too wide.
  const isBeside = aside !== '' && widthOf(text, style) + asideWidth <= width;
  const own = {widthOf, width: isBeside ? width - asideWidth : width};
  const parts = [
    paragraph(own, text, style, isRight),
    stacked([
      space(SIZES.cell - SIZES.aside),
      paragraph(column, aside, ASIDE, true),
    ]),
  ];
  const line = aside && !isBeside ? stacked(parts) : abreast(parts, [0, 0]);
  const small = paragraph(column, note, {size: SIZES.note}, isRight);
  if (!tag) {
    return stacked([line, small]);
  }
  const tagWidth = widthOf(tag, TAG) + 2 * TAG_PADDING;
  const box = tagged(tag, tagWidth);
  const taken = widthOf(text, style) + GAP;
  const spare = own.width - taken - tagWidth;
  return stacked(
    spare >= 0
      ? [abreast([line, box], [0, isRight ? spare : taken]), small]
      : [line, abreast([box], [isRight ? width - tagWidth : 0]), small],
  );
};

export const tableStrips = (whole: Column, table: Grid) => {
  const {lefts, columns} = divided(
    whole,
    table.columns.map(column => column.share),
    GAP,
  );
  const asideWidths = columns.map((_, index) =>
    table.rows.reduce((most, row) => {
      const {aside} = row[index];
      return aside ? Math.max(most, whole.widthOf(aside, ASIDE) + GAP) : most;
    }, 0),
  );
  const edges = lefts.filter((_, index) => table.columns[index].isFigure);
  const ruled = (cells: Strip[], pen: Pen): Strip => {
    const {height, marks} = stacked([
      space(0.5),
      abreast(cells, lefts),
      space(0.5),
      rule(whole.width, pen),
    ]);
    const divider = {kind: 'hairline', y: 0, width: 0, height} as const;
    return {
      height,
      marks: [...marks, ...edges.map(left => ({...divider, x: left - 1}))],
    };
  };
  const heads = table.columns.map(({head, isFigure}, index) =>
    paragraph(columns[index], head, {size: SIZES.text, isBold: true}, isFigure),
  );
  return {
    head: ruled(heads, 'rule'),
    rows: table.rows.map(row =>
      ruled(
        row.map((cell, index) =>
          cellStrip(
            columns[index],
            cell,
            Boolean(table.columns[index].isFigure),
            asideWidths[index],
          ),
        ),
        'hairline',
      ),
    ),
  };
};
