import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** A browser would go on laying out and painting hidden tabs behind the one shown. This keeps their scroll position. */
export function TabScene({ children }: { children: ReactNode }) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ position: 'absolute', inset: 0, display: 'flex', contentVisibility }}>{children}</div>;
}
