import type { Variant } from '../../lib/settings/variant';
import { createLocalBilling } from './localBilling';
import type { Billing } from './types';

const withoutStoreAdapter: Billing = {
  buy: async () => 'unavailable',
  restore: async () => 'unavailable',
  isPro: async () => false,
};

export function createBilling(variant: Variant): Billing {
  return variant === 'store' ? withoutStoreAdapter : createLocalBilling();
}
