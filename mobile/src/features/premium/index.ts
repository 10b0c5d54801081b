export { billing } from './billing';
export { PremiumOffer } from './PremiumOffer';
export { RestoreButton } from './RestoreButton';
export { currentAccess, refreshSubscription, useAccess, useSubscription } from './subscription';
export { TimeframeSwitch } from './TimeframeSwitch';
export { useGate } from './useGate';
