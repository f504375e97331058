import { sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          title={t('crash.title')}
          message={t('crash.message')}
          action={<Button icon="refresh" label={t('crash.restart')} onPress={resetErrorBoundary} />}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: sizes.header, paddingHorizontal: spacing.gutter },
});
