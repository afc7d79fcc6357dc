import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type EffectCallback } from 'react';
import { useStore } from 'zustand';

import { useApp } from './useApp';

/**
 * Runs a memoised effect while its screen is the one shown and the app is in front. Asking `useIsFocused` instead would
 * redraw the screen that is left and the one that is opened, at each tap on a tab.
 */
export function useWhileInView(effect: EffectCallback): void {
  const inFront = useStore(useApp().lifecycle.state, (state) => state.inFront);
  useFocusEffect(useCallback(() => (inFront ? effect() : undefined), [inFront, effect]));
}
