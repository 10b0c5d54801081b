import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState, type RefObject } from 'react';
import type Svg from 'react-native-svg';
import { encodeGif } from './gif';
import { rasterisePng, rasteriseRgba } from './raster';
import type { PreviewHandle } from './Preview';
import type { PictureFormat, SharedFile } from './files';

const PNG_SIDE = 1080;
const GIF_SIDE = 540;

interface PictureMaker {
  preview: RefObject<PreviewHandle | null>;
  making: UseMutationResult<SharedFile, Error, PictureFormat>;
  /** How much of the picture being made is done, from 0 to 1. */
  done: number;
}

/** Makes a file of what the preview shows. It stops when the preview is unmounted. */
export function usePictureMaker(baseName: string): PictureMaker {
  const preview = useRef<PreviewHandle>(null);
  const [done, setDone] = useState(0);

  const show = (progress: number): Promise<Svg> =>
    preview.current?.show(progress) ?? Promise.reject(new Error('The export was closed.'));
  const makeBytes = async (format: PictureFormat): Promise<SharedFile['bytes']> =>
    format === 'png'
      ? rasterisePng(await show(1), PNG_SIDE)
      : encodeGif(GIF_SIDE, async (progress) => rasteriseRgba(await show(progress), GIF_SIDE), setDone);

  const making = useMutation({
    mutationFn: async (format: PictureFormat) => ({
      format,
      fileName: `${baseName}.${format}`,
      bytes: await makeBytes(format),
    }),
    onSettled() {
      setDone(0);
      void preview.current?.show(1);
    },
    gcTime: 0,
  });
  return { preview, making, done };
}
