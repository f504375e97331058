import { focusManager, onlineManager } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { getSession, useSession } from '../../auth/session';
import { useServices } from '../../services/context';
import { RealtimeConnection } from './RealtimeConnection';
import { RealtimeContext } from './useChannel';

export function RealtimeProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl, openWebSocket } = useServices();
  const [connection] = useState(
    () =>
      new RealtimeConnection(
        () => openWebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`),
        () => getSession()?.accessToken,
      ),
  );

  useEffect(
    () => focusManager.subscribe((isFocused) => isFocused && connection.reconnect()),
    [connection],
  );
  useEffect(
    () => onlineManager.subscribe((isOnline) => isOnline && connection.reconnect()),
    [connection],
  );
  useEffect(
    () =>
      useSession.subscribe((current, previous) => {
        if (current.session?.accessToken !== previous.session?.accessToken) {
          connection.reconnect();
        }
      }),
    [connection],
  );

  return <RealtimeContext value={connection}>{children}</RealtimeContext>;
}
