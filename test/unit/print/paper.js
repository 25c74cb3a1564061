import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {onDayOf} from '../../../components/print/contents';
import {printoutOf} from '../../../components/print/printout';
import {createFormat} from '../../../format';
import {writePdf} from '../../../services/pdf/write';
import {i18n} from '../../../translation';
import {finish} from '../../support/planning';

// unpdf loads an ES module, which Node's own require allows and Jest's does not.
const {createRequire} = process.getBuiltinModule('node:module');
const {getDocumentProxy} = createRequire(__filename)('unpdf');

const readFont = async family =>
  new Uint8Array(
    await readFile(join(__dirname, `../../../assets/fonts/${family}.otf`)),
  );

export const localeOf = (language = 'en', units = 'metric') => {
  const t = i18n.getFixedT(language);
  return {
    t,
    language,
    gasNames: {air: t('gas.air'), oxygen: t('gas.oxygen')},
    f: createFormat(language, units, t('units', {returnObjects: true})),
  };
};

/** The PDF of the first dive's day. */
export const printed = async (
  tripDives,
  divers,
  {locale = localeOf(), paper = 'A4', ...request} = {},
) => {
  const printout = finish(
    printoutOf(locale, divers, {
      tripDives,
      chosen: onDayOf(tripDives, tripDives[0].startMin),
      diverId: null,
      range: 'runTimes',
      hasFills: true,
      ...request,
    }),
  );
  return Buffer.from(await writePdf({...printout, paper}, readFont), 'base64');
};

/** Each page's size, its text in the order drawn, and the box of each piece of text. */
export const readBack = async bytes => {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  while (pages.length < pdf.numPages) {
    const page = await pdf.getPage(pages.length + 1);
    const {items} = await page.getTextContent();
    const boxes = items
      .filter(item => item.str.trim())
      .map(({str, transform: [, , , , x, y], width, height}) => ({
        text: str.trim(),
        left: x,
        right: x + width,
        bottom: y,
        top: y + 0.8 * height,
      }));
    pages.push({
      size: page.view.slice(2).map(Math.round),
      text: boxes.map(box => box.text).join(' '),
      boxes,
    });
  }
  return pages;
};
