import * as api from '@degul/api-client';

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
