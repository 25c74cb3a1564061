import {
  beginText,
  endText,
  lineTo,
  moveText,
  moveTo,
  PDFDocument,
  type PDFFont,
  PDFHexString,
  type PDFName,
  type PDFPage,
  PrintScaling,
  rectangle,
  setDashPattern,
  setFontAndSize,
  setLineWidth,
  showText,
  stroke,
} from '@cantoo/pdf-lib';
import {displayName} from '../../app.json';
import type {Device} from '../device';
import {pagesOf} from './pages';
import {PAPERS, type Printout} from './printout';
import {type Mark, moved} from './strip';
import {paragraph, SIZES} from './text';
import {embedTypeface, type Typeface} from './typeface';

/** Half an inch, which any printer reaches. */
const MARGIN = 36;

/** Sets no colour, so all is black. */
const draw = (page: PDFPage, marks: Mark[], {glyphsOf}: Typeface) => {
  const names = new Map<PDFFont, PDFName>();
  const nameOf = (font: PDFFont) => {
    const name = names.get(font) ?? page.node.newFontDictionary('F', font.ref);
    names.set(font, name);
    return name;
  };

  for (const mark of marks) {
    const x = MARGIN + mark.x;
    const y = page.getHeight() - MARGIN - mark.y;
    if (mark.kind === 'text') {
      const {size} = mark.style;
      page.pushOperators(beginText(), moveText(x, y - size));
      let codes = '';
      glyphsOf(mark.text, mark.style).forEach(({font, code}, index, all) => {
        codes += code;
        if (all[index + 1]?.font !== font) {
          page.pushOperators(
            setFontAndSize(nameOf(font), size),
            showText(PDFHexString.of(codes)),
          );
          codes = '';
        }
      });
      page.pushOperators(endText());
    } else {
      page.pushOperators(
        setDashPattern(mark.kind === 'cut' ? [4, 3] : [], 0),
        setLineWidth(mark.kind === 'rule' ? mark.thickness : 0.6),
        ...(mark.kind === 'rule'
          ? [moveTo(x, y), lineTo(x + mark.width, y - mark.height)]
          : [rectangle(x, y - mark.height, mark.width, mark.height)]),
        stroke(),
      );
    }
  }
};

/** The file, in base64. */
export const writePdf = async (
  printout: Printout,
  readFont: Device['readFont'],
): Promise<string> => {
  const pdf = await PDFDocument.create();
  pdf.setTitle(printout.title);
  pdf.setLanguage(printout.language);
  pdf.setCreator(displayName);
  // Slates must keep their size.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  const typeface = await embedTypeface(pdf, readFont, printout);
  const [width, height] = PAPERS[printout.paper];
  const area = {width: width - 2 * MARGIN, widthOf: typeface.widthOf};
  const bottom = height - 2 * MARGIN;
  const pages = printout.sections.flatMap(section =>
    pagesOf(section, area, bottom),
  );
  pages.forEach((marks, index) => {
    const number = paragraph(
      area,
      `${displayName} ${index + 1} / ${pages.length}`,
      {size: SIZES.text},
      true,
    );
    draw(
      pdf.addPage([width, height]),
      marks.concat(moved(number, 0, bottom)),
      typeface,
    );
  });
  return pdf.saveAsBase64();
};
