import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type Svg from 'react-native-svg';
import UPNG from 'upng-js';

const TIMEOUT_MS = 10_000;

/** The Svg must be square, in view and newly mounted: Android would give an updated one as it last drew it. */
export async function rasterisePng(svg: Svg, side: number): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(`data:image/png;base64,${await snapshot(svg, side)}`);
  try {
    const image = await context.resize({ width: side, height: side }).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
    const file = new File(uri);
    return await file.bytes().finally(() => file.delete());
  } finally {
    context.release();
  }
}

export async function rasteriseRgba(svg: Svg, side: number): Promise<Uint8Array> {
  const png = await rasterisePng(svg, side);
  return new Uint8Array(UPNG.toRGBA8(UPNG.decode(png.buffer))[0]);
}

async function snapshot(svg: Svg, side: number): Promise<string> {
  // Lets the commit reach the native views, which iOS does not wait for.
  await new Promise(requestAnimationFrame);
  // Android scales the picture to the pixels asked for. iOS crops it to that many points, at the screen's density.
  const asked = Platform.OS === 'android' ? side : Number(svg.props.width);
  return new Promise((resolve, reject) => {
    // Neither platform calls back for a view that is gone or is never drawn.
    const timer = setTimeout(() => reject(new Error('The picture was not drawn.')), TIMEOUT_MS);
    svg.toDataURL(
      (base64?: string) => {
        clearTimeout(timer);
        if (base64) resolve(base64);
        else reject(new Error('The picture was empty.'));
      },
      { width: asked, height: asked },
    );
  });
}
