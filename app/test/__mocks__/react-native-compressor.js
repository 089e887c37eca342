import { disk } from 'expo-file-system';

/** Like the real one, it writes a new file. The bytes stay as they are. */
export const Image = {
  compress: jest.fn(async uri => {
    const compressed = `${uri}.compressed.jpg`;
    disk.set(compressed, disk.get(uri));
    return compressed;
  }),
};
