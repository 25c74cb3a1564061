import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {PixelRatio, View} from 'react-native';
import {phone} from '../../services/phone';
import {screenshots} from './native';

const captureCard = ({height, screenScale}) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(screenScale);
  screenshots.viewPoints = {width: 360, height};
  const card = createRef();
  render(<View ref={card} collapsable={false} />);
  return phone.capture(card.current, {widthPx: 1080, heightPx: height * 3});
};

test('gives a PNG in base64', async () => {
  const png = await captureCard({height: 640, screenScale: 3});
  expect(Buffer.from(png, 'base64').toString('latin1', 1, 4)).toBe('PNG');
});

describe.each([2, 3])('on a screen of scale %d', screenScale => {
  test.each([641, 2500])(
    'a card of %d points has the pixels asked for',
    async height => {
      await captureCard({height, screenScale});
      expect(screenshots.taken).toEqual([
        {widthPx: 1080, heightPx: height * 3, showsWholeView: true},
      ]);
    },
  );

  test('a card too tall for a texture is neither blank nor cut', async () => {
    await captureCard({height: 2800, screenScale});
    expect(screenshots.taken).toMatchObject([{showsWholeView: true}]);
  });
});

test('rejects when the view cannot be drawn', async () => {
  screenshots.fails = true;
  await expect(captureCard({height: 640, screenScale: 3})).rejects.toThrow(
    'No view found',
  );
});
