import { radii, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useBackButton } from '../../lib/useBackButton';
import { useIsOnline } from '../../lib/useIsOnline';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { OfflineText } from '../OfflineText';
import { Row } from '../Row';
import { useAnnouncement } from '../useAnnouncement';
import { closeDialog, type DialogOptions } from './dialogState';

export function Dialog({
  title,
  message,
  confirmLabel,
  worksOffline,
  onConfirm,
}: DialogOptions): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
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
        <ScrollView bounces={false} contentContainerStyle={styles.texts}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {!worksOffline && <OfflineText />}
        </ScrollView>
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
            disabled={!isOnline && !worksOffline}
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
  dialog: { flexShrink: 1, padding: spacing.xl, borderRadius: radii.xl },
  texts: { gap: spacing.sm },
  buttons: { marginTop: spacing.md },
  button: { flexGrow: 1, minWidth: 104 },
}));
