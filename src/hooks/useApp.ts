import { createContext, useContext } from 'react';

import type { App } from '../store/app';

export const AppScope = createContext<App | null>(null);

/** The stores and services. Subscribe with zustand's `useStore(app.subject.state, selector)`. */
export function useApp(): App {
  const app = useContext(AppScope);
  if (!app) throw new Error('No app is in scope');
  return app;
}
