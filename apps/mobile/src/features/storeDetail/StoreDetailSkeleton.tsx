import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { SkeletonBlock } from '../../components/SkeletonBlock';

export function StoreDetailSkeleton({ includesGallery }: { includesGallery: boolean }): ReactNode {
  return (
    <Skeleton>
      <View style={styles.blocks}>
        {includesGallery && <SkeletonBlock height={240} radius="lg" />}
        {includesGallery && <SkeletonBlock width="55%" height={28} />}
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={60} radius="md" />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.lg },
});
