import { sizes } from '@degul/theme';
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  /** The minimum height that a smaller control takes in the layout. Its touch target overflows that height. */
  layoutHeight?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a 44-point target and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  layoutHeight = sizes.touchTarget,
  disabled,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const overflow = (sizes.touchTarget - layoutHeight) / 2;

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        overflow > 0 && { marginVertical: -overflow, paddingVertical: overflow },
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
