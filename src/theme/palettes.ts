const light = {
  page: '#f5f7fb',
  card: '#ffffff',
  outline: '#d9e2ec',
  text: '#102a43',
  quiet: '#486581',
  accent: '#0073ad',
  onAccent: '#ffffff',
  accentFill: '#eaf5fc',
  good: '#0d7a4a',
  goodFill: '#e6f4ed',
  caution: '#8a4b08',
  cautionFill: '#fff4e6',
  danger: '#ba1b1b',
  dangerFill: '#fde8e8',
  /** Shades the hours of darkness. */
  night: '#ecf0fa',
  /** The full-screen alarm, and the text on it. */
  alarm: '#b00f0f',
  onAlarm: '#ffffff',
  sea: '#d3e7f2',
  land: '#f3eedf',
  scrim: '#0b162299',
};

export type Palette = typeof light;
export type ColourName = keyof Palette;

const dark: Palette = {
  page: '#0b1622',
  card: '#152536',
  outline: '#2d3f52',
  text: '#f0f4f8',
  quiet: '#bcccdc',
  accent: '#4dabf7',
  onAccent: '#0b1622',
  accentFill: '#14334f',
  good: '#51cf66',
  goodFill: '#1a3d24',
  caution: '#ffe8cc',
  cautionFill: '#3d2e14',
  danger: '#ff6b6b',
  dangerFill: '#3d1515',
  night: '#070d1c',
  alarm: '#b00f0f',
  onAlarm: '#ffffff',
  sea: '#0d1d2e',
  land: '#2a3b4d',
  scrim: '#000000a6',
};

/** For night vision. Good and danger are one colour here, so a status always carries an icon or a word too. */
const red: Palette = {
  page: '#1a0000',
  card: '#2a0808',
  outline: '#5c2020',
  text: '#ff9999',
  quiet: '#cc6666',
  accent: '#ff4444',
  onAccent: '#1a0000',
  accentFill: '#380606',
  good: '#ff6666',
  goodFill: '#2a1010',
  caution: '#ffaaaa',
  cautionFill: '#2a1010',
  danger: '#ff6666',
  dangerFill: '#3a0000',
  night: '#0d0000',
  alarm: '#7a0000',
  onAlarm: '#ffaaaa',
  sea: '#120000',
  land: '#3d1010',
  scrim: '#000000b3',
};

export const palettes = { light, dark, red };
export type ThemeName = keyof typeof palettes;

/** A status: its colour, and the fill behind it. */
export const tones = {
  info: { ink: 'accent', fill: 'accentFill' },
  good: { ink: 'good', fill: 'goodFill' },
  caution: { ink: 'caution', fill: 'cautionFill' },
  danger: { ink: 'danger', fill: 'dangerFill' },
  quiet: { ink: 'quiet', fill: 'page' },
} as const satisfies Record<string, { ink: ColourName; fill: ColourName }>;
export type Tone = keyof typeof tones;
