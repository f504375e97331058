import { spacing } from '@degul/theme';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScrollContentProps {
  /** The height of what floats over the end of the content. */
  bottomClearance?: number;
  children: ReactNode;
}

/** The scrolling body of a screen that is not a list. */
export function ScrollContent({
  bottomClearance = spacing.lg,
  children,
}: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + bottomClearance }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
