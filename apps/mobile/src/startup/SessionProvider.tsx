import { type ReactNode, useMemo } from 'react';

import { useCurrentUserSync } from '../api/account';
import { useSession } from '../auth/session';
import { ImageCredentialsContext } from '../components/imageCredentials';
import { useServices } from '../services/context';

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl } = useServices();
  const accessToken = useSession(({ session }) => session?.accessToken);
  const imageCredentials = useMemo(
    () => (accessToken ? { apiUrl, accessToken } : null),
    [apiUrl, accessToken],
  );
  useCurrentUserSync();

  return <ImageCredentialsContext value={imageCredentials}>{children}</ImageCredentialsContext>;
}
