import type { Tone } from '../../theme/palettes';

export type Toaster = { show(tone: Tone, text: string): void };
