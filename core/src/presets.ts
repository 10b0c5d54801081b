import { SHAPE_POINTS } from './limits';
import { resample } from './maths/series';

/** Heights at even steps from left to right. */
const OUTLINES = {
  doubleBottom: [10, 5, 0, 3.5, 6, 3.5, 0, 5, 10],
  doubleTop: [0, 5, 10, 6.5, 4, 6.5, 10, 5, 0],
  cupAndHandle: [9, 5.6, 3.1, 1.4, 0.4, 0, 0.4, 1.4, 3.1, 5.6, 9, 7.6, 6.6, 8, 10],
  headAndShoulders: [0, 3.5, 6.5, 4.5, 2.5, 6.5, 10, 6.5, 2.5, 4.5, 6.5, 3.5, 0],
  vRecovery: [10, 0, 10],
};

export type PresetId = keyof typeof OUTLINES;
export const PRESET_IDS = Object.keys(OUTLINES) as PresetId[];

export function presetPoints(id: PresetId): number[] {
  return resample(OUTLINES[id], SHAPE_POINTS);
}
