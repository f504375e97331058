import { createTestServices } from '../../../tests/createTestServices';
import { useToast } from '../../components/overlays/toast';
import { pickDraftImages } from './pickDraftImages';

const getToastMessage = () => useToast.getState().toast?.message;

function createServicesWithPickResult(pickResult) {
  const services = createTestServices();
  services.imagePicker.pickImages.mockResolvedValue(pickResult);
  return services;
}

it('resizes a picked photo to 1,600 px', async () => {
  const services = createServicesWithPickResult({ status: 'picked', uris: ['a.jpg'] });

  await pickDraftImages(services, 4);

  expect(services.imageFiles.saveResizedCopy).toHaveBeenCalledWith('a.jpg', 1600);
});

it('keeps the other photos when one cannot be decoded', async () => {
  const services = createServicesWithPickResult({ status: 'picked', uris: ['a.jpg', 'b.jpg'] });
  services.imageFiles.saveResizedCopy.mockRejectedValueOnce(new Error('decoding failed'));

  expect(await pickDraftImages(services, 4)).toEqual([{ fileName: 'b.jpg' }]);
});

it.each([
  ['the limit', { status: 'picked', uris: ['a', 'b', 'c'] }, 'Only the first 2 fit.'],
  ['a denied permission', { status: 'denied' }, 'Allow photo access in Settings to add photos.'],
])('explains %s', async (_cause, pickResult, expectedMessage) => {
  await pickDraftImages(createServicesWithPickResult(pickResult), 2);

  expect(getToastMessage()).toBe(expectedMessage);
});
