import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Directory, File, Paths } from 'expo-file-system';

import type { ImageFiles } from '../types';

const jpegQuality = 85;
// The resizer applies the EXIF orientation itself.
const rotationDegrees = 0;
// Metadata includes the GPS position.
const shouldKeepMetadata = false;

function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'draft-images');
  directory.create({ idempotent: true });
  return directory;
}

function getUri(fileName: string): string {
  return new File(openDirectory(), fileName).uri;
}

export const imageFiles: ImageFiles = {
  async saveResizedCopy(sourceUri, maxEdgePixels) {
    const resized = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      jpegQuality,
      rotationDegrees,
      undefined,
      shouldKeepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    const file = new File(resized.uri);
    await file.move(openDirectory());
    return file.name;
  },
  getUri,
  createUploadForm(fileName) {
    const form = new FormData();
    // React Native streams a part of this shape from disk.
    form.append('file', {
      uri: getUri(fileName),
      name: fileName,
      type: 'image/jpeg',
    } as unknown as Blob);
    return form;
  },
  listFileNames: () =>
    openDirectory()
      .list()
      .map((entry) => entry.name),
  removeFile(fileName) {
    const file = new File(openDirectory(), fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
