export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { thumbnail: 12, field: 14, tile: 16, card: 24, sheet: 28, full: 999 };

export const durationsMs = { instant: 120, imageFade: 150, fast: 180, normal: 240, slow: 380 };

export const MINIMUM_TARGET_SIZE = 44;
export const FIELD_HEIGHT = 52;
export const HEADER_HEIGHT = 60;
export const TAB_BAR_HEIGHT = 64;
