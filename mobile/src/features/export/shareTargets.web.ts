import type { ShareTargets } from './types';

/** A browser may still be reading the address after the click has returned. */
const KEPT_MS = 60_000;

export const shareTargets: ShareTargets = {
  sharesBy: 'download',
  share({ fileName, format, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: `image/${format}` }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
    return Promise.resolve();
  },
  addToPhotos: null,
  eraseCopies: () => undefined,
};
