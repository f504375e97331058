import { radii, sizes, spacing } from '@degul/theme';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextInput, ViewStyle } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { typingDelayMs } from '../lib/typingDelay';
import { createStyles } from '../theme/createStyles';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

const maxQueryLength = 100;

interface SearchBoxProps extends Omit<
  AppTextInputProps,
  'value' | 'style' | 'ref' | 'onChangeText' | 'onSubmitEditing'
> {
  /** Receives the trimmed text when typing pauses. */
  onChangeTerm: (term: string) => void;
  /** Receives the trimmed text on the search key, after `onChangeTerm` has. */
  onSubmitTerm?: (term: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** The input is uncontrolled, because writing its value back would interrupt Hangul composition. */
export function SearchBox({
  onChangeTerm,
  onSubmitTerm,
  style,
  ...inputProps
}: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(Boolean(inputProps.defaultValue));
  const reportTerm = useDebouncedCallback(onChangeTerm, typingDelayMs);

  function handleChangeText(text: string): void {
    setHasText(text !== '');
    reportTerm(text.trim());
  }

  function handleSubmit(text: string): void {
    reportTerm.flush();
    onSubmitTerm?.(text.trim());
  }

  function handleClear(): void {
    inputRef.current?.clear();
    handleChangeText('');
  }

  return (
    <Row style={[styles.box, style]}>
      <Icon name="search" />
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        placeholder={inputProps.label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={maxQueryLength}
        onChangeText={handleChangeText}
        onSubmitEditing={(event) => handleSubmit(event.nativeEvent.text)}
        style={styles.input}
        {...inputProps}
      />
      {hasText && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearText')}
          onPress={handleClear}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingLeft: 16,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.searchBox - 2 },
}));
