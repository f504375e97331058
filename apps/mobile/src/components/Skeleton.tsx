import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface SkeletonProps {
  count?: number;
  children: ReactNode;
}

/** Announces a loading state and repeats the placeholder shape in `children`. */
export function Skeleton({ count = 1, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.list}>
      {Array.from({ length: count }, (_item, index) => (
        <View key={index}>{children}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
