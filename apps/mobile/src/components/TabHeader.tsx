import { sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { OfflineBanner } from './OfflineBanner';
import { Row } from './Row';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  action?: ReactNode;
  offlineHint?: string;
}

export function TabHeader({ title, leading, action, offlineHint }: TabHeaderProps): ReactNode {
  return (
    <>
      <Row style={styles.header}>
        {leading}
        <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      <OfflineBanner hint={offlineHint} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
});
