import { sizes } from '@degul/theme';
import { AppleButton } from '@invertase/react-native-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

// Matches the Kakao button, whose brand rules prescribe this radius.
const cornerRadius = 12;

interface AppleSignInButtonProps {
  isDark: boolean;
  onPress: () => void;
}

export function AppleSignInButton({ isDark, onPress }: AppleSignInButtonProps): ReactNode {
  return (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={cornerRadius}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: sizes.button },
});
