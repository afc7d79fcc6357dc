import { useWindowDimensions, type TextStyle } from 'react-native';

/** The phone applies the user's text size itself. */
export function textMetrics(fontFamily: string, fontSize: number, lineHeight: number, _maxScale: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const useTextScale = () => useWindowDimensions().fontScale;
