import type { TextStyle } from 'react-native';

const DEFAULT_ROOT_PX = 16;
const userScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX;

/** Follows the browser's font size setting, as a phone follows its own. */
export function textMetrics(font: string, size: number, line: number, maxScale: number): TextStyle {
  const scale = Math.min(userScale, maxScale);
  return { fontFamily: `${font}, system-ui, sans-serif`, fontSize: size * scale, lineHeight: line * scale };
}

export const useTextScale = () => userScale;
