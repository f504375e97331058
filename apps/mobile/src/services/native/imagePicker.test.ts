import CropPicker from 'react-native-image-crop-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-crop-picker', () => ({ openPicker: jest.fn() }));

it('returns images above maxCount too, so that the caller can explain the limit', async () => {
  CropPicker.openPicker.mockResolvedValue([{ path: '/a.heic' }, { path: '/b.jpg' }]);

  expect(await imagePicker.pickImages(1)).toEqual({
    status: 'picked',
    uris: ['/a.heic', '/b.jpg'],
  });
});

it.each([
  ['E_PICKER_CANCELLED', 'canceled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('reports %s as %s', async (code, status) => {
  CropPicker.openPicker.mockRejectedValue({ code });

  expect(await imagePicker.pickImages(4)).toEqual({ status });
});

it('rejects on any other error', async () => {
  CropPicker.openPicker.mockRejectedValue({ code: 'E_NO_IMAGE_DATA_FOUND' });

  await expect(imagePicker.pickImages(4)).rejects.toEqual({ code: 'E_NO_IMAGE_DATA_FOUND' });
});
