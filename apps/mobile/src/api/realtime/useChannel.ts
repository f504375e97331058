import { getMe, type ServerMessage } from '@degul/api-client';
import type { QueryKey } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent } from 'react';

import { invalidateQueries, queryClient } from '../queryClient';
import type { RealtimeConnection } from './RealtimeConnection';

export const RealtimeContext = createContext<RealtimeConnection | null>(null);

/** Joins `channel` while the component is mounted. */
export function useChannel(channel: string, onMessage: (message: ServerMessage) => void): void {
  const connection = use(RealtimeContext);

  const handleMessage = useEffectEvent((message: ServerMessage) => {
    if (message.code === 'unauthenticated') {
      // The request refreshes the expired token, and a new token makes the socket join again.
      void getMe({ throwOnError: false });
    } else {
      onMessage(message);
    }
  });

  useEffect(
    () => connection?.subscribe(channel, (message) => handleMessage(message)),
    [connection, channel],
  );
}

/** Refetches after an event, and after a join, before which events may have been missed. */
export function refetchForMessage(message: ServerMessage, queryKeys: QueryKey[]): void {
  if (message.type !== 'joined') {
    invalidateQueries(...queryKeys);
    return;
  }
  for (const queryKey of queryKeys) {
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}
