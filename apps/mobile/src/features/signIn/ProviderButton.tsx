import { brandColors, sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/context';
import { useTheme } from '../../theme/useTheme';
import { BrandMark } from './BrandMark';
import type { Brand } from './brands';

interface ProviderButtonProps {
  brand: Brand;
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  brand,
  isLoading,
  disabled,
  onPress,
}: ProviderButtonProps): ReactNode {
  const { t } = useTranslation();
  const { fill, border, text } = brandColors[brand];
  const label = t(`signIn.${brand}`);
  const { isDark } = useTheme();
  const { PlatformButton, platformBrand } = useServices().signInProviders;

  // The system's button has no disabled or loading state.
  if (PlatformButton && brand === platformBrand && !disabled) {
    return <PlatformButton isDark={isDark} onPress={onPress} />;
  }

  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }]}
    >
      <View aria-hidden style={styles.mark}>
        {isLoading ? <ActivityIndicator color={text} /> : <BrandMark brand={brand} />}
      </View>
      <AppText variant="input" weight="bold" align="center" style={{ color: text }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Kakao's brand rules fix the radius at 12, and the other buttons match it.
  button: { minHeight: sizes.button, paddingHorizontal: 48, borderRadius: 12, borderWidth: 1 },
  mark: { position: 'absolute', left: spacing.lg },
});
