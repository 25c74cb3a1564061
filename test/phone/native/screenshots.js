import {PixelRatio} from 'react-native';
import {isIos, nativeError, standIn} from './stand-in';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

const picture = ({width, height, useRenderInContext}) => {
  const view = screenshots.viewPoints;
  const scale = PixelRatio.get();
  const unit = isIos ? scale : 1;
  const widthPx = Math.round(width ? width * unit : view.width * scale);
  const heightPx = Math.round(height ? height * unit : view.height * scale);
  const isWholeOnIos = useRenderInContext
    ? widthPx === view.width * scale && heightPx === view.height * scale
    : heightPx <= 8192;
  return {widthPx, heightPx, showsWholeView: !isIos || isWholeOnIos};
};

const RNViewShot = {
  async captureRef(tag, options) {
    if (screenshots.fails) {
      throw nativeError(
        isIos ? 'EUNSPECIFIED' : 'E_UNABLE_TO_SNAPSHOT',
        `No view found with reactTag: ${tag}`,
      );
    }
    screenshots.taken.push(picture(options));
    return options.result === 'base64'
      ? PNG_SIGNATURE.toString('base64')
      : '/tmp/capture.png';
  },
};

export const screenshots = standIn(
  () => ({
    /** The size at which the captured view is laid out. */
    viewPoints: {width: 360, height: 640},
    fails: false,
    /** Each `{widthPx, heightPx, showsWholeView}`. Nothing is drawn. */
    taken: [],
  }),
  {RNViewShot},
);
