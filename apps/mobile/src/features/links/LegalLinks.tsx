import { spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../services/context';
import { openLegalPage } from './links';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('legal.agreement')}
      </AppText>
      <Row wrap gap="lg" justify="center">
        <TextButton
          role="link"
          label={t('legal.terms')}
          onPress={() => openLegalPage(services, 'terms')}
        />
        <TextButton
          role="link"
          label={t('legal.privacy')}
          onPress={() => openLegalPage(services, 'privacy')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
});
