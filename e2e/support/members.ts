import { openAsBlob } from 'node:fs';

import * as api from '@degul/api-client';

import { photoPaths } from './actions';

export interface Member {
  session: api.Session;
  /** Pass it to a generated API function to call that as this member. */
  client: api.Client;
}

/** A nickname that starts with "moderator" creates a moderator. */
export async function signUpMember(baseURL: string, nickname: string): Promise<Member> {
  const { data: session } = await api.signIn({
    baseURL,
    path: { provider: 'regionalA' },
    body: { token: nickname },
  });
  const client = api.createClient({
    baseURL,
    throwOnError: true,
    headers: { Authorization: `Bearer ${session.accessToken}` },
  });
  const { data: user } = await api.updateMe({ client, body: { nickname } });
  return { session: { ...session, user }, client };
}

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
