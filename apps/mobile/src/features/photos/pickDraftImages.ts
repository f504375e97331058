import { t } from 'i18next';

import { showToast } from '../../components/overlays/toast';
import type { Services } from '../../services/types';
import type { DraftImage } from './draftImage';

const maxEdgePixels = 1600;

/** Lets the user pick up to `maxCount` photos and saves resized copies. A toast explains any failure. */
export async function pickDraftImages(
  { imagePicker, imageFiles }: Services,
  maxCount: number,
): Promise<DraftImage[]> {
  const result = await imagePicker
    .pickImages(maxCount)
    .catch(() => showToast(t('photos.unreadable')));
  if (result?.status === 'denied') {
    showToast(t('photos.accessDenied'));
  }
  if (result?.status !== 'picked') {
    return [];
  }
  if (result.uris.length > maxCount) {
    showToast(t('photos.overLimit', { limit: maxCount }));
  }

  // One at a time, because each full-size photo is decoded in memory.
  const images: DraftImage[] = [];
  for (const uri of result.uris.slice(0, maxCount)) {
    try {
      images.push({ fileName: await imageFiles.saveResizedCopy(uri, maxEdgePixels) });
    } catch {
      showToast(t('photos.unreadable'));
    }
  }
  return images;
}
