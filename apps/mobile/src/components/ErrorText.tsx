import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);

  return message ? (
    <AppText role="alert" variant="caption" color="dangerText">
      {message}
    </AppText>
  ) : null;
}
