import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, use, useMemo, useState } from 'react';

import { useIsOnline } from '../lib/useIsOnline';
import { ImageCredentialsContext } from './imageCredentials';

interface AppImageProps extends Pick<
  ImageProps,
  'alt' | 'contentFit' | 'placeholder' | 'placeholderContentFit' | 'style'
> {
  uri: string;
}

/**
 * Requests the image without the access token, which may have expired. The server refuses that for
 * hidden content, so a failure is retried with the token and kept out of the disk cache.
 */
export function AppImage({ uri, ...imageProps }: AppImageProps): ReactNode {
  const credentials = use(ImageCredentialsContext);
  const isOnline = useIsOnline();
  const [failedUri, setFailedUri] = useState<string>();

  const accessToken =
    failedUri === uri && uri.startsWith(`${credentials?.apiUrl}/`)
      ? credentials?.accessToken
      : undefined;
  const source = useMemo(
    () => ({ uri, headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined }),
    [uri, accessToken],
  );

  return (
    <Image
      // Each change of the key is another attempt: with the token, and after a reconnection.
      key={failedUri === uri ? `retry:${isOnline}` : undefined}
      source={source}
      recyclingKey={uri}
      cachePolicy={accessToken ? 'none' : 'disk'}
      onError={() => setFailedUri(uri)}
      {...imageProps}
    />
  );
}
