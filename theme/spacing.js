export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADII = { tile: 12, card: 16, panel: 24, round: 999 };

export const SCREEN_MARGIN = 20;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 56;
