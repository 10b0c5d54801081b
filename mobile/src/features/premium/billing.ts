import type { Entitlement } from '@echoes/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { z } from 'zod';
import { decodeStored, encodeStored, type StoredFormat } from '@/services/storedState';

export interface Plan {
  productId: string;
  period: 'month' | 'year';
}

/** A billing vendor would implement this. */
interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Rejects when the purchase is refused, and then changes nothing. */
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManage(): Promise<void>;
}

const KEY = 'echoes.billing';
export const NO_ENTITLEMENT: Entitlement = { premium: false, productId: null, expiresAt: null };

const PLANS: Plan[] = [
  { productId: 'premium.monthly', period: 'month' },
  { productId: 'premium.yearly', period: 'year' },
];

const MANAGE_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

const recordSchema = z.object({
  entitlement: z.object({
    premium: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: z.string().nullable(),
  }),
  refusing: z.boolean(),
});
type BillingRecord = z.infer<typeof recordSchema>;

const FORMAT: StoredFormat<BillingRecord> = {
  version: 2,
  schema: recordSchema,
  migrations: { 1: ({ entitlement, refusing }) => ({ entitlement, refusing }) },
};

async function read(): Promise<BillingRecord> {
  const stored = decodeStored(FORMAT, await AsyncStorage.getItem(KEY));
  return stored ?? { entitlement: NO_ENTITLEMENT, refusing: false };
}

async function write(change: Partial<BillingRecord>): Promise<Entitlement> {
  const record = { ...(await read()), ...change };
  await AsyncStorage.setItem(KEY, encodeStored(FORMAT, record));
  return record.entitlement;
}

async function getEntitlement(): Promise<Entitlement> {
  return (await read()).entitlement;
}

export function grantPremium({ productId, period }: Plan = PLANS[0]): Promise<Entitlement> {
  const expiresAt = addMonths(Date.now(), period === 'year' ? 12 : 1).toISOString();
  return write({ entitlement: { premium: true, productId, expiresAt } });
}

export async function lapsePremium(): Promise<Entitlement> {
  return write({
    entitlement: { ...(await getEntitlement()), premium: false, expiresAt: new Date().toISOString() },
  });
}

export async function refusePurchases(refusing: boolean): Promise<void> {
  await write({ refusing });
}

/** Keeps the entitlement on the device and charges nothing. */
export const billing: Billing = {
  getPlans: () => Promise.resolve(PLANS),
  async purchase(productId) {
    const plan = PLANS.find((candidate) => candidate.productId === productId);
    if (!plan || (await read()).refusing) throw new Error(`The purchase of ${productId} was refused.`);
    return grantPremium(plan);
  },
  restore: getEntitlement,
  getEntitlement,
  async openManage() {
    await openURL(MANAGE_URL);
  },
};
