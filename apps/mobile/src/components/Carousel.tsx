import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A horizontal row inside the screen's gutter that scrolls to the edges of the screen. */
export function Carousel({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.carousel}
      contentContainerStyle={styles.items}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.gutter },
  items: { gap: 10, paddingHorizontal: spacing.gutter },
});
