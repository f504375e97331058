import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Row } from './Row';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label and hint above it and its error below it. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Row justify="space-between">
        <AppText variant="caption" weight="bold" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="right">
          {hint}
        </AppText>
      </Row>
      {children}
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { flexShrink: 0 },
});
