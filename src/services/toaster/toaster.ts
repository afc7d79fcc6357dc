import Toast from 'react-native-toast-message';

import type { Toaster } from './types';

const LEAST_MS = 3500;
const READING_MS_A_LETTER = 60;

export function createToaster(): Toaster {
  return {
    show(tone, text) {
      const visibilityTime = Math.max(LEAST_MS, text.length * READING_MS_A_LETTER);
      Toast.show({ type: 'status', text1: text, props: { tone }, visibilityTime });
    },
  };
}
