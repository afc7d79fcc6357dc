export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { control: 12, card: 16, sheet: 20, pill: 999 } as const;
export const TOUCH_DP = 48;
export const widthDp = { cramped: 240, medium: 600, wide: 840, content: 960, sheet: 560 } as const;
export const PRESSED_OPACITY = 0.65;
