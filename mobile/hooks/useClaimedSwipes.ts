import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only a browser needs this; see the web twin. */
export const useClaimedSwipes: (surface: RefObject<View | null>) => void = () => {};
