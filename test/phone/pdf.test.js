import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {PDFDocument} from '@cantoo/pdf-lib';
import {writePdf} from '../../services/pdf/write';

const readFont = async family =>
  new Uint8Array(
    await readFile(join(__dirname, `../../assets/fonts/${family}.otf`)),
  );

test('a PDF is written without the TextDecoder and crypto that Hermes lacks', async () => {
  const section = {
    kind: 'slates',
    title: 'Épave',
    panels: [{title: '沈船'}],
    footer: [],
  };
  const base64 = await writePdf(
    {title: '沈船', language: 'fr', paper: 'Letter', sections: [section]},
    readFont,
  );
  const pdf = await PDFDocument.load(base64);
  expect(pdf.getTitle()).toBe('沈船');
  expect(pdf.getPages().map(page => page.getSize())).toEqual([
    {width: 612, height: 792},
  ]);
});
