import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getProblem } from '../../api/errors';
import { uploadImageForm } from '../../api/media';
import { useServices } from '../../services/context';
import type { DraftImage } from './draftImage';
import { pickDraftImages } from './pickDraftImages';

/** The fraction sent, `failed`, or undefined if no upload is in progress. */
export type UploadStatus = number | 'failed' | undefined;

export interface ImageUploads {
  /** Opens the picker and starts uploading the chosen images. */
  pickImages: (maxCount: number) => Promise<DraftImage[]>;
  /** True until the picked images are resized. */
  isPicking: boolean;
  getStatus: (image: DraftImage) => UploadStatus;
  /** Completes the uploads of `images`, retrying failed ones, and passes their URLs to `submit`. */
  submitWithUrls: <Result>(
    images: DraftImage[],
    submit: (urls: string[]) => Promise<Result>,
  ) => Promise<Result>;
}

function isExpiredUploadError(error: unknown): boolean {
  const fieldErrors = getProblem(error)?.errors ?? [];
  return fieldErrors.some(
    ({ field, code }) => code === 'not_found' && ['images', 'avatarUrl'].includes(field),
  );
}

export function useImageUploads(): ImageUploads {
  const services = useServices();
  const uploadsRef = useRef(new Map<string, Promise<string>>());
  const [statuses, setStatuses] = useState<Record<string, UploadStatus>>({});
  const [isPicking, setIsPicking] = useState(false);

  async function uploadFile(fileName: string): Promise<string> {
    const setStatus = (status: UploadStatus): void =>
      setStatuses((current) => ({ ...current, [fileName]: status }));

    setStatus(0);
    try {
      const url = await uploadImageForm(services.imageFiles.createUploadForm(fileName), setStatus);
      setStatus(undefined);
      return url;
    } catch (error) {
      uploadsRef.current.delete(fileName);
      setStatus('failed');
      throw error;
    }
  }

  function resolveUrl(image: DraftImage): Promise<string> {
    if ('url' in image) {
      return Promise.resolve(image.url);
    }
    const upload = uploadsRef.current.get(image.fileName) ?? uploadFile(image.fileName);
    uploadsRef.current.set(image.fileName, upload);
    return upload;
  }

  const retryFailedUploads = useEffectEvent(() => {
    const fileNames = Object.keys(statuses).filter((fileName) => statuses[fileName] === 'failed');
    void Promise.allSettled(fileNames.map((fileName) => resolveUrl({ fileName })));
  });
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && retryFailedUploads()), []);

  return {
    async pickImages(maxCount) {
      setIsPicking(true);
      const images = await pickDraftImages(services, maxCount);
      setIsPicking(false);
      void Promise.allSettled(images.map(resolveUrl));
      return images;
    },
    isPicking,
    getStatus: (image) => ('fileName' in image ? statuses[image.fileName] : undefined),
    async submitWithUrls(images, submit) {
      try {
        return await submit(await Promise.all(images.map(resolveUrl)));
      } catch (error) {
        if (!isExpiredUploadError(error)) {
          throw error;
        }
        uploadsRef.current.clear();
        return submit(await Promise.all(images.map(resolveUrl)));
      }
    },
  };
}
