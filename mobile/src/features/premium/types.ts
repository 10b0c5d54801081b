import type { Entitlement } from '@echoes/core';

export interface Plan {
  productId: string;
  period: 'month' | 'year';
}

export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Rejects when the purchase is refused, and then changes nothing. */
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManage(): Promise<void>;
}
