import { radii } from '@degul/theme';
import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { Photo } from './Photo';

interface AvatarProps {
  uri: string | undefined;
  size?: number;
  fallbackIcon?: IconName;
}

export function Avatar({ uri, size = 44, fallbackIcon = 'person' }: AvatarProps): ReactNode {
  return (
    <Photo
      uri={uri}
      fallbackIcon={fallbackIcon}
      iconSize={size / 2}
      iconColor="textSecondary"
      style={{ width: size, height: size, borderRadius: radii.pill }}
    />
  );
}
