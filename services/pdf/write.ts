import {PDFDocument, PrintScaling} from '@cantoo/pdf-lib';
import {displayName} from '../../app.json';
import type {Device} from '../device';
import {draw, MARGIN} from './draw';
import {pagesOf} from './pages';
import {pause} from './pause';
import {PAPERS, type Printout} from './printout';
import {moved} from './strip';
import {paragraph, SIZES} from './text';
import {embedTypeface} from './typeface';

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
  const pages = [];
  for (const section of printout.sections) {
    pages.push(...(await pagesOf(section, area, bottom)));
  }
  for (const [index, marks] of pages.entries()) {
    await pause();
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
  }
  // Pauses after compressing each page.
  return pdf.saveAsBase64({objectsPerTick: 1});
};
