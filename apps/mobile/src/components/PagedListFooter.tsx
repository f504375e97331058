import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { PagedQuery } from '../lib/queryState';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Row } from './Row';
import { TextButton } from './TextButton';

export function PagedListFooter({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (!query.hasNextPage || query.isPaused) {
    return null;
  }
  if (query.isNextPageError) {
    return (
      <Row justify="center" style={styles.footer}>
        <AppText variant="caption" color="textSecondary">
          {t('states.nextPageError')}
        </AppText>
        <TextButton label={t('common.retry')} onPress={query.fetchNextPage} />
      </Row>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('states.loadingMore')}
      color={colors.primaryText}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
});
