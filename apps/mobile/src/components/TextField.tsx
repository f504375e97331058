import { radii, sizes, spacing } from '@degul/theme';
import { type ReactNode, useState } from 'react';

import { countCharacters } from '../lib/text';
import { createStyles } from '../theme/createStyles';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field } from './Field';

export interface TextFieldProps extends AppTextInputProps {
  value: string;
  /** Shows a counter. Longer text can still be typed, so that pasting loses nothing. */
  characterLimit?: number;
  hint?: string;
  error?: string;
}

export function TextField({
  characterLimit,
  hint,
  error,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    characterLimit === undefined
      ? undefined
      : `${countCharacters(inputProps.value)}/${characterLimit}`;

  return (
    <Field label={inputProps.label} hint={hint ?? counter} error={error}>
      <AppTextInput
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minHeight: sizes.textField,
    paddingHorizontal: 16,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 112, maxHeight: 200, paddingTop: spacing.md, paddingBottom: spacing.md },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.dangerText },
}));
