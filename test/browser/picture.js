export const pngSize = bytes => ({
  width: bytes.readUInt32BE(16),
  height: bytes.readUInt32BE(20),
});

/** The card's texts that lie outside the picture, or where it has no ink. */
export const missingText = (card, bytes) =>
  card.evaluate(async (element, base64) => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const pixels = new OffscreenCanvas(image.width, image.height).getContext(
      '2d',
      {willReadFrequently: true},
    );
    pixels.drawImage(image, 0, 0);
    const origin = element.getBoundingClientRect();
    const scale = image.width / origin.width;

    const found = {blank: [], cutOff: []};
    const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const range = new Range();
      range.selectNode(texts.currentNode);
      const box = range.getBoundingClientRect();
      const [x, y, width, height] = [
        box.x - origin.x,
        box.y - origin.y,
        box.width,
        box.height,
      ].map(each => each * scale);
      const reds = pixels
        .getImageData(x, y, width, height)
        .data.filter((_, index) => index % 4 === 0);
      if (x < 0 || x + width > image.width || y + height > image.height) {
        found.cutOff.push(String(range));
      } else if (new Set(reds).size < 2) {
        found.blank.push(String(range));
      }
    }
    return found;
  }, bytes.toString('base64'));
