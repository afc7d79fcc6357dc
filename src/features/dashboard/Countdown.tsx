import { useEffect } from 'react';

import { useNow } from '../../hooks/useNow';
import { durationText } from '../../i18n/timeWords';
import { DAY_MS, SECOND_MS } from '../../lib/time/spans';
import { Txt } from '../../ui/Txt';

/** The only thing that redraws each second. It shows what the clock says, and keeps no count of its own. */
export function Countdown({ until, onReached }: { until: number; onReached: () => void }) {
  const leftMs = Math.max(0, Math.ceil((until - useNow(SECOND_MS, until)) / SECOND_MS) * SECOND_MS);
  const reached = leftMs === 0;
  useEffect(() => void (reached && onReached()), [reached, onReached]);
  return (
    <Txt face="hero" role="timer" center numberOfLines={1} adjustsFontSizeToFit>
      {leftMs < DAY_MS ? new Date(leftMs).toISOString().slice(11, 19).replace(/^0/, '') : durationText(leftMs)}
    </Txt>
  );
}
