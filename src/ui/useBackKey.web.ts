import { useEffect, useEffectEvent } from 'react';

const listeners: object[] = [];

/** Takes the Escape key while the component is mounted. The last one mounted wins. */
export function useBackKey(onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const listener = (event: KeyboardEvent) => {
      if (event.key === 'Escape' && listeners.at(-1) === listener) back();
    };
    listeners.push(listener);
    document.addEventListener('keyup', listener);
    return () => {
      listeners.splice(listeners.indexOf(listener), 1);
      document.removeEventListener('keyup', listener);
    };
  }, []);
}
