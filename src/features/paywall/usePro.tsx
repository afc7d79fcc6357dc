import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { presentSheet } from '../../ui/sheets';
import { Paywall } from './Paywall';

/** `unlock` resolves true at once with Pro. Without, it opens the paywall and resolves true after a purchase. */
export function usePro() {
  const { entitlement } = useApp();
  const pro = useStore(entitlement.state, (state) => state.pro);

  async function unlock(): Promise<boolean> {
    if (!entitlement.state.getState().pro) await presentSheet((close) => <Paywall onUnlocked={close} />);
    return entitlement.state.getState().pro;
  }

  return { pro, unlock };
}
