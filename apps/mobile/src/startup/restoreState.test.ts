import { createTestServices } from '../../tests/createTestServices';
import { getPostDraft } from '../features/compose/postDrafts';
import { restoreState } from './restoreState';

// The stored form of version 1. Every later release must open it.
const savedDrafts =
  '{"state":{"feed":{"text":"키링 뽑았어요","images":[{"fileName":"a.jpg"}],"store":{"id":"store-1","name":"Orbit Capsules"},"idempotencyKey":"key-1"}},"version":1}';

it('opens a version 1 draft whole', async () => {
  const services = createTestServices();
  await services.imageFiles.saveResizedCopy('a.jpg');
  await services.keyValueStorage.setItem('post-drafts', savedDrafts);

  await restoreState(services);

  expect(getPostDraft('feed')).toEqual(JSON.parse(savedDrafts).state.feed);
});

it('deletes an image file that no draft uses', async () => {
  const services = createTestServices();
  await services.imageFiles.saveResizedCopy('unused.jpg');

  await restoreState(services);

  expect(services.imageFiles.listFileNames()).toEqual([]);
});

it('keeps the image files when the drafts cannot be read', async () => {
  const services = createTestServices();
  await services.imageFiles.saveResizedCopy('a.jpg');
  services.keyValueStorage.getItem = async (key) =>
    key === 'post-drafts' ? Promise.reject(new Error('storage is busy')) : null;

  await restoreState(services);

  expect(services.imageFiles.listFileNames()).toEqual(['a.jpg']);
});
