// Draws and reads exported pictures, with none of the app's own code. Shared by jest and the browser tests.
import { readFileSync } from 'node:fs';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import omggif from 'omggif';

const FONTS = ['400Regular', '600SemiBold', '700Bold'];
let fontBuffers: Buffer[];

/** `resolve` is the caller's `require.resolve`, since jest and Playwright load modules differently. */
export async function loadRenderer(resolve: (id: string) => string) {
  if (fontBuffers) return;
  fontBuffers = FONTS.map((name) =>
    readFileSync(resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`)),
  );
  await initWasm(readFileSync(resolve('@resvg/resvg-wasm/index_bg.wasm')));
}

interface Bitmap {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** Takes the app's font names, such as "Inter_600SemiBold". */
export function renderSvg(width: number, height: number, content: string): Bitmap & { asPng(): Uint8Array } {
  const markup = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  const named = markup.replace(/font-family="Inter_(\d+)\w+"/g, 'font-family="Inter" font-weight="$1"');
  return new Resvg(named, { font: { fontBuffers } }).render();
}

export function scalePng(png: Uint8Array, width: number, height: number) {
  const href = `data:image/png;base64,${Buffer.from(png).toString('base64')}`;
  return renderSvg(width, height, `<image width="${width}" height="${height}" href="${href}"/>`);
}

export function decodePng(png: Uint8Array): Bitmap {
  const header = Buffer.from(png);
  return scalePng(png, header.readUInt32BE(16), header.readUInt32BE(20));
}

export function decodeGif(bytes: Uint8Array): Bitmap[] {
  const gif = new omggif.GifReader(bytes);
  return Array.from({ length: gif.numFrames() }, (_, frame) => {
    const pixels = new Uint8Array(gif.width * gif.height * 4);
    gif.decodeAndBlitFrameRGBA(frame, pixels);
    return { width: gif.width, height: gif.height, pixels };
  });
}

type Spot = [x: number, y: number];

/** The pixels that are close to a colour such as "#fcd34d". */
export function spotsOf({ width, pixels }: Bitmap, colour: string): Spot[] {
  const [red, green, blue] = Buffer.from(colour.slice(1), 'hex');
  // Under jest, each look-up of a global is slow.
  const { abs } = Math;
  const spots: Spot[] = [];
  for (let i = 0; i < pixels.length; i += 4) {
    const distance = abs(pixels[i] - red) + abs(pixels[i + 1] - green) + abs(pixels[i + 2] - blue);
    if (distance < 130) spots.push([(i / 4) % width, Math.floor(i / 4 / width)]);
  }
  return spots;
}

// How an export in the dark theme sets its disclaimer, the only amber in it. The size is a share of its width.
const DISCLAIMER = { colour: '#fcd34d', background: '#0a0a15', size: 14 / 432, font: 'Inter_600SemiBold' };

/** Whether the amber in a picture spells these words: its ink and a fresh drawing's lie within a pixel of each other. */
export function spellsInAmber(picture: Bitmap, words: string): boolean {
  const { colour, background, size, font } = DISCLAIMER;
  const drawing = renderSvg(
    picture.width,
    100,
    `<rect width="100%" height="100%" fill="${background}"/>
     <text x="10" y="60" fill="${colour}" font-family="${font}" font-size="${size * picture.width}">${words}</text>`,
  );
  const [found, wanted] = [picture, drawing].map((bitmap) => toCorner(spotsOf(bitmap, colour)));
  return found.length > 0 && shareNear(found, wanted) > 0.95 && shareNear(wanted, found) > 0.95;
}

function toCorner(spots: Spot[]): Spot[] {
  const [left, top] = [0, 1].map((axis) =>
    spots.reduce((least, spot) => Math.min(least, spot[axis]), Infinity),
  );
  return spots.map(([x, y]) => [x - left, y - top]);
}

function shareNear(spots: Spot[], others: Spot[]): number {
  const steps = [-1, 0, 1];
  const near = new Set(
    others.flatMap(([x, y]) => steps.flatMap((dx) => steps.map((dy) => `${x + dx},${y + dy}`))),
  );
  return spots.filter((spot) => near.has(spot.join())).length / spots.length;
}
