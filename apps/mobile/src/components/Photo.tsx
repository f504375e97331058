import type { ColorName } from '@degul/theme';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppImage } from './AppImage';
import { Icon, type IconName } from './Icon';

interface PhotoProps {
  uri: string | undefined;
  /** Must set the dimensions, so that nothing moves when the image loads. */
  style: StyleProp<ViewStyle>;
  /** Shown while the image is absent, loading or unavailable. */
  fallbackIcon?: IconName;
  iconSize?: number;
  iconColor?: ColorName;
}

export function Photo({
  uri,
  style,
  fallbackIcon = 'image-outline',
  iconSize = 28,
  iconColor = 'borderStrong',
}: PhotoProps): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={fallbackIcon} size={iconSize} color={iconColor} />
      {uri !== undefined && <AppImage uri={uri} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceSubtle,
  },
}));
