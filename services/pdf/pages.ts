import {pause} from './pause';
import type {Panel, Section} from './printout';
import {
  type Column,
  type Mark,
  moved,
  rule,
  space,
  stacked,
  type Strip,
} from './strip';
import {tableStrips} from './table';
import {figures, paragraph, paragraphs, SIZES} from './text';

const POINTS_PER_MM = 72 / 25.4;
/** The same on either paper, so that it fits the same holder. */
const SLATE_WIDTH = 90 * POINTS_PER_MM;
const SLATE_PADDING = 7;
const GAP = 10;

/** A panel in as few pieces as are no taller than `maxHeight`. */
const piecesOf = (column: Column, panel: Panel, maxHeight: number): Strip[] => {
  const table = panel.table && tableStrips(column, panel.table);
  const heading = stacked([
    paragraph(column, panel.title, {size: SIZES.title, isBold: true}),
    paragraph(column, panel.subtitle ?? '', {size: SIZES.text}),
    space(2),
    figures(column, panel.figures),
    space(2),
  ]);
  const pieces = [[heading]];
  let height = heading.height;
  const add = (strip: Strip, repeated = space(0)) => {
    if (height + strip.height > maxHeight) {
      pieces.push([heading, repeated]);
      height = heading.height + repeated.height;
    }
    pieces[pieces.length - 1].push(strip);
    height += strip.height;
  };

  paragraphs(column, panel.above).forEach(strip => add(strip));
  if (table) {
    const [first = space(0), ...rest] = table.rows;
    add(stacked([space(3), table.head, first]));
    rest.forEach(row => add(row, table.head));
  }
  paragraphs(column, panel.below).forEach(strip =>
    add(stacked([space(2), strip])),
  );
  return pieces.map(stacked);
};

const framed = (piece: Strip): Strip => {
  const height = piece.height + 2 * SLATE_PADDING;
  return {
    height,
    marks: [
      {kind: 'cut', x: 0, y: 0, width: SLATE_WIDTH, height},
      ...moved(piece, SLATE_PADDING, SLATE_PADDING),
    ],
  };
};

/** The marks of each of a section's pages, within an area of this width and height. */
export const pagesOf = async (
  section: Section,
  area: Column,
  height: number,
): Promise<Mark[][]> => {
  const title = paragraph(area, section.title, {size: 13, isBold: true});
  const footer = stacked([
    rule(area.width, 'rule'),
    space(3),
    ...paragraphs(area, section.footer),
  ]);
  const top = title.height + GAP;
  const bottom = height - footer.height - GAP;

  const isSlates = section.kind === 'slates';
  const lefts = isSlates ? [0, SLATE_WIDTH + GAP] : [0];
  const inside = {...area, width: SLATE_WIDTH - 2 * SLATE_PADDING};
  const pieces = [];
  for (const panel of section.panels) {
    await pause();
    pieces.push(
      ...(isSlates
        ? piecesOf(inside, panel, bottom - top - 2 * SLATE_PADDING).map(framed)
        : piecesOf(area, panel, bottom - top)),
    );
  }

  const pages: Mark[][] = [];
  let tops = [Infinity];
  for (const piece of pieces) {
    if (Math.min(...tops) + piece.height > bottom) {
      pages.push([...title.marks]);
      tops = lefts.map(() => top);
    }
    const shortest = tops.indexOf(Math.min(...tops));
    pages[pages.length - 1].push(
      ...moved(piece, lefts[shortest], tops[shortest]),
    );
    tops[shortest] += piece.height + GAP;
  }
  return pages.map(marks => marks.concat(moved(footer, 0, bottom + GAP)));
};
