export const MIME_TYPES = { png: 'image/png', gif: 'image/gif', csv: 'text/csv' } as const;
export type PictureFormat = 'png' | 'gif';

export interface SharedFile {
  fileName: string;
  format: keyof typeof MIME_TYPES;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface ShareTargets {
  /** Through the system's share sheet, or by a download and the clipboard. */
  sharesBy: 'sheet' | 'download';
  share: (file: SharedFile) => Promise<void>;
  shareLink: (url: string) => Promise<unknown>;
  /** Asks permission first. Null where there is no photo library. */
  addToPhotos: ((picture: SharedFile) => Promise<'added' | 'refused'>) | null;
  /** Removes the copies that were written for other apps to read. */
  eraseCopies: () => void;
}

/** "echo-BTC-TSLA-2013-05-30". A name may hold characters that a path must not. */
export function baseNameOf(names: string[], t: number): string {
  return [...names, new Date(t).toISOString().slice(0, 10)].join('-').replace(/[^\w-]/g, '_');
}
