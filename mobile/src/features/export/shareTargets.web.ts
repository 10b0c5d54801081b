import { MIME_TYPES, type ShareTargets } from './files';

/** A browser may still be reading the address after the click has returned. */
const KEPT_MS = 60_000;

export const shareTargets: ShareTargets = {
  sharesBy: 'download',
  share({ fileName, format, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: MIME_TYPES[format] }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
    return Promise.resolve();
  },
  shareLink: (url) => navigator.clipboard.writeText(url),
  addToPhotos: null,
  eraseCopies: () => undefined,
};
