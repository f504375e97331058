import { sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { SkeletonBlock } from './SkeletonBlock';

/** The placeholder of an avatar or a thumbnail with text beside it. */
export function SkeletonRow({
  leading = 'avatar',
}: {
  leading?: 'avatar' | 'thumbnail';
}): ReactNode {
  return (
    <Row gap="md">
      {leading === 'avatar' ? (
        <SkeletonBlock width={44} height={44} />
      ) : (
        <SkeletonBlock width={sizes.thumbnail} height={sizes.thumbnail} radius="md" />
      )}
      <View style={styles.lines}>
        <SkeletonBlock width="42%" />
        <SkeletonBlock width="64%" height={20} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm },
});
