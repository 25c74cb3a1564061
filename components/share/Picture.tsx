import {
  type PropsWithChildren,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../state/services';
import {PALETTES} from '../../stylesheets/colors';
import {ThemeContext, themeOf} from '../../stylesheets/theme';
import {useLocale} from '../generic/locale';
import {TextScale} from '../generic/Text';

const NARROWEST = 432;
const WIDEST = 720;
const WIDTH_PX = 1080;

export interface Capturable {
  /** A PNG in base64. */
  capture(): Promise<string>;
}

interface Props {
  ref: Ref<Capturable>;
  /** A picture that would be taller is laid out wider, so in smaller type. */
  maxHeightPx?: number;
}

/**
 * Gives the same image on every phone, whatever its width, theme and text size.
 * A narrower screen shows it scaled down.
 */
export const Picture = ({
  ref,
  maxHeightPx = Infinity,
  children,
}: PropsWithChildren<Props>) => {
  const {language} = useLocale();
  const {device} = useServices();
  const view = useRef<View>(null);
  const [screenWidth, setScreenWidth] = useState(NARROWEST);
  const [width, setWidth] = useState(NARROWEST);
  const [height, setHeight] = useState(0);
  useImperativeHandle(ref, () => ({
    capture: () =>
      device.capture(view.current!, {
        widthPx: WIDTH_PX,
        heightPx: Math.round((height * WIDTH_PX) / width),
      }),
  }));
  const fit = (measured: number) => {
    const needed = Math.ceil((measured * WIDTH_PX) / maxHeightPx);
    setHeight(measured);
    setWidth(Math.min(WIDEST, Math.max(width, needed)));
  };
  const scale = Math.min(1, screenWidth / width);

  return (
    <View
      style={styles.window}
      onLayout={event => setScreenWidth(event.nativeEvent.layout.width)}>
      <View
        style={{
          transform: [{scale}],
          marginVertical: (height * (scale - 1)) / 2,
        }}>
        <View
          ref={view}
          testID="card"
          collapsable={false}
          style={[styles.picture, {width}]}
          onLayout={event => fit(event.nativeEvent.layout.height)}>
          <ThemeContext value={themeOf('light', language)}>
            <TextScale value={1}>{children}</TextScale>
          </ThemeContext>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  window: {alignItems: 'center', overflow: 'hidden'},
  picture: {backgroundColor: PALETTES.light.page},
});
