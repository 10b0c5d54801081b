export type ExportFormat = 'png' | 'gif';

export interface Picture {
  fileName: string;
  format: ExportFormat;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface ShareTargets {
  /** How `share` hands a picture over. */
  sharesBy: 'sheet' | 'download';
  share: (picture: Picture) => Promise<void>;
  /** Asks permission first. Null where there is no photo library. */
  addToPhotos: ((picture: Picture) => Promise<'added' | 'refused'>) | null;
  /** Removes the copies that were written for other apps to read. */
  eraseCopies: () => void;
}
