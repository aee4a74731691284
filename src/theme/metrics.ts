export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 28, full: 999 } as const;

export const MIN_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 800;
export const MAX_SHEET_WIDTH = 560;
