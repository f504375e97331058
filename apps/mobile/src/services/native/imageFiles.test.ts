import ImageResizer from '@bam.tech/react-native-image-resizer';
import { File, Paths } from 'expo-file-system';

import { imageFiles } from './imageFiles';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

beforeEach(() => {
  imageFiles.listFileNames().forEach(imageFiles.removeFile);
  ImageResizer.createResizedImage.mockImplementation(async () => {
    const file = new File(Paths.cache, 'resized.jpg');
    file.create();
    return { uri: file.uri };
  });
});

it('moves the resized copy out of the cache, which the system can purge', async () => {
  const fileName = await imageFiles.saveResizedCopy('/photo.heic', 1600);

  expect(imageFiles.listFileNames()).toEqual([fileName]);
  expect(imageFiles.getUri(fileName)).toContain(Paths.document.uri);
});

it('saves nothing if the image cannot be decoded', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('decoding failed'));

  await expect(imageFiles.saveResizedCopy('/photo.heic', 1600)).rejects.toThrow('decoding failed');

  expect(imageFiles.listFileNames()).toEqual([]);
});

it('removes a file', async () => {
  const fileName = await imageFiles.saveResizedCopy('/photo.heic', 1600);

  imageFiles.removeFile(fileName);

  expect(imageFiles.listFileNames()).toEqual([]);
});

it('ignores the removal of a missing file', () => {
  expect(() => imageFiles.removeFile('missing.jpg')).not.toThrow();
});
