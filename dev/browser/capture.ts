import type {Capture} from '../../services/device';

const FONTS = import.meta.glob<string>('../../assets/fonts/*.otf', {
  query: '?inline',
  import: 'default',
});

/** An `<svg>` is drawn as an image of its own, which cannot see the page's fonts. */
const embedFonts = async (svg: SVGElement) => {
  const texts = [...svg.querySelectorAll('text')];
  for (const family of new Set(
    texts.map(text => getComputedStyle(text).fontFamily),
  )) {
    const dataUri = await FONTS[`../../assets/fonts/${family}.otf`]();
    const style = document.createElementNS(svg.namespaceURI, 'style');
    style.textContent = `@font-face{font-family:${family};src:url(${dataUri})}`;
    svg.append(style);
  }
};

export const capture: Capture = async (view, {widthPx}) => {
  // react-native-web's views are DOM elements.
  const element = view as unknown as HTMLElement;
  const {default: html2canvas} = await import('html2canvas-pro');
  const canvas = await html2canvas(element, {
    scale: widthPx / element.offsetWidth,
    logging: false,
    onclone: async (_, copy) => {
      // A phone draws the view alone, however its parents scale it.
      for (let up = copy.parentElement; up; up = up.parentElement) {
        up.style.transform = 'none';
      }
      await Promise.all([...copy.querySelectorAll('svg')].map(embedFonts));
    },
  });
  return canvas.toDataURL('image/png').split(',')[1];
};
