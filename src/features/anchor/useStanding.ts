import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { type Standing, standingOf } from '../../lib/anchor/standing';
import type { AnchorWatch } from '../../lib/anchor/watch';
import { SECOND_MS } from '../../lib/time/spans';
import type { Tone } from '../../theme/palettes';

const TONES: Record<Standing, Tone> = {
  dragging: 'danger',
  lost: 'danger',
  waiting: 'caution',
  doubtful: 'caution',
  holding: 'good',
};

/** A watch that may not wake anybody is never shown in green. */
export function useStanding(watch: AnchorWatch) {
  const now = useNow(SECOND_MS, watch);
  const limited = useStore(useApp().anchor.checks.state, ({ gaps }) => (gaps ?? []).length > 0);
  const standing = standingOf(watch, now);
  return { now, standing, limited, tone: standing === 'holding' && limited ? 'caution' : TONES[standing] };
}
