import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';

interface ScreenProps {
  /** False where the content has its own keyboard-aware scroll view. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The root of a screen. It keeps its content below the status bar and above the keyboard. */
export function Screen({ avoidsKeyboard = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // The keyboard covers the bottom inset, which lists and bottom bars already add.
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
