import { tickerOf, type Match } from '@echoes/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState, type RefObject } from 'react';
import type Svg from 'react-native-svg';
import type { Findings } from '@/lib/findings';
import { encodeGif } from './gif';
import { rasterisePng, rasteriseRgba } from './raster';
import type { PreviewHandle } from './Preview';
import type { ExportFormat, Picture } from './types';

const PNG_SIDE = 1080;
const GIF_SIDE = 540;

interface PictureMaker {
  preview: RefObject<PreviewHandle | null>;
  making: UseMutationResult<Picture, Error, ExportFormat>;
  /** How much of the picture being made is done, from 0 to 1. */
  done: number;
}

/** Makes a file of what the preview shows. It stops when the preview is unmounted. */
export function usePictureMaker(baseName: string): PictureMaker {
  const preview = useRef<PreviewHandle>(null);
  const [done, setDone] = useState(0);

  const show = (progress: number): Promise<Svg> =>
    preview.current?.show(progress) ?? Promise.reject(new Error('The export was closed.'));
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
      void preview.current?.show(1);
    },
    gcTime: 0,
  });
  return { preview, making, done };
}

/** "echo-BTC-TSLA-2013-05-30". A ticker may hold characters that a path must not. */
export function baseNameOf(subject: Findings['subject'], match: Match): string {
  const source = subject.kind === 'window' ? tickerOf(subject.window.symbolId) : 'shape';
  const day = new Date(match.endT).toISOString().slice(0, 10);
  return `echo-${source}-${match.ticker}-${day}`.replace(/[^\w-]/g, '_');
}
