import { startTransition, useCallback, useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { useWhileInView } from '../../hooks/useWhileInView';

/**
 * Reads from the log while its screen is in view, and again after each change. `read` must be memoised.
 * The value is undefined at first, and null if storage failed. The old one stays until the next is there.
 */
export function useLogReading<Value>(read: () => Promise<Value | null>) {
  const { logbook, lifecycle } = useApp();
  const [value, setValue] = useState<Value | null>();

  useWhileInView(
    useCallback(() => {
      let newest = 0;
      async function readAgain() {
        const turn = ++newest;
        const found = await read();
        if (turn === newest) startTransition(() => setValue(found));
      }
      lifecycle.spawn(readAgain());
      const unsubscribe = logbook.state.subscribe(() => lifecycle.spawn(readAgain()));
      return () => {
        newest++;
        unsubscribe();
      };
    }, [lifecycle, logbook, read]),
  );

  return { value, retry: () => read().then(setValue) };
}
