/** Returns a #rrggbb colour at the given opacity, from 0 to 1. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const TONAL_OPACITY = 0.12;

const darkBase = {
  background: '#141118',
  surface: '#1d1a23',
  raised: '#2a2631',
  text: '#f2f0f5',
  muted: '#b0abba',
  divider: '#ffffff14',
  inputBorder: '#756e81',
  primary: '#8860cd',
  primaryPressed: '#6c3cbe',
  accent: '#a981ef',
  success: '#4ade80',
  warning: '#fbbf24',
  error: '#f87171',
  onFill: '#141118',
  coin: '#e8c766',
};

const lightBase: typeof darkBase = {
  background: '#f4f2f8',
  surface: '#ffffff',
  raised: '#e9e5f0',
  text: '#1a1622',
  muted: '#696374',
  divider: '#dfdbe6',
  inputBorder: '#837d8c',
  primary: '#693bba',
  primaryPressed: '#532f93',
  accent: '#5527a5',
  success: '#137333',
  warning: '#a14e06',
  error: '#c62828',
  onFill: '#ffffff',
  coin: '#8c6d1f',
};

const createPalette = (base: typeof darkBase) => ({
  ...base,
  accentTonal: withOpacity(base.accent, TONAL_OPACITY),
  successTonal: withOpacity(base.success, TONAL_OPACITY),
  warningTonal: withOpacity(base.warning, TONAL_OPACITY),
  errorTonal: withOpacity(base.error, TONAL_OPACITY),
  coinTonal: withOpacity(base.coin, TONAL_OPACITY),
  tabHighlight: withOpacity(base.accent, 0.24),
  onPrimary: '#ffffff',
  /** Behind a sheet or a dialog. */
  backdrop: withOpacity('#000000', 0.66),
  /** Under text and buttons that lie on artwork. */
  scrim: withOpacity(darkBase.background, 0.7),
  artworkTint: withOpacity('#341070', 0.68),
  qrForeground: '#000000',
  qrBackground: '#ffffff',
  coinFace: darkBase.coin,
  coinEngraving: '#6f5414',
  chartSecondary: '#ffab6b',
});

export const palettes = { dark: createPalette(darkBase), light: createPalette(lightBase) };

export const brandGradient = ['#7443cc', '#43208c', '#2b1660'] as const;

export type Palette = typeof palettes.dark;
export type ColorName = keyof Palette;
export type ThemeName = keyof typeof palettes;
