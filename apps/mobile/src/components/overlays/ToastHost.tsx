import { radii, shadows, sizes, spacing } from '@degul/theme';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { hideToast, useToast } from './toast';

const displayDurationMs = 3500;
const retryDisplayDurationMs = 8000;

/** Shows the toast below the header, where neither the keyboard nor a sheet covers it. */
export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(hideToast, toast.onRetry ? retryDisplayDurationMs : displayDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleRetry(): void {
    hideToast();
    toast?.onRetry?.();
  }

  return (
    toast && (
      <View style={[styles.container, { top: insets.top + sizes.header }]}>
        <Row role="status" gap="md" style={styles.toast}>
          <AppText weight="semibold" color="background" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.onRetry && (
            <Touchable label={t('common.retry')} onPress={handleRetry}>
              <AppText weight="bold" color="background" style={styles.retry}>
                {t('common.retry')}
              </AppText>
            </Touchable>
          )}
        </Row>
      </View>
    )
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: spacing.sm, pointerEvents: 'none' },
  retry: { textDecorationLine: 'underline' },
}));
