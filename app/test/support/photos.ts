import { disk } from 'expo-file-system';
import { launchImageLibrary } from 'react-native-image-picker';

/** A PNG of one pixel. */
export const PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** The next time that the photo library opens, the user chooses files with these contents. */
export function willPick(...contents: Buffer[]) {
  const assets = contents.map(bytes => {
    const uri = `file:///picked/${disk.size}`;
    disk.set(uri, bytes);
    return { uri };
  });
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets });
}
