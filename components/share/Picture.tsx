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

const WIDTH = 432;
const WIDTH_PX = 1080;

export interface Capturable {
  /** A PNG in base64. */
  capture(): Promise<string>;
}

/**
 * Gives the same image on every phone, whatever its width, theme and text size.
 * A narrower screen shows it scaled down.
 */
export const Picture = ({
  ref,
  children,
}: PropsWithChildren<{ref: Ref<Capturable>}>) => {
  const {language} = useLocale();
  const {device} = useServices();
  const view = useRef<View>(null);
  const [scale, setScale] = useState(1);
  const [height, setHeight] = useState(0);
  useImperativeHandle(ref, () => ({
    capture: () =>
      device.capture(view.current!, {
        widthPx: WIDTH_PX,
        heightPx: Math.round((height * WIDTH_PX) / WIDTH),
      }),
  }));

  return (
    <View
      style={styles.window}
      onLayout={({nativeEvent: {layout}}) =>
        setScale(Math.min(1, layout.width / WIDTH))
      }>
      <View
        style={{
          transform: [{scale}],
          marginVertical: (height * (scale - 1)) / 2,
        }}>
        <View
          ref={view}
          testID="card"
          collapsable={false}
          style={styles.picture}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}>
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
  picture: {width: WIDTH, backgroundColor: PALETTES.light.page},
});
