import type { ImageFiles, ImagePicker } from '../../src/services/types';

export const imagePicker: ImagePicker = {
  pickImages: (maxCount) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: maxCount > 1,
      });
      input.onchange = () =>
        resolve({
          status: 'picked',
          uris: [...(input.files ?? [])].map((file) => URL.createObjectURL(file)),
        });
      input.oncancel = () => resolve({ status: 'canceled' });
      input.click();
    }),
};

async function resizeImage(sourceUri: string, maxEdgePixels: number): Promise<Blob> {
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

/** Keeps the files in the Cache API, so that they survive a reload. */
export async function createImageFiles(): Promise<ImageFiles> {
  const cache = await caches.open('draft-images');
  const files = new Map<string, { blob: Blob; uri: string }>();

  async function loadFile(fileName: string): Promise<void> {
    const blob = (await (await cache.match(`/${fileName}`))?.blob()) ?? new Blob();
    files.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }
  await Promise.all(
    (await cache.keys()).map((request) => loadFile(new URL(request.url).pathname.slice(1))),
  );

  return {
    async saveResizedCopy(sourceUri, maxEdgePixels) {
      const fileName = `${crypto.randomUUID()}.jpg`;
      await cache.put(`/${fileName}`, new Response(await resizeImage(sourceUri, maxEdgePixels)));
      await loadFile(fileName);
      return fileName;
    },
    getUri: (fileName) => files.get(fileName)?.uri ?? '',
    createUploadForm(fileName) {
      const form = new FormData();
      form.append('file', files.get(fileName)?.blob ?? new Blob(), fileName);
      return form;
    },
    listFileNames: () => [...files.keys()],
    removeFile(fileName) {
      files.delete(fileName);
      void cache.delete(`/${fileName}`);
    },
  };
}
