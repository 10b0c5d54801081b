import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState, type RefObject } from 'react';
import type Svg from 'react-native-svg';
import { encodeGif } from './gif';
import { rasterisePng, rasteriseRgba } from './raster';
import type { ExportFormat, Picture } from './types';
import type { StageHandle } from './Stage';

const PNG_SIDE = 1080;
const GIF_SIDE = 540;

interface PictureMaker {
  stage: RefObject<StageHandle | null>;
  making: UseMutationResult<Picture, Error, ExportFormat>;
  /** How much of the picture being made is done, from 0 to 1. */
  done: number;
}

/** Makes a file of what the stage shows. It stops when the stage is unmounted. */
export function usePictureMaker(baseName: string): PictureMaker {
  const stage = useRef<StageHandle>(null);
  const [done, setDone] = useState(0);

  const show = (progress: number): Promise<Svg> =>
    stage.current?.show(progress) ?? Promise.reject(new Error('The export was closed.'));
  const makeBytes = async (format: ExportFormat): Promise<Picture['bytes']> =>
    format === 'png'
      ? rasterisePng(await show(1), PNG_SIDE)
      : encodeGif(GIF_SIDE, async (progress) => rasteriseRgba(await show(progress), GIF_SIDE), setDone);

  const making = useMutation({
    mutationFn: async (format: ExportFormat) => ({
      format,
      fileName: `${baseName}.${format}`,
      bytes: await makeBytes(format),
    }),
    onSettled() {
      setDone(0);
      void stage.current?.show(1);
    },
    gcTime: 0,
  });
  return { stage, making, done };
}
