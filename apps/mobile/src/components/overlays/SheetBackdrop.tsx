import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme/useTheme';

interface SheetBackdropProps {
  /** From -1 when the sheet is closed to 0 when it is open. */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }));

  // The second tap of a double tap must not close the sheet that the first one opens.
  function handlePress(): void {
    if (animatedIndex.get() > -0.01) {
      onPress();
    }
  }

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
    >
      <Pressable tabIndex={-1} onPress={handlePress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
