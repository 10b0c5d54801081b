import { GIFEncoder, nearestColorIndex, quantize, type Palette } from 'gifenc';

const FRAMES = 16;
const FRAME_MS = 120;
const HOLD_MS = 2400;

/**
 * A square, looping GIF of a picture that draws in as its progress goes from 0 to 1. The loop starts on the
 * finished picture, because that frame is what a chat shows as the preview, and it holds every colour.
 */
export async function encodeGif(
  side: number,
  pixelsAt: (progress: number) => Promise<Uint8Array>,
  onProgress: (share: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const gif = GIFEncoder();
  const nearest = new Map<number, number>();
  let palette: Palette | undefined;
  for (let frame = 0; frame < FRAMES; frame++) {
    const first = frame === 0;
    const rgba = await pixelsAt(first ? 1 : frame / FRAMES);
    palette ??= quantize(rgba, 256);
    gif.writeFrame(
      toIndexes(rgba, palette, nearest),
      side,
      side,
      first ? { palette, delay: HOLD_MS } : { delay: FRAME_MS },
    );
    onProgress((frame + 1) / FRAMES);
  }
  gif.finish();
  return gif.bytes();
}

/**
 * gifenc's applyPalette gives a whole bin of similar colours the entry of the first pixel that it meets, so a
 * letter's soft edge would tint a flat background. `nearest` remembers exact colours from frame to frame.
 */
function toIndexes(rgba: Uint8Array, palette: Palette, nearest: Map<number, number>): Uint8Array {
  const colours = new Int32Array(rgba.buffer);
  const indexes = new Uint8Array(colours.length);
  let index = 0;
  for (let i = 0; i < colours.length; i++) {
    const colour = colours[i];
    if (i === 0 || colour !== colours[i - 1]) {
      index = nearest.get(colour) ?? nearestColorIndex(palette, rgba.subarray(4 * i, 4 * i + 3));
      nearest.set(colour, index);
    }
    indexes[i] = index;
  }
  return indexes;
}
