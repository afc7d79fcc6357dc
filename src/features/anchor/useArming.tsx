import { useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { isOutside } from '../../lib/anchor/evidence';
import { radiusAround } from '../../lib/anchor/radius';
import { metresBetween } from '../../lib/geo/position';
import { afterPaint } from '../../ui/afterPaint';
import { ask, askYesNo } from '../../ui/ask';
import { presentSheet } from '../../ui/sheets';
import { usePro } from '../paywall/usePro';
import { ChecksSheet } from './ChecksSheet';
import { useLength } from './useAnchorage';

/** The steps from "Drop anchor here" to a running watch, with the questions on the way. */
export function useArming() {
  const { anchor } = useApp();
  const { setup, checks } = anchor;
  const { unlock } = usePro();
  const length = useLength();
  const [trouble, setTrouble] = useState<'location' | 'precise' | 'noFix' | null>(null);
  const [dropping, setDropping] = useState(false);

  async function acceptsCircle(): Promise<boolean> {
    const { anchor: centre, boat } = setup.state.getState();
    const { radiusM } = setup.gear.state.getState();
    if (!centre || !boat || !isOutside({ ...centre, radiusM }, boat)) return true;
    const widerM = radiusAround(centre, boat);
    const widening = { answer: widerM, label: t('anchor.outside.widen', { radius: length(widerM).text }) };
    const text = t('anchor.outside.text', {
      distance: length(metresBetween(centre, boat)).text,
      radius: length(radiusM).text,
    });
    const chosenM = await ask({ title: t('anchor.outside.title'), text }, [
      ...(isOutside({ ...centre, radiusM: widerM }, boat) ? [] : [widening]),
      { answer: radiusM, label: t('anchor.startAnyway'), look: 'danger' },
      { answer: 0, label: t('common.cancel'), look: 'secondary' },
    ]);
    if (chosenM) await setup.setRadius(chosenM);
    return !!chosenM;
  }

  async function acceptsGaps(): Promise<boolean> {
    await checks.refresh();
    const gaps = checks.state.getState().gaps ?? [];
    // Arming itself refuses the first two, and a browser's limit is no news that would stop anybody.
    if (gaps.includes('location') || gaps.includes('precise') || gaps.every((gap) => gap === 'browser')) return true;
    return (await presentSheet<boolean>((close) => <ChecksSheet onStart={() => close(true)} />)) ?? false;
  }

  return {
    trouble,
    dropping,
    async mend(gap: 'location' | 'precise') {
      await checks.mend(gap);
      setTrouble(null);
    },
    async drop() {
      await afterPaint();
      if (!(await unlock())) return;
      setTrouble(null);
      setDropping(true);
      const outcome = await setup.drop().finally(() => setDropping(false));
      setTrouble(outcome === 'dropped' ? null : outcome);
    },
    async start() {
      await afterPaint();
      if (!(await unlock()) || !(await acceptsGaps()) || !(await acceptsCircle())) return;
      const outcome = await setup.start();
      setTrouble(outcome === 'armed' ? null : outcome);
    },
    async stop() {
      const question = {
        title: t('anchor.stopTitle'),
        text: t('anchor.stopText'),
        yes: t('anchor.stopYes'),
        no: t('anchor.stopNo'),
      };
      if (await askYesNo({ ...question, danger: true })) await afterPaint().then(anchor.stop);
    },
  };
}
