import { maxFontScale, textStyles } from '@degul/theme';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { IsInSheetContext } from './overlays/sheetState';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
}

export function AppTextInput({ label, style, ...inputProps }: AppTextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  // A sheet moves above the keyboard only for its own input component.
  const Input = (
    use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<TextInputProps>;

  return (
    <Input
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primaryText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
    color: colors.text,
  },
  multiline: { lineHeight: textStyles.input.lineHeight, textAlignVertical: 'top' },
}));
