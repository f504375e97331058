import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../lib/useIsOnline';
import { Banner } from './Banner';

export function OfflineBanner({ hint }: { hint?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    !isOnline && (
      <Banner
        icon="cloud-offline-outline"
        text={t('states.offline')}
        hint={hint}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
