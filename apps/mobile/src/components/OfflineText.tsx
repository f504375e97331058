import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../lib/useIsOnline';
import { ErrorText } from './ErrorText';

/** Explains the disabled controls of a sheet or dialog, which covers the screen's offline banner. */
export function OfflineText(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return !isOnline && <ErrorText message={t('states.offline')} />;
}
