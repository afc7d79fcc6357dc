import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet, type TextStyle } from 'react-native';

import { textMetrics } from './textMetrics';

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

/** `maxScale` caps the user's text size for type that is large already. */
function face(font: keyof typeof fontFiles, size: number, line: number, maxScale: number, more?: TextStyle) {
  return { maxScale, ...StyleSheet.create({ style: { ...textMetrics(font, size, line, maxScale), ...more } }) };
}

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const faces = {
  title: face('Inter_700Bold', 28, 34, 1.2),
  longTitle: face('Inter_700Bold', 20, 25, 1.2),
  sheetTitle: face('Inter_800ExtraBold', 22, 28, 1.4),
  heading: face('Inter_700Bold', 18, 24, 1.7),
  button: face('Inter_600SemiBold', 16, 22, 2),
  input: face('Inter_400Regular', 16, 22, 2),
  body: face('Inter_400Regular', 15, 22, 2),
  /** A toast cannot be scrolled, so all of it has to fit the screen. */
  toast: face('Inter_400Regular', 15, 22, 1.4),
  strong: face('Inter_600SemiBold', 15, 22, 2),
  /** For times and positions. It is not for names, since tabular type widens a hyphen too. */
  figures: face('Inter_600SemiBold', 15, 22, 2, tabular),
  caption: face('Inter_400Regular', 13, 18, 2),
  badge: face('Inter_700Bold', 12, 16, 2),
  overline: face('Inter_700Bold', 12, 16, 2, { textTransform: 'uppercase', letterSpacing: 0.6 }),
  /** For bars that stay in view, which would otherwise leave no room for the list beside them. */
  bar: face('Inter_600SemiBold', 15, 22, 1.25),
  barCaption: face('Inter_400Regular', 13, 18, 1.25),
  /** For tab labels and grid cells, whose room cannot grow. */
  tiny: face('Inter_600SemiBold', 11, 14, 1.1),
  readout: face('Inter_800ExtraBold', 28, 34, 1.3, tabular),
  hero: face('Inter_800ExtraBold', 56, 64, 1, tabular),
};
export type FaceName = keyof typeof faces;
