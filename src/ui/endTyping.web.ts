import { Keyboard } from 'react-native';

/** While the caret is in an inert part of the page, Chromium searches all of that part for its place, in every frame. */
export function endTyping() {
  Keyboard.dismiss();
  getSelection()?.removeAllRanges();
}
