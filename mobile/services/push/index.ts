import { localPush } from './localPush';
import type { Push } from './types';

export const push: Push = localPush;
