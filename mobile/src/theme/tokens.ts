/** The same in light and dark. White text reads on each fill at 7:1 or better. */
const FILLS = {
  brandFill: '#0c6173',
  dangerFill: '#b30f0f',
  successFill: '#096547',
  warningFill: '#7b4f05',
  offlineFill: '#a92800',
  staleFill: '#4b5a70',
  white: '#ffffff',
  black: '#000000',
};

const light = {
  ...FILLS,
  page: '#f8fafc',
  card: '#ffffff',
  sunken: '#eef2f6',
  line: '#e2e8f0',
  edge: '#7c8ca3',
  ink: '#1e293b',
  muted: '#4b5a70',
  brand: '#0c6173',
  brandSoft: '#e0f9ff',
  danger: '#b30f0f',
  dangerSoft: '#fee2e2',
  success: '#096547',
  successSoft: '#d1fae5',
  warning: '#7b4f05',
  warningSoft: '#fef3c7',
};

export type Palette = typeof light;
export type ColorToken = keyof Palette;

const dark: Palette = {
  ...FILLS,
  page: '#0f172a',
  card: '#1e293b',
  sunken: '#2a374c',
  line: '#334155',
  edge: '#718199',
  ink: '#f1f5f9',
  muted: '#a9b6c8',
  brand: '#19c3e6',
  brandSoft: '#0c3644',
  danger: '#fca5a5',
  dangerSoft: '#4a1519',
  success: '#5ee0ae',
  successSoft: '#0b3a2e',
  warning: '#fcd34d',
  warningSoft: '#40300b',
};

/** Each token is also a class colour: `brandSoft` gives `bg-brand-soft`. */
export const PALETTES = { light, dark };

export const GRADIENT = ['#11769e', '#126ecc', '#4b60e7'] as const;

export const FONTS = { regular: 'Inter_400Regular', bold: 'Inter_700Bold' };

/** The room that scrolling content leaves at its end for the floating help button. */
export const HELP_CLEARANCE = 156;

/** From this width up, which the `md:` classes share, pages have columns and sheets are centred. */
export const TABLET_WIDTH = 768;

/** From this width up, which the `lg:` classes share, a course's tabs stand at the side. */
export const DESKTOP_WIDTH = 1024;

/** How far text grows in what never scrolls away, so that large text leaves room for the page. */
export const BAR_TEXT_GROWTH = 1.4;

/** Labels on the map grow only so far as their neighbours leave room. */
export const PIN_TEXT_GROWTH = 1.2;
