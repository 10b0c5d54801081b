export { frameParamsSchema, useWindowAddress } from './address';
export { FrameView } from './FrameView';
