import {PixelRatio, Platform} from 'react-native';
import {type CaptureOptions, captureRef} from 'react-native-view-shot';
import type {Capture} from '../device';

/** Past this, iOS's usual way of drawing a view gives a blank, and succeeds. */
const IOS_TEXTURE_LIMIT_PX = 8192;

const sizing = (widthPx: number, heightPx: number): CaptureOptions => {
  if (Platform.OS === 'android') {
    return {width: widthPx, height: heightPx};
  }
  if (Math.max(widthPx, heightPx) > IOS_TEXTURE_LIMIT_PX) {
    // This way has no limit but cannot scale: a size would crop or pad the
    // view, so the picture keeps the screen's own resolution.
    return {useRenderInContext: true};
  }
  // iOS takes points, and multiplies them by the screen's scale.
  const scale = PixelRatio.get();
  return {width: widthPx / scale, height: heightPx / scale};
};

export const capture: Capture = (view, {widthPx, heightPx}) =>
  captureRef(view, {
    format: 'png',
    result: 'base64',
    ...sizing(widthPx, heightPx),
  });
