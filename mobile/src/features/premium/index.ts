export { PaywallScreen } from './PaywallScreen';
export { RestoreButton } from './RestoreButton';
export { billing, currentAccess, refreshSubscription, useAccess, useSubscription } from './subscription';
export { TimeframeSwitch } from './TimeframeSwitch';
export { useGate } from './useGate';
