import '../text-decoder';
import {create} from '@cantoo/fontkit';
import type {PDFDocument, PDFFont} from '@cantoo/pdf-lib';
import type {Device} from '../device';
import {pause} from './pause';
import type {Printout} from './printout';

export interface Style {
  size: number;
  isBold?: boolean;
}

interface Glyph {
  font: PDFFont;
  /** In hexadecimal digits. */
  code: string;
  /** At a size of 1. */
  width: number;
}

const LATIN = 'Inter';
const JAPANESE = 'MPLUS1';
/** Stands for a character that neither family has, such as an emoji. */
const UNKNOWN = '?';

const charactersOf = (text: string) =>
  Array.from(text.normalize().replace(/\s/g, ' '));

/**
 * Gives each character's glyph, from the language's own family if it has one. Shaping
 * whole texts is slow without a JIT, and gains nothing, since pdf-lib does not kern.
 */
const embedWeight = async (
  pdf: PDFDocument,
  readFont: Device['readFont'],
  printout: Printout,
  weight: 'Regular' | 'Bold',
) => {
  const wanted = new Set(charactersOf(UNKNOWN + JSON.stringify(printout)));
  const fonts = new Map<string, PDFFont>();
  const families =
    printout.language === 'ja' ? [JAPANESE, LATIN] : [LATIN, JAPANESE];
  for (const family of families) {
    if ([...wanted].some(character => !fonts.has(character))) {
      await pause();
      const bytes = await readFont(`${family}-${weight}`);
      const font = await pdf.embedFont(bytes, {
        subset: true,
        // Six capitals and a plus mark a font as a subset.
        customName: `SUBSET+${family}-${weight}`,
      });
      for (const codePoint of font.getCharacterSet()) {
        const character = String.fromCodePoint(codePoint);
        fonts.set(character, fonts.get(character) ?? font);
      }
    }
  }

  const glyphs = new Map<string, Glyph>();
  const shape = (character: string): Glyph => {
    const font = fonts.get(character);
    const glyph = font
      ? {
          font,
          code: font.encodeText(character).asString(),
          width: font.widthOfTextAtSize(character, 1),
        }
      : shape(UNKNOWN);
    glyphs.set(character, glyph);
    return glyph;
  };
  return (character: string) => glyphs.get(character) ?? shape(character);
};

export const embedTypeface = async (
  pdf: PDFDocument,
  readFont: Device['readFont'],
  printout: Printout,
) => {
  pdf.registerFontkit({create});
  const regular = await embedWeight(pdf, readFont, printout, 'Regular');
  const bold = await embedWeight(pdf, readFont, printout, 'Bold');
  const glyphsOf = (text: string, {isBold}: Style) =>
    charactersOf(text).map(isBold ? bold : regular);
  const widthOf = (text: string, style: Style) =>
    glyphsOf(text, style).reduce((sum, {width}) => sum + width, 0) * style.size;
  return {glyphsOf, widthOf};
};

export type Typeface = Awaited<ReturnType<typeof embedTypeface>>;
