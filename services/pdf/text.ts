import type {Line, Panel} from './printout';
import {abreast, type Column, divided, stacked, type Strip} from './strip';
import type {Style} from './typeface';

export const SIZES = {
  title: 11,
  figure: 11,
  cell: 9.5,
  aside: 8.5,
  text: 7.5,
  note: 6.5,
};

export const lineHeight = (size: number) => 1.3 * size;

/**
 * A word with the spaces after it. In Japanese that is one character, with any opening
 * bracket before it, and any stop, closing bracket or long vowel sign after it.
 */
const WORD =
  /[\u300c\uff08]?(?:[\u3000-\u9fff\uff00-\uffef]|[^ \u3000-\u9fff\uff00-\uffef]+)[\u3001\u3002\u300d\u30fc\uff09\uff1a]* */g;

const wrapped = ({width, widthOf}: Column, text: string, style: Style) => {
  const fits = (line: string) => widthOf(line.trimEnd(), style) <= width;
  if (fits(text)) {
    return text ? [text] : [];
  }
  const lines = [''];
  let used = 0;
  for (const word of text.match(WORD) ?? []) {
    for (const piece of fits(word) ? [word] : Array.from(word)) {
      if (used && used + widthOf(piece.trimEnd(), style) > width) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += widthOf(piece, style);
    }
  }
  return lines.map(line => line.trimEnd());
};

export const paragraph = (
  column: Column,
  words: string,
  style: Style,
  isRight = false,
): Strip => {
  const lines = wrapped(column, words, style);
  return {
    height: lines.length * lineHeight(style.size),
    marks: lines.map((text, index) => ({
      kind: 'text',
      x: isRight ? column.width - column.widthOf(text, style) : 0,
      y: index * lineHeight(style.size),
      text,
      style,
    })),
  };
};

export const paragraphs = (column: Column, lines: Line[] = []): Strip[] =>
  lines.map(({text, isBold}) =>
    paragraph(column, text, {size: SIZES.text, isBold}),
  );

const FIGURE_GAP = 5;

/** Labels over large values, each with a share of the width that suits it. */
export const figures = (
  {width, widthOf}: Column,
  pairs: Panel['figures'] = [],
): Strip => {
  const styles = [{size: SIZES.note}, {size: SIZES.figure, isBold: true}];
  const widths = pairs.map(
    pair =>
      Math.max(...pair.map((text, row) => widthOf(text, styles[row]))) +
      FIGURE_GAP,
  );
  const {lefts, columns} = divided({width, widthOf}, widths, FIGURE_GAP);
  return stacked(
    styles.map((style, row) =>
      abreast(
        pairs.map((pair, index) => paragraph(columns[index], pair[row], style)),
        lefts,
      ),
    ),
  );
};
