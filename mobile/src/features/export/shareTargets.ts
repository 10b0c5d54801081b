import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { MIME_TYPES, type SharedFile, type ShareTargets } from './files';

const copies = (): Directory => new Directory(Paths.cache, 'exports');

/** The copy stays, since the app that it was shared with may read it later. */
function writeCopy({ fileName, bytes }: SharedFile): string {
  const folder = copies();
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  file.write(bytes);
  return file.uri;
}

export const shareTargets: ShareTargets = {
  sharesBy: 'sheet',
  async share(file) {
    await shareAsync(writeCopy(file), { mimeType: MIME_TYPES[file.format] });
  },
  // Android's share sheet takes no `url`.
  shareLink: (url) => Share.share({ message: url }),
  async addToPhotos(picture) {
    const writeOnly = true;
    if (!(await requestPermissionsAsync(writeOnly, [])).granted) return 'refused';
    await Asset.create(writeCopy(picture));
    return 'added';
  },
  eraseCopies() {
    const folder = copies();
    if (folder.exists) folder.delete();
  },
};
