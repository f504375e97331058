import { openAsBlob } from 'node:fs';

import * as api from '@degul/api-client';

import { photoPaths } from './actions';
import type { Member } from './members';

export async function createStore(
  { client }: Member,
  overrides?: Partial<api.StoreInput>,
): Promise<api.Store> {
  const body: api.StoreInput = {
    name: 'Orbit Capsules',
    categories: ['capsule_toys'],
    lat: 37.5535,
    lng: 126.9215,
    address: '18 Jandari-ro 6-gil, Mapo-gu, Seoul',
    ...overrides,
  };
  return (await api.createStore({ client, body })).data;
}

export async function createPost(
  { client }: Member,
  overrides?: Partial<api.PostInput>,
): Promise<api.Post> {
  return (await api.createPost({ client, body: { text: 'Got the rare one!', ...overrides } })).data;
}

export async function uploadPhoto({ client }: Member): Promise<string> {
  const file = await openAsBlob(photoPaths[0] ?? '');
  return (await api.uploadImage({ client, body: { file } })).data.url;
}
