export { DisclaimerSheet } from './DisclaimerSheet';
export { ErasureGroup } from './ErasureGroup';
export { SubscriptionGroup } from './SubscriptionGroup';
export { useErasureCount } from './erasure';
