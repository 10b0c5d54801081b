export { useFrameParams, useWindowAddress } from './address';
export { FrameView } from './FrameView';
