import type { ImageFiles } from '../../services/types';

/** An image in a form: a file on the device, or an image that the server already shows. */
export type DraftImage = { fileName: string } | { url: string };

export function getDraftImageUri(image: DraftImage, imageFiles: ImageFiles): string {
  return 'url' in image ? image.url : imageFiles.getUri(image.fileName);
}

export function listFileNames(images: DraftImage[]): string[] {
  return images.filter((image) => 'fileName' in image).map((image) => image.fileName);
}
