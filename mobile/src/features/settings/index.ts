export { DisclaimerSheet } from './DisclaimerSheet';
export { ErasureGroup } from './ErasureGroup';
export { SubscriptionGroup } from './SubscriptionGroup';
