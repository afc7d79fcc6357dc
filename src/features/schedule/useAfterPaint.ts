import { useEffect, useState } from 'react';

import { useApp } from '../../hooks/useApp';
import type { Work } from '../../lib/async/work';

/** Long enough for the frame that is being drawn to reach the screen. */
const PAINT_MS = 30;

function* whileWanted<Result>(work: Work<Result>, isWanted: () => boolean): Work<Result | undefined> {
  let step = work.next();
  while (!step.done) {
    yield;
    if (!isWanted()) return undefined;
    step = work.next();
  }
  return step.value;
}

/**
 * The result of a pass over the whole voyage, which runs in slices once the screen has been drawn. The last result stays
 * until the next is ready. Memoise `begin`: a new one stops the old work and starts again.
 */
export function useAfterPaint<Result>(begin: () => Work<Result>): Result | undefined {
  const { lifecycle, services } = useApp();
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    let wanted = true;
    const cancel = services.clock.after(PAINT_MS, () => {
      const work = lifecycle.pace(whileWanted(begin(), () => wanted));
      lifecycle.spawn(work.then((value) => wanted && setResult(value)));
    });
    return () => {
      wanted = false;
      cancel();
    };
  }, [begin, lifecycle, services]);
  return result;
}
