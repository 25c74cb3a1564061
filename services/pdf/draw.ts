import {
  beginText,
  endText,
  lineTo,
  moveText,
  moveTo,
  type PDFFont,
  PDFHexString,
  type PDFName,
  type PDFPage,
  rectangle,
  setDashPattern,
  setFontAndSize,
  setLineWidth,
  showText,
  stroke,
} from '@cantoo/pdf-lib';
import {roundNearest} from '../../format/rounding';
import type {Mark} from './strip';
import type {Typeface} from './typeface';

/** Half an inch, which any printer reaches. */
export const MARGIN = 36;

const PENS = [
  {kind: 'hairline', thickness: 0.3, dashes: []},
  {kind: 'rule', thickness: 0.7, dashes: []},
  {kind: 'cut', thickness: 0.6, dashes: [4, 3]},
];

/** Compressing is the slowest step, and unrounded figures would be most of a page. */
const short = (points: number) => roundNearest(points, 2);

const pointOn = (page: PDFPage, x: number, y: number) =>
  [short(MARGIN + x), short(page.getHeight() - MARGIN - y)] as const;

const drawTexts = (page: PDFPage, marks: Mark[], {glyphsOf}: Typeface) => {
  const names = new Map<PDFFont, PDFName>();
  const nameOf = (font: PDFFont) => {
    const name = names.get(font) ?? page.node.newFontDictionary('F', font.ref);
    names.set(font, name);
    return name;
  };
  for (const {x, y, text, style} of marks.filter(
    mark => mark.kind === 'text',
  )) {
    const operators = [
      beginText(),
      moveText(...pointOn(page, x, y + style.size)),
    ];
    let codes = '';
    glyphsOf(text, style).forEach(({font, code}, index, all) => {
      codes += code;
      if (all[index + 1]?.font !== font) {
        operators.push(
          setFontAndSize(nameOf(font), style.size),
          showText(PDFHexString.of(codes)),
        );
        codes = '';
      }
    });
    page.pushOperators(...operators, endText());
  }
};

const drawLines = (page: PDFPage, marks: Mark[]) => {
  const lines = marks.filter(mark => mark.kind !== 'text');
  for (const {kind, thickness, dashes} of PENS) {
    const path = lines
      .filter(line => line.kind === kind)
      .flatMap(({x, y, width, height}) =>
        width && height
          ? rectangle(
              ...pointOn(page, x, y + height),
              short(width),
              short(height),
            )
          : [
              moveTo(...pointOn(page, x, y)),
              lineTo(...pointOn(page, x + width, y + height)),
            ],
      );
    if (path.length) {
      page.pushOperators(
        setDashPattern(dashes, 0),
        setLineWidth(thickness),
        ...path,
        stroke(),
      );
    }
  }
};

/** Sets no colour, so all is black. */
export const draw = (page: PDFPage, marks: Mark[], typeface: Typeface) => {
  drawTexts(page, marks, typeface);
  drawLines(page, marks);
};
