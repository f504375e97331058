import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useBackButton } from '../../lib/useBackButton';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Row';
import { useAnnouncement } from '../useAnnouncement';
import { closeDialog, type DialogOptions } from './dialogState';

export function Dialog({ title, message, confirmLabel, onConfirm }: DialogOptions): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(title);
  useBackButton(true, closeDialog);

  function handleConfirm(): void {
    closeDialog();
    onConfirm();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]} onAccessibilityEscape={closeDialog}>
      <Pressable aria-hidden tabIndex={-1} onPress={closeDialog} style={StyleSheet.absoluteFill} />
      <Card role="alertdialog" aria-label={title} style={styles.dialog}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        <Row wrap style={styles.buttons}>
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={closeDialog}
            style={styles.button}
          />
          <Button
            variant="danger"
            label={confirmLabel}
            onPress={handleConfirm}
            style={styles.button}
          />
        </Row>
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.scrim },
  dialog: { padding: spacing.xl, borderRadius: radii.xl },
  buttons: { marginTop: spacing.md },
  button: { flexGrow: 1, minWidth: 104 },
}));
