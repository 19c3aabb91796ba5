const lightColors = {
  screenBackground: '#F4F1EA',
  cardBackground: '#FFFFFF',
  controlBackground: '#EAE6DC',
  border: '#D5D0C4',
  primaryText: '#171B1E',
  secondaryText: '#565E63',
  accent: '#28626A',
  onAccent: '#FFFFFF',
  danger: '#A3361F',
  statusOverdue: '#A3361F',
  statusDueSoon: '#7D5200',
  statusNotStarted: '#565E63',
  statusOk: '#38633F',
  switchTrack: '#8A9094',
  switchThumb: '#FFFFFF',
  scrim: '#0D1012A6',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  screenBackground: '#0D1012',
  cardBackground: '#171B1E',
  controlBackground: '#22272B',
  border: '#363D42',
  primaryText: '#F6F3EC',
  secondaryText: '#A5ABAE',
  accent: '#7FB0B5',
  onAccent: '#0D1012',
  danger: '#EE8F7A',
  statusOverdue: '#EE8F7A',
  statusDueSoon: '#E0B163',
  statusNotStarted: '#A5ABAE',
  statusOk: '#9DBB9F',
  switchTrack: '#646C71',
  switchThumb: '#F6F3EC',
  scrim: '#000000B3',
};

export const FONT_FAMILIES = {
  regular: 'Barlow_400Regular',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
};

const typography = {
  screenTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 40 },
  figure: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 20, lineHeight: 26 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 21 },
  detailStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 18 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;

const tokens = {
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { control: 12, card: 16, sheet: 24, pill: 999 },
  sizes: { touchTarget: 44, input: 48, button: 52 },
  opacity: { pressed: 0.6, disabled: 0.45 },
};

type Colors = Record<ColorName, string>;

/** Returns each color at 14% opacity, the background for text of that color. */
function createTints(colors: Colors): Colors {
  const entries = Object.entries(colors).map(([name, color]) => [name, `${color.slice(0, 7)}24`]);
  return Object.fromEntries(entries);
}

export const themes = {
  light: { ...tokens, colors: lightColors, tints: createTints(lightColors) },
  dark: { ...tokens, colors: darkColors, tints: createTints(darkColors) },
};

/** Text scales with the system setting up to this factor, for which every layout is designed. */
export const MAX_FONT_SCALE = 2;
