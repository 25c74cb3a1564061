import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {type Colors, HEAT_SHADES, PALETTES} from './colors';

// A family is named after its file, which is also its PostScript name: Android
// finds fonts by the first and iOS by the second.
const FONTS = {
  latin: {
    regular: 'Inter-Regular',
    medium: 'Inter-SemiBold',
    bold: 'Inter-Bold',
  },
  japanese: {
    regular: 'MPLUS1-Regular',
    medium: 'MPLUS1-Bold',
    bold: 'MPLUS1-Bold',
  },
};

/** For SVG text, which iOS draws regular unless the weight is named too. */
export const svgFont = (fontFamily: string) => ({
  fontFamily,
  fontWeight: {Regular: '400', SemiBold: '600', Bold: '700'}[
    fontFamily.split('-')[1]
  ],
});

export interface Theme {
  colors: Colors;
  heat: typeof HEAT_SHADES.light;
  fonts: typeof FONTS.latin;
}

const themes = new Map<string, Theme>();

/** The same arguments give the same object, so styles are built once for each. */
export const themeOf = (
  palette: keyof typeof PALETTES,
  language: string,
): Theme => {
  const script = language === 'ja' ? 'japanese' : 'latin';
  const key = [palette, script].join();
  const theme = themes.get(key) ?? {
    colors: PALETTES[palette],
    heat: HEAT_SHADES[palette],
    fonts: FONTS[script],
  };
  themes.set(key, theme);
  return theme;
};

export const ThemeContext = createContext(themeOf('light', 'en'));

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook for a style sheet that depends on the theme. */
export const themedStyles = <T extends StyleSheet.NamedStyles<T>>(
  describe: (colors: Colors, fonts: Theme['fonts']) => T,
) => {
  const sheets = new Map<Theme, T>();
  return function useStyles(): T {
    const theme = useTheme();
    let sheet = sheets.get(theme);
    if (!sheet) {
      sheet = StyleSheet.create(describe(theme.colors, theme.fonts));
      sheets.set(theme, sheet);
    }
    return sheet;
  };
};
