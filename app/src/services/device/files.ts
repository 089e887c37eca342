import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

interface Document {
  name: string;
  contentType: string;
  bytes: Uint8Array;
}

const openedFolder = () => new Directory(Paths.cache, 'documents');

export const files = {
  read: (uri: string): Promise<ArrayBuffer> => new File(uri).arrayBuffer(),

  async open({ name, contentType, bytes }: Document): Promise<void> {
    const file = new File(openedFolder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name });
  },

  /** Opened documents hold personal data, so they leave with their user. */
  discardOpened(): void {
    const folder = openedFolder();
    if (folder.exists) folder.delete();
  },
};
