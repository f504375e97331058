import CropPicker from 'react-native-image-crop-picker';

import type { ImagePicker } from '../types';
import { getErrorCode } from './errorCode';

export const imagePicker: ImagePicker = {
  async pickImages(maxCount) {
    try {
      const images = await CropPicker.openPicker({
        mediaType: 'photo',
        multiple: true,
        maxFiles: maxCount,
      });
      return { status: 'picked', uris: images.map((image) => image.path) };
    } catch (error) {
      switch (getErrorCode(error)) {
        case 'E_PICKER_CANCELLED':
          return { status: 'canceled' };
        case 'E_NO_LIBRARY_PERMISSION':
          return { status: 'denied' };
        default:
          throw error;
      }
    }
  },
};
