export const BRAND = '#3fb9f2';

/** Every text colour keeps 4.5:1 on `page` and on `badge`. */
const light = {
  page: '#ffffff',
  sheet: '#ffffff',
  badge: '#eaf3f7',
  hairline: '#cdd6db',
  outline: '#8497a1',
  grid: '#e1e6e9',
  scrim: '#00000080',
  brand: BRAND,
  onBrand: '#06293a',
  logo: '#ffffff',
  text: '#101a20',
  muted: '#59666e',
  label: '#0a6e9f',
  danger: '#c42420',
  caution: '#8a5a00',
  good: '#0c7838',
  oxygen: '#7a35c9',
  profileTop: '#ebf6fb',
  profileBottom: '#88cee8',
  onProfile: '#06293a',
  // The empty part of a gauge that is filled with the tone of the same name.
  labelTrack: '#b5d3e2',
  goodTrack: '#b6d7c3',
  oxygenTrack: '#d7c2ef',
  dangerTrack: '#f0c4c3',
  nitrogen: '#1a94d1',
  helium: '#7a35c9',
};

export type Colors = typeof light;
export type Tone = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#090909',
  sheet: '#111618',
  badge: '#16242b',
  hairline: '#2e373c',
  outline: '#5d6d76',
  grid: '#22282b',
  scrim: '#000000b3',
  text: '#f2f5f7',
  muted: '#a0acb3',
  label: BRAND,
  danger: '#ff7b70',
  caution: '#f2b84b',
  good: '#4fd58a',
  oxygen: '#c39bff',
  profileTop: '#10232d',
  profileBottom: '#1a6486',
  onProfile: '#ffffff',
  labelTrack: '#193e4f',
  goodTrack: '#1e4630',
  oxygenTrack: '#413553',
  dangerTrack: '#532b28',
  nitrogen: BRAND,
  helium: '#c39bff',
};

export const PALETTES = {light, dark};

/** The heat map's shades, each from near balance to the strongest. */
export const HEAT_SHADES = {
  light: {
    onGassing: [
      '#e6f4fb',
      '#c2e5f6',
      '#93d2f0',
      '#5bb9e6',
      '#2497cf',
      '#0a6e9f',
    ],
    offGassing: [
      '#fdf3dc',
      '#fde2a7',
      '#fcc765',
      '#f9a331',
      '#ee7718',
      '#d84a16',
      '#a81d18',
    ],
  },
  dark: {
    onGassing: ['#10222b', '#163a4d', '#1d5875', '#26789f', '#3299ca', BRAND],
    offGassing: [
      '#241c0e',
      '#4d370f',
      '#7d520d',
      '#b06f0b',
      '#e58a10',
      '#ff6f1f',
      '#ff4430',
    ],
  },
};
