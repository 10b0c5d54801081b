export { FrameScreen } from './FrameScreen';
