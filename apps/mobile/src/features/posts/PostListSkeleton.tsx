import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { SkeletonRow } from '../../components/SkeletonRow';

export function PostListSkeleton({ count = 2 }: { count?: number }): ReactNode {
  return (
    <Skeleton count={count}>
      <Card style={styles.card}>
        <SkeletonRow />
        <SkeletonBlock width="85%" />
        <SkeletonBlock height={190} radius="md" />
        <Row gap="lg">
          <SkeletonBlock width={44} height={16} />
          <SkeletonBlock width={36} height={16} />
          <SkeletonBlock width={20} height={16} />
        </Row>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
